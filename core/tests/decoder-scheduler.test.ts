import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Scheduler } from '@/core/decoder/scheduler';

const END = 0;

/** A scheduler over a model that copies its source. */
function copier(onStep: (rows: any[]) => void = () => undefined) {
  const started: number[] = [];
  const scheduler = new Scheduler({ startToken: -1, endToken: END } as any, () => ({
    rows: [],
    joinable: true,
    async add(rows) {
      this.rows.push(...rows);
      started.push(...rows.map((row) => row.source[0]));
    },
    async step() {
      onStep(this.rows);
      return this.rows.map((row) => row.source[row.written.length - 1]);
    },
    retire(isDone) {
      this.rows = this.rows.filter((row) => !isDone(row));
    },
  }));
  const send = (token: number, length: number, urgency = {}) =>
    scheduler.generate(
      {
        source: [...Array(length).fill(token), END],
        opening: [],
        cap: 500,
        isDoubtful: () => false,
        isAnswer: () => true,
      },
      urgency,
    );
  return { scheduler, send, started };
}

test('Pro sentences start first, then the shortest', async () => {
  const { send, started } = copier();
  await Promise.all([send(1, 9), send(2, 3), send(3, 20, { pro: true })]);
  assert.deepEqual(started, [3, 2, 1]);
});

test("a sentence does not wait for the whole of another caller's long text", async () => {
  let late;
  const { send, started } = copier(() => (late ??= send(2, 10, { signal: { aborted: false } })));
  await Promise.all(Array.from({ length: 300 }, () => send(1, 5)));
  assert.deepEqual(await late, Array(10).fill(2));
  assert.ok(started.indexOf(2) < 56);
});

test('a free sentence is not held up for ever by a stream of Pro sentences', async () => {
  let steps = 0;
  const pro = () => send(1, 3, { pro: true, signal: { aborted: false } }).catch(() => undefined);
  const { scheduler, send } = copier(() => ++steps < 300 && Array.from({ length: 13 }, pro));
  Array.from({ length: 60 }, pro);
  await send(2, 3);
  assert.ok(steps > 20 && steps < 200, `${steps}`);
  await scheduler.close();
});

test('work stops at the step after its caller leaves', async () => {
  const signal = { aborted: false };
  let steps = 0;
  const { send } = copier(() => (signal.aborted = ++steps === 3));
  await assert.rejects(send(1, 100, { signal }), { fault: 'aborted' });
  assert.equal(steps, 3);
});

test('a failed step fails its batch, and later sentences still run', async () => {
  const { send } = copier((rows) => assert.notEqual(rows[0].source[0], 13));
  await assert.rejects(send(13, 2), assert.AssertionError);
  assert.deepEqual(await send(1, 2), [1, 1]);
});

test('closing fails what is unfinished', async () => {
  const { scheduler, send } = copier();
  await Promise.all([assert.rejects(send(1, 50), { fault: 'released' }), scheduler.close()]);
});
