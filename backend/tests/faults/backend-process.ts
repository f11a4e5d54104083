import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { packagePath } from '@/backend/paths';
import { startRefusingHub } from '@/backend/tests/support/refusing-hub';
import { clientOf, newUserOf, TEST_MODEL_DIR } from '@/backend/tests/support/test-backend';

/** The backend's own command in a process that a test can kill. */
export async function startBackendProcess(env) {
  const hub = await startRefusingHub();
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'backend/cli.ts', 'serve', '--sandbox'],
    {
      cwd: packagePath(),
      env: { ...process.env, PORT: '0', MODEL_DIR: TEST_MODEL_DIR, HF_ENDPOINT: hub.url, ...env },
      // A group of its own, so that one signal ends it with all its children, as a power cut would.
      detached: true,
    },
  );
  const exited = once(child, 'exit').finally(() => hub.close());
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const url = await new Promise((resolve, reject) => {
    child.once('close', () => reject(new Error(output)));
    createInterface(child.stdout).on('line', (line) => {
      const address = / is at (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  const running = () => child.exitCode === null && child.signalCode === null;
  const stopWith = (pid, signal) => async () => {
    if (running()) process.kill(pid, signal);
    return (await exited)[0];
  };
  return {
    ...clientOf(url),
    url,
    pid: child.pid,
    output: () => output,
    newUser: (options?) => newUserOf(url, options),
    /** The same user, calling this backend. */
    as: ({ sessionToken }) => clientOf(url, sessionToken),
    kill: stopWith(child.pid, 'SIGKILL'),
    killAll: stopWith(-child.pid, 'SIGKILL'),
    close: stopWith(-child.pid, 'SIGINT'),
  };
}
