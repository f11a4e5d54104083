import { existsSync } from 'node:fs';
import * as z from 'zod';
import type { Turn } from '@/schemas/tutor';
import type { Edit } from './edits';
import { LANGUAGE_TOOL_HOME } from './language-tool-home';
import { createLanguageToolProcess } from './language-tool-process';
import type { MistakeKind } from './notes';

/** Loading a language takes it many seconds on a small machine. */
const CHECK_MS = 120_000;

/** Its codes where they are not ours. Without a country, these languages get no spelling check. */
const VARIANTS: Record<string, string> = {
  en: 'en-US',
  de: 'de-DE',
  pt: 'pt-BR',
  ca: 'ca-ES',
  fil: 'tl',
};
const LANGUAGES =
  'ar ast be br ca da de el en eo es fa fil fr ga gl it ja km nl pl pt ro ru sk sl sv ta uk zh'.split(
    ' ',
  );

const matchSchema = z.object({
  message: z.string(),
  offset: z.int(),
  length: z.int(),
  replacements: z.array(z.object({ value: z.string() })),
  rule: z.object({
    id: z.string(),
    issueType: z.string().default(''),
    category: z.object({ id: z.string() }),
  }),
});
type Match = z.infer<typeof matchSchema>;

export interface Finding extends Edit {
  kind: MistakeKind;
}

const MATTERS_OF_TASTE =
  /style|register|locale-violation|whitespace|redundan|typography|colloquial|variant|regional/i;
const isMatterOfTaste = ({ rule }: Match) =>
  MATTERS_OF_TASTE.test(`${rule.issueType} ${rule.category.id}`) || rule.id.includes('WHITESPACE');
const lettersOf = (text: string) => text.replace(/[^\p{L}\p{M}\p{N}]/gu, '');
const withoutAccents = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const wordCount = (text: string) => text.match(/\S+/g)?.length ?? 0;
const isUnknownWord = ({ rule }: Match) =>
  /MORFOLOGIK|HUNSPELL|SPELLER|SPELLING_RULE/.test(rule.id);

/** Learners mostly get accents and double letters wrong, which the spelling check does not know. */
const outline = (word: string) =>
  word.normalize('NFD').replace(/\p{M}/gu, '').replace(/(.)\1/gu, '$1');
const lastWord = (text: string) => text.split(' ').at(-1);

function likeliestFix(match: Match, original: string): string | undefined {
  const fixes = match.replacements.slice(0, 3).map(({ value }) => value);
  if (isUnknownWord(match)) {
    const respelled = fixes.find((fix) => outline(fix) === outline(original));
    // Otherwise an unknown word with a capital is most often a name.
    return respelled ?? (/^\p{Lu}/u.test(original) ? undefined : fixes[0]);
  }
  // The noun is what the learner meant, so the words before it give way.
  const endsInNoun = /AGREEMENT.*_NOUN$|^D_N(?:_|$)/.test(match.rule.id);
  return (endsInNoun && fixes.find((fix) => lastWord(fix) === lastWord(original))) || fixes[0];
}

function kindOf(match: Match, original: string, fix: string): MistakeKind {
  const rule = `${match.rule.id} ${match.rule.category.id}`;
  if (original.toLowerCase() === fix.toLowerCase()) return 'capitals';
  if (withoutAccents(original) === withoutAccents(fix)) return 'accent';
  if (lettersOf(original) === lettersOf(fix) && wordCount(original) === wordCount(fix))
    return 'punctuation';
  if (isUnknownWord(match)) return 'spelling';
  if (/VERB|CONJUG|AGR$|_AGR /.test(rule)) return 'verb';
  if (/AGREEMENT|ACCORD|CONCORD/.test(rule)) return 'agreement';
  if (wordCount(fix) !== wordCount(original))
    return wordCount(fix) > wordCount(original) ? 'missing' : 'extra';
  return /CONFUS/.test(rule) ? 'choice' : 'grammar';
}

/** The mistakes that a learner would want to hear of, each with one fix. */
export function findingsOf({ text, spoken }: Turn, matches: Match[]): Finding[] {
  return matches.flatMap((match) => {
    const start = match.offset;
    const end = start + match.length;
    const original = text.slice(start, end);
    const fix = likeliestFix(match, original);
    if (fix === undefined || isMatterOfTaste(match)) return [];
    const kind = kindOf(match, original, fix);
    // In mid-sentence a capital marks a name, even one that is a letter away from a word.
    const isName =
      kind === 'spelling' && /^\p{Lu}/u.test(original) && /[\p{L},] $/u.test(text.slice(0, start));
    const recognisersDoing =
      spoken && ['capitals', 'punctuation', 'spelling', 'accent'].includes(kind);
    return isName || recognisersDoing ? [] : { start, end, fix, kind, note: match.message };
  });
}

export function createLanguageTool(givenUrl: string | undefined) {
  const server = createLanguageToolProcess();

  async function check(turn: Turn, lang: string, signal: AbortSignal): Promise<Finding[]> {
    const response = await fetch(`${givenUrl ?? (await server.url())}/v2/check`, {
      method: 'POST',
      body: new URLSearchParams({ text: turn.text, language: VARIANTS[lang] ?? lang }),
      signal: AbortSignal.any([signal, AbortSignal.timeout(CHECK_MS)]),
    });
    if (!response.ok) throw new Error(`LanguageTool answered ${response.status}.`);
    return findingsOf(
      turn,
      z.object({ matches: z.array(matchSchema) }).parse(await response.json()).matches,
    );
  }

  return {
    languages: (): string[] => (givenUrl || existsSync(LANGUAGE_TOOL_HOME) ? LANGUAGES : []),
    check,
    stop: server.stop,
  };
}
