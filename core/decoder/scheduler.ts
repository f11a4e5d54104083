import { Beam, endsInLoop, type Path, type Rules } from './beam';
import { DecoderError } from './errors';
import type { ModelCard } from './model';
import { longest, type Batch, type Branching, type Row } from './runtime';

export interface Urgency {
  signal?: { readonly aborted: boolean };
  pro?: boolean;
}

export interface Prompt extends Rules {
  source: number[];
}

interface Task extends Prompt, Pick<Urgency, 'signal'> {
  /** The step at which it is due to start. */
  turn: number;
  /** Set once greedy decoding has gone astray. */
  beam?: Beam;
  settled: boolean;
  resolve(tokens: number[]): void;
  reject(error: unknown): void;
}

/** A task has one row, or several while it is searched. */
interface TaskRow extends Path {
  task: Task;
}

/** No sentence joins past this, though searches may fork more. */
const MAX_ROWS = 48;
/** Rows times the longest source. It bounds the caches' memory. */
const MAX_PADDED_TOKENS = 2048;

/** Pro overtakes the free sentences that came fewer steps before it, so none waits for ever. */
const PRO_LEAD_STEPS = 48;

const byTurn = (a: Task, b: Task) => a.turn - b.turn || a.source.length - b.source.length;

function fail(task: Task, error: unknown): void {
  task.settled = true;
  task.reject(error);
}

function finish(task: Task, written: number[]): void {
  task.settled = true;
  task.resolve(written.slice(1 + task.opening.length));
}

/** Moves each searched task's rows on to its next paths. */
function search(
  searched: Map<Task, TaskRow[]>,
  batch: Batch<TaskRow>,
  branching: Branching<TaskRow>,
): void {
  const choicesOf = (row: TaskRow) => branching.choicesAt(batch.rows.indexOf(row));
  const dropped = new Set<TaskRow>();
  for (const [task, rows] of searched) {
    const next = task.beam!.extend(rows, choicesOf);
    for (const row of rows) dropped.add(row);
    for (const { parent, path } of next) {
      // A parent's first child takes over its row.
      if (dropped.delete(parent)) Object.assign(parent, path);
      else branching.fork(parent, { ...path, task });
    }
    if (next.length > 0) continue;
    if (task.beam!.answer) finish(task, task.beam!.answer.written);
    else fail(task, new DecoderError('runaway'));
  }
  batch.retire((row) => dropped.has(row));
}

/**
 * One batch at a time, filled from every caller's sentences. Decoding is greedy, and a sentence that
 * goes astray starts again as a beam search in the same batch.
 */
export class Scheduler {
  private waiting: Task[] = [];
  private steps = 0;
  /** How many sentences each caller has sent since the last step. */
  private readonly arrivals = new Map<Urgency['signal'], number>();
  private running: Promise<void> | undefined;
  private closed = false;
  /** Fresh memory is slow to touch, so the last batch's caches are reused until collected. */
  private idleBatch: WeakRef<Batch<TaskRow>> | undefined;

  constructor(
    private readonly card: ModelCard,
    private readonly createBatch: <R extends Row>() => Batch<R>,
  ) {}

  /** The tokens written after the opening, without the end token. */
  generate(prompt: Prompt, { signal, pro }: Urgency): Promise<number[]> {
    // A long text is due a batch at a time, so that a later caller's sentence need not wait for it.
    const earlier = this.arrivals.get(signal) ?? 0;
    this.arrivals.set(signal, earlier + 1);
    const turn = this.steps + earlier - (earlier % MAX_ROWS) - (pro ? PRO_LEAD_STEPS : 0);
    return new Promise((resolve, reject) => {
      this.waiting.push({ ...prompt, turn, settled: false, signal, resolve, reject });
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
    let batch = this.idleBatch?.deref() ?? this.createBatch<TaskRow>();
    while (this.waiting.length > 0 || batch.rows.length > 0) {
      try {
        await this.advance(batch);
      } catch (error) {
        for (const { task } of batch.rows) fail(task, error);
        batch = this.createBatch();
      }
    }
    this.idleBatch = new WeakRef(batch);
    this.running = undefined;
  }

  private async advance(batch: Batch<TaskRow>): Promise<void> {
    for (const task of [...this.waiting, ...batch.rows.map((row) => row.task)]) {
      if (this.closed) fail(task, new DecoderError('released'));
      else if (task.signal?.aborted) fail(task, new DecoderError('aborted'));
    }
    this.waiting = this.waiting.filter((task) => !task.settled);
    batch.retire((row) => row.task.settled);
    // A batch that searches have swollen takes as long as several.
    this.steps += Math.max(1, batch.rows.length / MAX_ROWS);
    this.arrivals.clear();

    const admitted = batch.joinable || batch.rows.length === 0 ? this.admit(batch.rows) : [];
    if (admitted.length > 0) await batch.add(admitted);
    if (batch.rows.length === 0) return;
    const likeliest = await batch.step();
    const searched = new Map<Task, TaskRow[]>();
    batch.rows.forEach((row, index) => {
      if (row.task.beam) searched.set(row.task, [...(searched.get(row.task) ?? []), row]);
      else this.write(row, likeliest[index]!, !!batch.branching);
    });
    if (batch.branching && searched.size > 0) search(searched, batch, batch.branching);
  }

  private admit(active: readonly TaskRow[]): TaskRow[] {
    let rows = active.length;
    let width = longest(active, (row) => row.source.length);
    for (const task of this.waiting.sort(byTurn)) {
      width = Math.max(width, task.source.length);
      if (rows >= MAX_ROWS || (rows + 1) * width > MAX_PADDED_TOKENS) break;
      rows++;
    }
    return this.waiting
      .splice(0, rows - active.length)
      .map((task) => ({ task, source: task.source, written: [this.card.startToken], score: 0 }));
  }

  private write(row: TaskRow, likeliest: number, maySearch: boolean): void {
    const { task, written } = row;
    const token = task.opening[written.length - 1] ?? likeliest;
    const ended = token === this.card.endToken;
    const ranAway = !ended && written.push(token) >= task.cap;
    const astray = ended
      ? !task.isAnswer(written)
      : ranAway || endsInLoop(row) || task.isDoubtful(written);
    if (astray && maySearch) {
      const deadEnd = ended ? written[task.opening.length + 1] : undefined;
      task.beam = new Beam(task, this.card.endToken, deadEnd);
      // The row keeps its encoded source, and its past is written over.
      row.written = [this.card.startToken];
    } else if (ended) finish(task, written);
    else if (ranAway) fail(task, new DecoderError('runaway'));
  }
}
