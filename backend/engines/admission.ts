import { busy } from './failures';
import type { Job } from './job';

/** The longest wait that a request is let in for. The app gives up after 8 s of silence. */
const MAX_WAIT_MS = { free: 1_500, pro: 3_000 };
/** With less in hand an engine is not at full speed, and a delay is not a queue. */
const LIGHT_BACKLOG = 1_000;
/** The engine's speed is averaged over about this much time at full speed. */
const MEMORY_MS = 2_000;

const sum = (numbers: number[]) => numbers.reduce((total, each) => total + each, 0);

/**
 * Lets a request into a sentence engine only if the work ahead of it will soon be done, at the speed
 * that the engine has lately shown. So `busy` comes at once, and whatever is let in is finished.
 */
export class Admission {
  /** The unfinished cost of each request, in characters. */
  private readonly inHand = new Map<Job['signal'], { pro: boolean; cost: number }>();
  private readonly admitted = new WeakSet<Job['signal']>();
  private backlog = 0;
  private lately: { cost: number; ms: number };
  private changedAt = 0;

  constructor(usualCostPerSecond: number) {
    this.lately = { cost: (usualCostPerSecond * MEMORY_MS) / 1000, ms: MEMORY_MS };
  }

  /** Runs one sentence of a request, or refuses the request. */
  async run<Result>({ pro, signal }: Job, cost: number, work: () => Promise<Result>) {
    if (!this.admitted.has(signal) && !this.hasRoomFor(pro)) throw busy();
    this.admitted.add(signal);
    const request = this.inHand.get(signal) ?? { pro, cost: 0 };
    this.inHand.set(signal, request);
    this.measure(0);
    request.cost += cost;
    this.backlog += cost;
    try {
      return await work();
    } finally {
      this.measure(signal.aborted ? 0 : cost);
      this.backlog -= cost;
      request.cost -= cost;
      if (request.cost === 0) this.inHand.delete(signal);
    }
  }

  private hasRoomFor(pro: boolean): boolean {
    this.measure(0);
    // Free work never keeps Pro out, and one long text keeps nobody out.
    const costs = [...this.inHand.values()]
      .filter((other) => other.pro || !pro)
      .map(({ cost }) => cost);
    const ahead = sum(costs) - Math.max(0, ...costs);
    const waitMs = (ahead * this.lately.ms) / this.lately.cost;
    return ahead <= LIGHT_BACKLOG || waitMs <= MAX_WAIT_MS[pro ? 'pro' : 'free'];
  }

  private measure(done: number): void {
    const now = performance.now();
    const ms = now - this.changedAt;
    this.changedAt = now;
    if (this.backlog <= LIGHT_BACKLOG) return;
    const kept = Math.exp(-ms / MEMORY_MS);
    this.lately = { cost: this.lately.cost * kept + done, ms: this.lately.ms * kept + ms };
  }
}
