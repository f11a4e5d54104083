import type { Usage } from '@/schemas/usage';

/** Who is asking. `identify` puts it on the request as `caller`. */
export interface Caller {
  userId: string;
  isPro: boolean;
}

export interface CallerEnv {
  Variables: { caller: Caller };
}

export interface Meter {
  /**
   * Reserves a translation (or throws `daily_limit`) and runs `work`. The reservation is released
   * if `work` throws, its result is `unchanged`, or `signal` aborts.
   */
  spend<Result extends { unchanged?: true }>(
    caller: Caller,
    operation: { operationId?: string; texts: string[]; signal: AbortSignal },
    work: () => Promise<Result>,
  ): Promise<Result & { usage: Usage }>;
  /** Throws `daily_limit` or `rate_limited` unless the caller may have a photo read. */
  admitPhoto(caller: Caller, operationId?: string): Promise<void>;
}
