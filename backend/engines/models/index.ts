import type { Config } from '@/backend/config';
import type { Log } from '@/backend/log';
import type { ModelStore } from './types';

export { createModelStore } from './store';

export interface EngineContext {
  config: Config;
  log: Log;
  models: ModelStore;
}
