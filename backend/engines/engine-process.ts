import { fork, type ChildProcess } from 'node:child_process';
import PQueue from 'p-queue';
import { Failure } from '@/backend/failure';
import { workerPath } from '@/backend/paths';
import { busy } from './failures';
import type { Job } from './job';
import type { FromWorker, ToWorker } from './worker-protocol';

export interface EngineProcessOptions {
  /** A file in `backend/workers/`, without its extension. */
  worker: string;
  args?: string[];
  env?: Record<string, string>;
  /** Calls that the child works on at once. */
  concurrency: number;
  /** Calls that may wait; one more is refused as `busy`. */
  maxWaiting: number;
}

/** For an engine that streams through its weights: on Linux, large pages save it about a tenth. */
export const LARGE_PAGES = { GLIBC_TUNABLES: 'glibc.malloc.hugetlb=1' };

/** A child that has not dropped a call this long after its abort is hung, not loading a model. */
const HUNG_AFTER_MS = 120_000;

/** An engine in a child process behind a bounded queue. It starts on demand, and after a crash. */
export class EngineProcess<Request, Reply, Part = never> {
  private child: ChildProcess | undefined;
  private nextId = 0;
  private readonly queue: PQueue;
  private readonly listeners = new Map<number, (message: FromWorker<Reply, Part>) => void>();

  constructor(private readonly options: EngineProcessOptions) {
    this.queue = new PQueue({ concurrency: options.concurrency });
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  get idle(): boolean {
    return this.queue.size + this.queue.pending === 0;
  }

  async call(request: Request, job: Job, onPart?: (part: Part) => void): Promise<Reply> {
    // Free calls cannot fill the places that Pro calls wait in.
    const waiting = job.pro ? this.queue.sizeBy({ priority: 1 }) : this.queue.size;
    if (waiting >= this.options.maxWaiting) throw busy();
    return this.queue.add(() => this.dispatch(request, job, onPart), {
      priority: job.pro ? 1 : 0,
      throwOnTimeout: true,
    });
  }

  /** Frees the child's memory. The next call starts a new one. */
  stop(): void {
    const child = this.child;
    if (child) this.forget(child);
    child?.kill('SIGKILL');
  }

  private dispatch(request: Request, job: Job, onPart?: (part: Part) => void): Promise<Reply> {
    job.signal.throwIfAborted();
    const child = (this.child ??= this.start());
    const id = this.nextId++;
    const send = (message: ToWorker<Request>) => child.send(message, () => undefined);
    let watchdog: NodeJS.Timeout | undefined;
    const abort = () => {
      send({ kind: 'abort', id });
      watchdog = setTimeout(() => this.stop(), HUNG_AFTER_MS);
    };
    job.signal.addEventListener('abort', abort);
    return new Promise<Reply>((resolve, reject) => {
      this.listeners.set(id, (message) => {
        if (message.kind === 'part') onPart?.(message.part);
        else if (message.kind === 'reply') resolve(message.reply);
        else if (message.kind === 'fault') reject(message.error as Error);
        else reject(new Failure(message.code, message.message, message.details));
      });
      send({ kind: 'call', id, request, pro: job.pro });
    }).finally(() => {
      clearTimeout(watchdog);
      this.listeners.delete(id);
      job.signal.removeEventListener('abort', abort);
    });
  }

  private start(): ChildProcess {
    const entry = workerPath(this.options.worker);
    const child = fork(entry, this.options.args ?? [], {
      execArgv: entry.endsWith('.ts') ? ['--import', 'tsx'] : [],
      serialization: 'advanced',
      env: { ...this.options.env, ...process.env, ORT_DISABLE_TELEMETRY: '1' },
    });
    child.on('message', (message: FromWorker<Reply, Part>) =>
      this.listeners.get(message.id)?.(message),
    );
    child.on('exit', () => this.forget(child));
    child.on('error', () => this.forget(child));
    return child;
  }

  private forget(child: ChildProcess): void {
    if (this.child !== child) return;
    this.child = undefined;
    const { code, message, details } = busy();
    for (const [id, listener] of this.listeners) {
      listener({ kind: 'failure', id, code, message, details });
    }
  }
}
