import { spawn } from 'node:child_process';
import { Failure } from '@/backend/failure';
import type { Mode } from './modes';
import { senseScript } from './senses';
import { fromStream, toStream } from './stream-format';

const SILENCE_MS = 20_000;

// Apertium cannot read the socket that Node gives a child, so `cat` turns it into a real pipe.
// The mode's $1 is the generator's flag: -n leaves unknown words unmarked.
// Our choice of senses, its $3, follows the pair's own rules for choosing by context.
const SCRIPT = String.raw`
  stages=$(apertium-wblank-mode -z "$0")
  [ -z "$1" ] || stages=$(sed -E 's/lrx-proc[^|]*\|/& sed -zuE "$3" |/' <<<"$stages")
  cat | bash -c "$stages" apertium -n '' "$1"`;

interface Waiter {
  resolve(text: string): void;
  reject(error: Error): void;
}

/** One direction's chain of programs, kept running. Replies come in order, each ended by NUL. */
export function startPipeline({ file, source, target }: Mode, onEnd: () => void) {
  const child = spawn('bash', ['-c', SCRIPT, file, senseScript(source, target)], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    // A group of its own, so that all its stages can be ended together.
    detached: true,
  });
  const waiting: Waiter[] = [];
  let unread = '';
  let ended = false;
  const watchdog = setTimeout(() => waiting.length > 0 && stop(), SILENCE_MS).unref();

  function stop() {
    if (ended) return;
    ended = true;
    clearTimeout(watchdog);
    onEnd();
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // Every stage has already gone.
    }
    const failure = new Failure('translation_failed', 'The translator stopped. Try again.');
    for (const waiter of waiting.splice(0)) waiter.reject(failure);
  }

  child.on('error', stop).on('exit', stop);
  child.stdin.on('error', stop);
  child.stdout.on('end', stop);
  child.stdout.setEncoding('utf8').on('data', (chunk: string) => {
    watchdog.refresh();
    const replies = (unread + chunk).split('\0');
    unread = replies.pop() ?? '';
    for (const reply of replies) {
      // When a stage dies, those after it flush what they hold, which answers nobody.
      if (!reply.includes('[\n]')) return stop();
      waiting.shift()?.resolve(fromStream(reply));
    }
  });

  function translate(text: string): Promise<string> {
    if (waiting.length === 0) watchdog.refresh();
    child.stdin.write(`${toStream(text)}\0`);
    return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
  }
  return { translate, stop, pid: child.pid };
}

export type Pipeline = ReturnType<typeof startPipeline>;
