import { backgroundJob } from '@/backend/engines/job';
import { within } from '@/backend/engines/models/within';
import type { Translator } from '@/backend/engines/translation/types';
import notes from './notes.json';

export type MistakeKind = keyof typeof notes.en;

const WRITTEN: Partial<Record<string, typeof notes.en>> = notes;
const WAIT_MS = 3_000;

/**
 * LanguageTool explains in the language checked, and translating that would also translate the
 * words that it quotes. So a learner gets our own note on the kind of mistake.
 */
export function createNotes(translator: Pick<Translator, 'translateText'>) {
  const translated = new Map<string, Promise<string | undefined>>();

  function translate(text: string, target: string) {
    const key = `${target} ${text}`;
    const translation =
      translated.get(key) ??
      translator
        .translateText({ source: 'en', target, text }, backgroundJob(), () => undefined)
        .then(
          (result) => result.text,
          () => void translated.delete(key),
        );
    translated.set(key, translation);
    return within(WAIT_MS, translation);
  }

  return async (kind: MistakeKind, lang: string): Promise<string> =>
    WRITTEN[lang]?.[kind] ?? (await translate(notes.en[kind], lang)) ?? notes.en[kind];
}
