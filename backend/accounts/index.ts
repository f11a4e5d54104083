import type { MiddlewareHandler } from 'hono';
import type { Config } from '@/backend/config';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import type { CallerEnv, Meter } from './types';

export interface Accounts {
  identify: MiddlewareHandler<CallerEnv>;
  meter: Meter;
  close(): Promise<void>;
}

const refuse = () => Promise.reject(new Failure('unauthorized', 'Nobody can sign in here.'));

export function openAccounts(_context: { config: Config; log: Log }): Promise<Accounts> {
  const meter = { spend: refuse, admitPhoto: refuse };
  return Promise.resolve({ identify: refuse, meter, close: () => Promise.resolve() });
}
