/** What every engine needs to know about the request that it works for. */
export interface Job {
  /** Aborted when the connection closes. */
  signal: AbortSignal;
  /** Pro goes ahead of free in every queue. */
  pro: boolean;
}

/** For work that no request waits on, such as a model's self-check. */
export const backgroundJob = (): Job => ({ signal: new AbortController().signal, pro: false });
