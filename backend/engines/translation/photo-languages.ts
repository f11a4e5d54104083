import { AUTO, findLanguage } from '@/schemas/languages';
import { MIN_DETECT_CONFIDENCE } from '@/schemas/limits';
import type { Detection } from '@/schemas/translation';
import type { Pair } from './types';

const CLEAR_CONFIDENCE = 0.9;
/** A dish's name of a word or two is often borrowed, and says little about its language. */
const CLEAR_LETTERS = 12;

export interface PhotoLanguages {
  detection: Detection;
  /** Undefined if it is unclear. */
  main: string | undefined;
  /** For each block, the language that it is clearly in, where that is not the main one. */
  exceptions: (string | undefined)[];
}

export const trusted = ({ detectedLang, confidence }: Detection): string | undefined =>
  detectedLang && confidence >= MIN_DETECT_CONFIDENCE ? detectedLang : undefined;

export const shareScript = (a: string, b: string): boolean =>
  findLanguage(a)?.script === findLanguage(b)?.script;

const lettersIn = (text: string) => text.match(/\p{L}/gu)?.length ?? 0;

export async function detectPhotoLanguages(
  texts: string[],
  { source, target }: Pair,
  detect: (texts: string[]) => Promise<Detection[]>,
): Promise<PhotoLanguages> {
  const [whole, ...each] = (await detect([texts.join('\n'), ...texts])) as [
    Detection,
    ...Detection[],
  ];
  const clear = each.map(({ detectedLang, confidence }, at) => {
    if (!detectedLang || confidence < CLEAR_CONFIDENCE) return undefined;
    const standsOut = !shareScript(detectedLang, whole.detectedLang ?? detectedLang);
    return standsOut || lettersIn(texts[at] ?? '') >= CLEAR_LETTERS ? detectedLang : undefined;
  });

  if (source !== AUTO) {
    // A chosen source corrects what was detected, also in the blocks that led to it.
    const exceptions = clear.map((code) => (code === whole.detectedLang ? undefined : code));
    return { detection: whole, main: source, exceptions };
  }

  // On a bilingual sign, the half that the user can already read says nothing about the other.
  const foreign = texts.filter((_, at) => clear[at] !== target);
  const partlyRead = foreign.length > 0 && foreign.length < texts.length;
  const ofForeign = partlyRead ? await detect([foreign.join('\n')]) : [];
  const clearest = each.filter((_, at) => clear[at] && clear[at] !== target);
  const detection = [...ofForeign, whole, ...clearest].find(trusted) ?? whole;
  return { detection, main: trusted(detection), exceptions: clear };
}
