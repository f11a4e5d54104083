import everydayWords from './everyday-words.json';

/** Common characters that only one of the four ways of writing Han has. */
const OWN_CHARACTERS: Record<string, string> = {
  zh: '这们说对时过还请谢车东门问间见长马鱼鸡饭汤面买卖钱为么吗边电话书开关发头样爱欢厕场单热个从现让给进远号语汉乐药厅',
  'zh-Hant': '這們說對來國會學點裡裏麼嗎邊關發樣歡雞麵賣錢單從讓號樂藥廳體灣臺與應當實經兩氣覺',
  ja: '駅円込払働畑峠丼枠売図読気楽薬対発関様県広沢鉄両焼鶏塩税歳桜験険営総絵拝々',
  yue: '嘅咗喺唔佢哋冇嘢啲咁嚟',
};

const PROFILES = new Map(
  Object.entries(everydayWords).map(([code, [letters = '', list = '']]) => {
    const words = list.split(' ');
    const endings = words.filter((word) => word.startsWith('-')).map((word) => word.slice(1));
    return [code, { letters, words: new Set(words), endings }];
  }),
);

export const hasProfile = (code: string): boolean => PROFILES.has(code) || code in OWN_CHARACTERS;

export interface Clues {
  /** How many of the text's distinct words, or Han characters, are everyday ones of the language. */
  words: number;
  /** Their share of the text's distinct words. */
  share: number;
  endings: number;
  /** Distinct letters beyond a to z that the language lacks. */
  foreignLetters: number;
}

export function cluesIn(text: string): (code: string) => Clues {
  const words = [...new Set(text.match(/[\p{L}\p{M}]+(?:'\p{L}+)?/gu))];
  const letters = [...new Set(text.match(/(?![a-z])[\p{L}¿¡]/gu))];
  const count = (items: string[], test: (item: string) => unknown) => items.filter(test).length;
  return (code) => {
    const profile = PROFILES.get(code);
    const characters = count(letters, (letter) => OWN_CHARACTERS[code]?.includes(letter));
    const known = characters + count(words, (word) => profile?.words.has(word));
    const ownLetters = count(letters, (letter) => profile?.letters.includes(letter));
    const spelt = profile && (profile.letters !== '' || /[a-z]/.test(text));
    return {
      words: known,
      share: Math.min(1, known / words.length),
      endings: count(words, (word) => profile?.endings.some((ending) => word.endsWith(ending))),
      foreignLetters: spelt ? letters.length - ownLetters : 0,
    };
  };
}
