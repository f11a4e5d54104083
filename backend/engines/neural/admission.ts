import { busy } from '@/backend/engines/failures';
import type { Job } from '@/backend/engines/job';

/** Work taken on at once, in characters for a pair model: a few seconds' worth on two cores. */
const MAX_BACKLOG = 15_000;
/** With less than this in hand, a delay is a model loading or a slow machine, and not a queue. */
const LIGHT_BACKLOG = 1_000;
/** A call that has had no sentence back for this long shows that the engine is behind. */
const BEHIND_MS = 2_500;
/** The app gives up after 8 s of silence, so a free call that others crowd out is told sooner. */
const CROWDED_OUT_MS = 6_000;

interface Call {
  pro: boolean;
  cost: number;
  heardAt: number;
}

const calls = new Set<Call>();
const backlogOf = (some: Call[]) => some.reduce((sum, { cost }) => sum + cost, 0);

/** Runs `work`, which gives `heard` the cost of each sentence that ends, or refuses it as `busy`. */
export async function admitted<Result>(
  { pro, signal }: Job,
  cost: number,
  work: (job: Job, heard: (cost: number) => void) => Promise<Result>,
): Promise<Result> {
  // Pro goes first, so free work never stands in its way.
  const ahead = [...calls].filter((other) => other.pro || !pro);
  const behind = ahead.some(({ heardAt }) => performance.now() - heardAt > BEHIND_MS);
  if (backlogOf(ahead) > (behind ? LIGHT_BACKLOG : MAX_BACKLOG)) throw busy();

  const call = { pro, cost, heardAt: performance.now() };
  const dropped = new AbortController();
  const patience = setInterval(() => {
    if (!pro && backlogOf([...calls]) - call.cost > LIGHT_BACKLOG) dropped.abort(busy());
  }, CROWDED_OUT_MS);
  calls.add(call);
  try {
    return await work({ pro, signal: AbortSignal.any([signal, dropped.signal]) }, (done) => {
      call.cost -= done;
      call.heardAt = performance.now();
      patience.refresh();
    });
  } finally {
    clearInterval(patience);
    calls.delete(call);
  }
}
