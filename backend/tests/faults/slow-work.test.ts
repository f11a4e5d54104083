import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Hono } from 'hono';
import { backgroundJob } from '@/backend/engines/job';
import { createLog } from '@/backend/log';
import { replyInParts } from '@/backend/routes/reply-in-parts';
import { times } from '@/backend/tests/accounts/support';
import { draw } from '@/backend/tests/reading/drawing';
import { startEngines } from '@/backend/tests/support/engines-on-hub';
import { startRefusingHub } from '@/backend/tests/support/refusing-hub';
import { TEST_MODEL_DIR } from '@/backend/tests/support/test-backend';

/** What a client hears from work that spends each of these spans before a part. */
async function streamOf(t, seconds) {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const app = new Hono().get('/', (c) =>
    replyInParts(c, createLog(assert.fail), async (emit) => {
      for (const span of seconds) {
        for (let second = 0; second < span; second++) t.mock.timers.tick(1_000);
        emit(span);
      }
      return {};
    }),
  );
  const response = await app.request('/', { headers: { Accept: 'application/x-ndjson' } });
  return response.text();
}

test('slow work is heard from every 5 s, and its lines are still JSON', async (t) => {
  assert.equal(await streamOf(t, [4, 21]), '{"part":4}\n     {"part":21}\n{}\n');
});

test('work that hangs falls silent after 30 s, so that the app can fall back', async (t) => {
  assert.equal(await streamOf(t, [300, 5]), `${' '.repeat(6)}{"part":300}\n {"part":5}\n{}\n`);
});

test('a photo is read no further once its caller has left', async (t) => {
  const { reader } = startEngines(t, await startRefusingHub(), { MODEL_DIR: TEST_MODEL_DIR });
  const page = await draw(
    times(12, (row) => ({
      text: 'This table is kept for guests of the hotel',
      x: 180,
      y: 90 + row * 40,
      size: 26,
    })),
  );
  const caller = new AbortController();
  await assert.rejects(
    reader.read(page, 'en', { signal: caller.signal, pro: false }, () => caller.abort()),
  );
  assert.ok(caller.signal.aborted);
  assert.equal((await reader.read(page, 'en', backgroundJob())).lines.length, 12);
});
