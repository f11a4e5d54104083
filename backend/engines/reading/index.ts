import type { EngineContext } from '@/backend/engines/models';
import { Failure } from '@/backend/failure';
import type { Reader } from './types';

const noEngine = () =>
  Promise.reject(new Failure('model_unavailable', 'No engine is installed for this.'));

export function createReader(_context: EngineContext): Reader {
  return {
    languages: () => Promise.resolve(new Set()),
    read: noEngine,
    fetchModels: () => Promise.resolve(),
    check: () => Promise.resolve([]),
    close: () => Promise.resolve(),
  };
}
