import type { EngineContext } from '@/backend/engines/models';
import { Failure } from '@/backend/failure';
import type { Translator } from './types';

const noEngine = () =>
  Promise.reject(new Failure('model_unavailable', 'No engine is installed for this.'));

export function createTranslator(_context: EngineContext): Translator {
  return {
    coverage: () => Promise.resolve({ sources: new Set(), targets: new Set() }),
    detect: noEngine,
    translateText: noEngine,
    translateBlocks: noEngine,
    fetchModels: () => Promise.resolve(),
    check: () => Promise.resolve([]),
    close: () => Promise.resolve(),
  };
}
