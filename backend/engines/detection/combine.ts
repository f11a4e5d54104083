import { cluesIn, likeliest, type Sample } from '@/core/detection';
import type { Detection } from '@/schemas/translation';
import type { Scores } from './classifiers';

export interface Prior {
  /** The user's own languages. */
  hints: string[];
  /** Languages that this backend translates from. */
  translatable: string[];
}

/** Log-odds for each kind of evidence; docs/text.md says how they were fitted. */
const WEIGHTS = {
  fastText: 0.54,
  fastTextFloor: 0.002,
  eld: 0.038,
  unknownToEld: 2.3,
  everydayWord: 0.6,
  everydayShare: 3,
  hint: 2,
  translatable: 0.3,
};

const FASTTEXT_CODES: Record<string, string> = { nb: 'no', fil: 'tl', 'zh-Hant': 'zh' };
/** eld has one model for each of these groups, which fastText then tells apart. */
const ELD_CODES: Record<string, string> = {
  ...FASTTEXT_CODES,
  ...{ nn: 'no', af: 'nl', id: 'ms', bs: 'hr', yue: 'zh', ckb: 'ku', ku: '' },
};
const KNOWN_TO_ELD = new Set(
  (
    'am ar az be bg bn ca cs da de el en es et eu fa fi fr gu he hi hr hu hy is it ja ka kn ko ku ' +
    'lo lt lv ml mr ms nl no or pa pl pt ro ru sk sl sq sr sv ta te th tl tr uk ur vi zh'
  ).split(' '),
);

export function combine(
  { text, candidates }: Sample,
  { fastText, eld }: { fastText: Scores; eld?: Scores | undefined },
  { hints, translatable }: Prior,
): Detection {
  const cluesFor = cluesIn(text);
  const eldBest = Math.max(0, ...Object.values(eld ?? {}));
  // Neighbouring n-grams say much the same, so certainty grows more slowly than the text.
  const eldWeight = WEIGHTS.eld * Math.sqrt(Math.min(Buffer.byteLength(text), 350));

  function fromEld(code: string) {
    const own = ELD_CODES[code] ?? code;
    if (!eld) return 0;
    return KNOWN_TO_ELD.has(own) ? eldWeight * ((eld[own] ?? 0) - eldBest) : -WEIGHTS.unknownToEld;
  }

  return likeliest(candidates, (code) => {
    const { words, share } = cluesFor(code);
    const probability = fastText[FASTTEXT_CODES[code] ?? code] ?? 0;
    return (
      WEIGHTS.fastText * Math.log(probability + WEIGHTS.fastTextFloor) +
      fromEld(code) +
      WEIGHTS.everydayWord * Math.min(words, 3) +
      WEIGHTS.everydayShare * share ** 2 +
      (hints.includes(code) ? WEIGHTS.hint : 0) +
      (translatable.includes(code) ? WEIGHTS.translatable : 0) +
      // Text that reads the same in both ways of writing Chinese goes to the commoner one.
      (code === 'zh-Hant' && words === 0 && !hints.includes(code) ? -4 : 0)
    );
  });
}
