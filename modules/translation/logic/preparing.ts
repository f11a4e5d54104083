import { ApiError } from '@/lib/api';
import { pause } from '@/lib/clock';
import type { Attempt } from './types';

const PREPARING_RETRY_MS = 2_000;

/** Repeats a call for as long as the backend is still downloading its model. */
export async function whenPrepared<Reply>(
  call: () => Promise<Reply>,
  { signal, onPreparing }: Pick<Attempt, 'signal' | 'onPreparing'>,
): Promise<Reply> {
  for (;;) {
    try {
      return await call();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'preparing') || !onPreparing) throw error;
      onPreparing(error.details.progress ?? 0);
      await pause(PREPARING_RETRY_MS, signal);
    }
  }
}
