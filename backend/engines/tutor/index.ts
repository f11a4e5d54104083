import type { EngineContext } from '@/backend/engines/models';
import type { ManagedEngines } from '@/backend/engines/models/types';
import type { Translator } from '@/backend/engines/translation/types';

export interface Tutor extends ManagedEngines {
  abilities(): Promise<{ converses: boolean; languages: string[] }>;
}

export function createTutor(_context: EngineContext & { translator: Translator }): Tutor {
  return {
    abilities: () => Promise.resolve({ converses: false, languages: [] }),
    fetchModels: () => Promise.resolve(),
    check: () => Promise.resolve([]),
    close: () => Promise.resolve(),
  };
}
