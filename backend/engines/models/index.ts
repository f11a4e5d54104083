import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import type { ModelStore } from './types';

export interface EngineContext {
  config: Config;
  log: Log;
  models: ModelStore;
}

export const noEngine = () =>
  Promise.reject(new Failure('model_unavailable', 'No engine is installed for this.'));

export function createModelStore(_context: Omit<EngineContext, 'models'>): ModelStore {
  const inReach = () => Promise.resolve(false);
  return { inReach, open: noEngine, fetch: noEngine, reportDamage: noEngine, close() {} };
}
