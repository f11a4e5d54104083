import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Admission } from '@/backend/engines/admission';
import { backgroundJob } from '@/backend/engines/job';

/** An engine said to do 1,000 characters a second, on a clock that the test moves. */
function start(t) {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const admission = new Admission(1_000);
  const unfinished = [];
  const hold = (cost, job = backgroundJob()) => {
    const running = admission.run(
      job,
      cost,
      () => new Promise((end) => unfinished.push(() => (end(), running))),
    );
    running.catch(() => undefined);
  };
  const ask = (job = backgroundJob()) =>
    admission.run(job, 1, async () => 'served').catch((error) => error.code);
  return {
    hold,
    ask,
    askAsPro: () => ask({ ...backgroundJob(), pro: true }),
    /** Offers requests of 100 characters, and tells how many are then in hand. */
    fill(pro = false) {
      for (let count = 0; count < 500; count++) hold(100, { ...backgroundJob(), pro });
      return unfinished.length;
    },
    finishOne: (afterMs) => ((now += afterMs), unfinished.shift()()),
  };
}

test('free requests are refused at a second and a half of work, and Pro at three of its own', async (t) => {
  const { fill, ask, askAsPro } = start(t);
  assert.equal(fill(), 17);
  assert.deepEqual([await ask(), await askAsPro()], ['busy', 'served']);
  assert.equal(fill(true), 17 + 32);
  assert.equal(await askAsPro(), 'busy');
});

test('one long text keeps nobody out, and a request that is in is not refused later', async (t) => {
  const { hold, fill, ask } = start(t);
  const job = backgroundJob();
  hold(20_000);
  assert.equal(await ask(job), 'served');
  fill();
  assert.deepEqual([await ask(), await ask(job)], ['busy', 'served']);
});

for (const [speed, msEach, least, most] of [
  ['fast', 20, 65, 85],
  ['slow', 1_000, 12, 12],
]) {
  test(`the queue fits a ${speed} engine`, async (t) => {
    const { fill, finishOne } = start(t);
    for (let done = 0; done < 500; done++) {
      if (done % 5 === 0) fill();
      await finishOne(msEach);
    }
    const inHand = fill();
    assert.ok(inHand >= least && inHand <= most, `${inHand}`);
  });
}
