import type { Entitlement } from '@/schemas/entitlement';
import type { Usage, UsageReport } from '@/schemas/usage';

/** Who is asking. `identify` puts it on the request as `caller`. */
export interface Caller {
  userId: string;
  isPro: boolean;
  /** Null for an anonymous identity. */
  email: string | null;
  sessionId: string;
  utcOffset: number;
  entitlement: Entitlement;
}

export interface CallerEnv {
  Variables: { caller: Caller };
}

export interface Meter {
  /**
   * Reserves a translation (or throws `daily_limit`) and runs `work`. The reservation is released
   * if `work` throws, its result is `unchanged`, or `signal` aborts, unless the caller
   * `leftWithResult`.
   */
  spend<Result extends { unchanged?: true }>(
    caller: Caller,
    operation: {
      operationId?: string;
      texts: string[];
      signal: AbortSignal;
      leftWithResult?: () => boolean;
    },
    work: () => Promise<Result>,
  ): Promise<Result & { usage: Usage }>;
  /**
   * Runs `read` if the caller may have a photo read, or throws `daily_limit` or `rate_limited`.
   * A reading that fails is given back.
   */
  admitPhoto<Result>(
    caller: Caller,
    operationId: string | undefined,
    read: () => Promise<Result>,
  ): Promise<Result>;
  report(caller: Caller, report: UsageReport): Promise<Usage>;
  usage(caller: Caller): Promise<Usage>;
}
