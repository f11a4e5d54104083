import { GAP, type Vocabulary } from './vocabulary';

const PLAIN_FORMS: Record<string, string> = {
  ...{ '‘': "'", '’': "'", '“': '"', '”': '"', '„': '"', '«': '"', '»': '"', '–': '-', '—': '-' },
  ...{ ø: 'o', Ø: 'O', ł: 'l', Ł: 'L', đ: 'd', Đ: 'D', ı: 'i', æ: 'ae', Æ: 'Ae', œ: 'oe', ß: 'ss' },
};
const WORD = /[\p{L}\p{M}]+/gu;

export const isLegible = (text: string): boolean => /[\p{L}\p{N}]/u.test(text);

export interface ReadableText {
  ids: number[];
  /** Whether any letter or digit is left for the model to read. */
  legible: boolean;
  /** Puts what the model could not read back into its output. */
  restore(output: string): string;
}

/**
 * A model reads a character outside its vocabulary as "unknown", and drops or garbles it. Accented
 * letters are shown to it bare ("Muñoz" as "Munoz"), and the rest is carried around it.
 */
export function makeReadable(sentence: string, vocabulary: Vocabulary): ReadableText {
  const isKnown = (text: string) => !vocabulary.encode(text).includes(vocabulary.unknownId);
  const spellings = new Map<string, string>();
  let carried: string[] = [];
  let ids = vocabulary.encode(sentence);
  if (ids.includes(vocabulary.unknownId)) {
    const plain = (character: string) => {
      if (isKnown(character)) return character;
      const bare = PLAIN_FORMS[character] ?? character.normalize('NFD').replace(/\p{M}/gu, '');
      return bare && isKnown(bare) ? bare : character;
    };
    const shown = sentence.normalize('NFC').replace(/[\p{L}\p{M}]+|\p{P}/gu, (word) => {
      const bare = [...word].map(plain).join('');
      if (bare !== word) spellings.set(bare, word);
      return bare;
    });
    ids = vocabulary.encode(shown);
    const unknown = [...shown].map((character) => (isKnown(character) ? ' ' : character));
    carried = unknown.join('').split(' ').filter(Boolean);
  }
  return {
    ids,
    legible: isLegible(vocabulary.decode(ids)),
    restore(output) {
      const left = [...carried];
      const written = output.replaceAll(GAP, () => left.shift() ?? '').trim();
      const respelled = written.replace(WORD, (word) => spellings.get(word) ?? word);
      return respelled && [respelled, ...left].join(' ');
    },
  };
}
