import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { packagePath } from '@/backend/paths';
import {
  assertRefused,
  countOf,
  entitlement,
  eventually,
  newUserAtNoon,
  times,
  translate,
} from '@/backend/tests/accounts/support';
import { descendantsOf } from '@/bench/processes';
import { startBackendProcess } from './backend-process';

const folder = mkdtempSync(path.join(tmpdir(), 'translator-faults-'));
const env = {
  DATA_DIR: path.join(folder, 'data'),
  FULL_DISK_FLAG: path.join(folder, 'full'),
  NODE_OPTIONS: `--require "${packagePath('backend/tests/faults/full-disk.cjs')}"`,
};
let backend = await startBackendProcess(env);
after(async () => {
  await backend.killAll();
  rmSync(folder, { recursive: true, force: true });
});

const newUser = (options?) => newUserAtNoon(backend, options);

function killWorkers(isWanted) {
  const workers = descendantsOf(backend.pid).filter(({ command }) => isWanted(command));
  assert(workers.length, 'no such process');
  for (const { pid } of workers) process.kill(pid, 'SIGKILL');
}

test('100 parallel requests give exactly 20 translations', async () => {
  const user = await newUser();
  const replies = await Promise.all(times(100, () => translate(user)));
  const refused = replies.filter(({ status }) => status !== 200);
  for (const reply of refused) assertRefused(reply, 429, 'daily_limit');
  assert.deepEqual([refused.length, await countOf(user)], [80, 20]);
});

test("the data is its owner's alone, and a second backend on it is refused", async () => {
  assert.equal(statSync(path.join(env.DATA_DIR, 'database')).mode & 0o007, 0);
  await assert.rejects(startBackendProcess(env), /Another backend is using .*DATABASE_URL/);
});

test('a killed engine costs no translation, and the next call starts it again', async () => {
  const user = await newUser();
  await translate(user);
  const text = times(60, () => `The order ${randomUUID().slice(0, 4)} is late again.`).join(' ');
  const cutOff = translate(user, { text });
  killWorkers((command) => command.includes('workers/') && !command.includes('database'));
  const { status, body } = await cutOff;
  if (status !== 200) assert.equal(body.error.code, 'busy');
  const counted = status === 200 ? 2 : 1;
  assert.equal((await translate(user, { text: 'See you soon.' })).body.usage.count, counted + 1);
});

test('a killed database starts again by itself', async () => {
  const subscriber = await newUser({ pro: true });
  killWorkers((command) => command.includes('workers/database'));
  await eventually(async () => assert.equal((await entitlement(subscriber)).isPro, true));
});

test('a full disk makes writes busy, and with room again nothing is lost', async () => {
  const [user, subscriber] = [await newUser(), await newUser({ pro: true })];
  await translate(user);
  writeFileSync(env.FULL_DISK_FLAG, '');
  const writes = times(10, () => [translate(user), backend.post('/auth/anonymous')]);
  for (const reply of await Promise.all(writes.flat())) assertRefused(reply, 503, 'busy');
  assert.equal((await backend.get('/health')).status, 200);

  rmSync(env.FULL_DISK_FLAG);
  await eventually(async () => assert.equal((await entitlement(subscriber)).isPro, true));
  assert.equal((await translate(user)).body.usage.count, 2);
});

for (const [kill, what] of [
  ['kill', 'the backend'],
  ['killAll', 'the backend and its database'],
]) {
  test(`killing ${what} amid writes loses nothing that was confirmed`, async () => {
    const confirmed = [];
    async function write() {
      for (;;) {
        const user = await newUser();
        const { body } = await translate(user);
        const bought = await user.post('/purchases', { store: 'sandbox', plan: 'weekly' });
        confirmed.push({ user, count: body.usage.count, expiresAt: bought.body.expiresAt });
      }
    }
    const writers = Promise.allSettled(times(6, write));
    await eventually(() => assert(confirmed.length >= 10, 'too few writes'));
    await backend[kill]();
    await writers;

    backend = await startBackendProcess(env);
    for (const { user, count, expiresAt } of confirmed) {
      const now = await entitlement(backend.as(user));
      assert.deepEqual([now.isPro, now.expiresAt, now.usage.count], [true, expiresAt, count]);
    }
  });
}

test('Ctrl-C stops the backend cleanly and leaves no process', async () => {
  const pids = descendantsOf(backend.pid).map(({ pid }) => pid);
  assert.equal(await backend.close(), 0);
  await eventually(() =>
    assert(!descendantsOf(0).some(({ pid }) => pids.includes(pid)), 'a process is left'),
  );
});
