import { UNKNOWN, type Vocabulary } from './vocabulary';

const PLAIN_FORMS: Record<string, string> = {
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"', '–': '-', '—': '-' },
  ...{ ø: 'o', Ø: 'O', ł: 'l', Ł: 'L', đ: 'd', Đ: 'D', ı: 'i', æ: 'ae', Æ: 'Ae', œ: 'oe', ß: 'ss' },
};
const WORD = /[\p{L}\p{M}]+/gu;

export interface ReadableText {
  ids: number[];
  /** Whether any letter or digit is left for the model to read. */
  legible: boolean;
  /** The model's output as text, with what it could not read put back. */
  restore(output: number[]): string;
}

/**
 * A model reads a character outside its vocabulary as "unknown", and drops or garbles it. Accented
 * letters are shown to it bare ("Muñoz" as "Munoz"), and the rest is carried around it.
 */
export function makeReadable(sentence: string, vocabulary: Vocabulary): ReadableText {
  const isKnown = (text: string) => vocabulary.knows(text);
  const spellings = new Map<string, string>();
  const carried: string[] = [];
  let text = sentence;
  if (!isKnown(sentence)) {
    const plain = (character: string) => {
      if (isKnown(character)) return character;
      const bare = PLAIN_FORMS[character] ?? character.normalize('NFD').replace(/\p{M}/gu, '');
      return bare && isKnown(bare) ? bare : character;
    };
    text = sentence.normalize('NFC').replace(/[\p{L}\p{M}]+|\p{P}/gu, (word) => {
      const shown = [...word].map(plain).join('');
      if (shown !== word) spellings.set(shown, word);
      return shown;
    });
    const marked = [...text].map((character) => (isKnown(character) ? ' ' : character));
    carried.push(...marked.join('').split(' ').filter(Boolean));
  }
  const pieces = vocabulary.split(text);
  return {
    ids: vocabulary.encode(text),
    legible: pieces.some(
      (piece) => piece !== UNKNOWN && isKnown(piece) && /[\p{L}\p{N}]/u.test(piece),
    ),
    restore(output) {
      const left = [...carried];
      const written = vocabulary.decode(output, () => left.shift() ?? '');
      const respelled = written.replace(WORD, (word) => spellings.get(word) ?? word);
      return respelled && [respelled, ...left].join(' ');
    },
  };
}
