import { Failure } from '@/backend/failure';
import type { Job } from './job';
import type { FromWorker, ToWorker } from './worker-protocol';

/** The child's side of `EngineProcess`. Call it once from a file in `backend/workers/`. */
export function serveCalls<Request, Reply, Part = never>(
  handle: (request: Request, job: Job, emit: (part: Part) => void) => Promise<Reply>,
): void {
  const running = new Map<number, AbortController>();
  const send = (message: FromWorker<Reply, Part>) => process.send?.(message);

  async function run(id: number, request: Request, pro: boolean) {
    const controller = new AbortController();
    running.set(id, controller);
    try {
      const emit = (part: Part) => void send({ kind: 'part', id, part });
      const reply = await handle(request, { signal: controller.signal, pro }, emit);
      send({ kind: 'reply', id, reply });
    } catch (error) {
      if (!(error instanceof Failure)) send({ kind: 'fault', id, error });
      else send({ kind: 'failure', id, ...error, message: error.message });
    } finally {
      running.delete(id);
    }
  }

  process.on('message', (message: ToWorker<Request>) => {
    if (message.kind === 'abort') running.get(message.id)?.abort();
    else void run(message.id, message.request, message.pro);
  });
  // A killed backend leaves no engine behind; Ctrl-C lets the backend finish its requests first.
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.on('SIGINT', () => undefined);
}
