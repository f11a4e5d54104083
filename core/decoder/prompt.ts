import { DecoderError } from './errors';
import type { Architecture } from './model';
import type { Vocabulary } from './vocabulary';

export interface LanguagePair {
  source: string;
  target: string;
}

const T5_LANGUAGES: Record<string, string> = { de: 'German', fr: 'French', ro: 'Romanian' };

/** The opus-mt models with several targets, and which of them we mean. */
const MARIAN_TARGETS: Record<string, string> = {
  ar: 'ara',
  id: 'ind',
  vi: 'vie',
  zh: 'cmn_Hans',
  'zh-Hant': 'cmn_Hant',
};

const M2M100_CODES: Record<string, string> = { fil: 'tl', nb: 'no', 'zh-Hant': 'zh' };

/** The tokens that name the pair: `lead` goes before the source, `opening` before the output. */
export function languageTokens(
  architecture: Architecture,
  vocabulary: Vocabulary,
  { source, target }: LanguagePair,
): { lead: number[]; opening: number[] } {
  if (architecture === 'marian') {
    const token = vocabulary.idOf(`>>${MARIAN_TARGETS[target] ?? target}<<`);
    return { lead: token === undefined ? [] : [token], opening: [] };
  }
  if (architecture === 't5') {
    const language = T5_LANGUAGES[target];
    if (source !== 'en' || !language) throw new DecoderError('unsupported');
    return { lead: vocabulary.encode(`translate English to ${language}:`), opening: [] };
  }
  const [from, into] = [source, target].map((code) =>
    vocabulary.idOf(`__${M2M100_CODES[code] ?? code}__`),
  );
  if (from === undefined || into === undefined) throw new DecoderError('unsupported');
  return { lead: [from], opening: [into] };
}

/** Every `lead` that a pair model can be given. */
export const leadsOf = (architecture: Architecture, vocabulary: Vocabulary): number[][] =>
  Object.keys(architecture === 't5' ? T5_LANGUAGES : MARIAN_TARGETS).map(
    (target) => languageTokens(architecture, vocabulary, { source: 'en', target }).lead,
  );
