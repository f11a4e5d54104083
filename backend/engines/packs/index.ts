import type { EngineContext } from '@/backend/engines/models';
import type { Translator } from '@/backend/engines/translation/types';

export interface Packs {
  languages(): Promise<Set<string>>;
}

export function createPacks(_context: EngineContext & { translator: Translator }): Packs {
  return { languages: () => Promise.resolve(new Set()) };
}
