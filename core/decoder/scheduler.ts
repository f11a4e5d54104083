import { DecoderError } from './errors';
import type { ModelCard } from './model';
import { longest, type Batch, type Row } from './runtime';

export interface Urgency {
  signal?: { readonly aborted: boolean };
  pro?: boolean;
}

export interface Prompt {
  source: number[];
  /** Tokens that the output must begin with. */
  opening: number[];
  /** An output that reaches this many tokens has run away. */
  cap: number;
}

interface Task extends Row, Prompt, Urgency {
  /** The step at which it is due to start. */
  turn: number;
  settled: boolean;
  resolve(tokens: number[]): void;
  reject(error: unknown): void;
}

const MAX_ROWS = 32;
/** Rows times the longest source. It bounds the caches' memory. */
const MAX_PADDED_TOKENS = 2048;

const byTurn = (a: Task, b: Task) =>
  Number(b.pro ?? false) - Number(a.pro ?? false) ||
  a.turn - b.turn ||
  a.source.length - b.source.length;

function fail(task: Task, error: unknown): void {
  task.settled = true;
  task.reject(error);
}

/** The greedy loop: one batch at a time, filled from every caller's sentences. */
export class Scheduler {
  private waiting: Task[] = [];
  private steps = 0;
  /** How many sentences each caller has sent since the last step. */
  private readonly arrivals = new Map<Urgency['signal'], number>();
  private running: Promise<void> | undefined;
  private closed = false;
  /** Fresh memory is slow to touch, so the last batch's caches are reused until collected. */
  private idleBatch: WeakRef<Batch<Task>> | undefined;

  constructor(
    private readonly card: ModelCard,
    private readonly createBatch: <R extends Row>() => Batch<R>,
  ) {}

  /** The tokens written after the opening, without the end token. */
  generate(prompt: Prompt, { signal, pro }: Urgency): Promise<number[]> {
    // A long text is due a batch at a time, so that a later caller's sentence need not wait for it.
    const earlier = this.arrivals.get(signal) ?? 0;
    this.arrivals.set(signal, earlier + 1);
    const turn = this.steps + earlier - (earlier % MAX_ROWS);
    return new Promise((resolve, reject) => {
      const progress = { written: [this.card.startToken], turn, settled: false };
      this.waiting.push({ ...prompt, ...progress, signal, pro, resolve, reject });
      // Not at once, so that a caller's other sentences are in the first batch too.
      this.running ??= Promise.resolve().then(() => this.drain());
    });
  }

  /** Fails what is unfinished, and resolves once the graphs are no longer in use. */
  async close(): Promise<void> {
    this.closed = true;
    await this.running;
  }

  private async drain(): Promise<void> {
    let batch = this.idleBatch?.deref() ?? this.createBatch<Task>();
    while (this.waiting.length > 0 || batch.rows.length > 0) {
      try {
        await this.advance(batch);
      } catch (error) {
        for (const task of batch.rows) fail(task, error);
        batch = this.createBatch();
      }
    }
    this.idleBatch = new WeakRef(batch);
    this.running = undefined;
  }

  private async advance(batch: Batch<Task>): Promise<void> {
    for (const task of [...this.waiting, ...batch.rows]) {
      if (this.closed) fail(task, new DecoderError('released'));
      else if (task.signal?.aborted) fail(task, new DecoderError('aborted'));
    }
    this.waiting = this.waiting.filter((task) => !task.settled);
    batch.retire((task) => task.settled);
    this.steps++;
    this.arrivals.clear();

    const admitted = batch.joinable || batch.rows.length === 0 ? this.admit(batch.rows) : [];
    if (admitted.length > 0) await batch.add(admitted);
    if (batch.rows.length === 0) return;
    const likeliest = await batch.step();
    batch.rows.forEach((task, index) => this.write(task, likeliest[index]!));
  }

  private admit(active: readonly Task[]): Task[] {
    let rows = active.length;
    let width = longest(active, (task) => task.source.length);
    for (const task of this.waiting.sort(byTurn)) {
      width = Math.max(width, task.source.length);
      if (rows === MAX_ROWS || (rows + 1) * width > MAX_PADDED_TOKENS) break;
      rows++;
    }
    return this.waiting.splice(0, rows - active.length);
  }

  private write(task: Task, likeliest: number): void {
    const token = task.opening[task.written.length - 1] ?? likeliest;
    if (token === this.card.endToken) {
      task.settled = true;
      task.resolve(task.written.slice(1 + task.opening.length));
    } else if (task.written.push(token) >= task.cap) {
      fail(task, new DecoderError('runaway'));
    }
  }
}
