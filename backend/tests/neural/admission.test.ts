import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { backgroundJob } from '@/backend/engines/job';
import { admitted } from '@/backend/engines/neural/admission';

test('an engine that falls behind refuses free calls, and drops those that it crowds out', async (t) => {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  t.mock.timers.enable({ apis: ['setInterval'] });
  const proJob = { ...backgroundJob(), pro: true };
  const stuck = admitted(backgroundJob(), 2_000, async ({ signal }) => {
    await once(signal, 'abort');
    throw signal.reason;
  });
  assert.equal(await admitted(backgroundJob(), 1, async () => 'served'), 'served');

  now = 3_000;
  await assert.rejects(
    admitted(backgroundJob(), 1, async () => 'served'),
    { code: 'busy' },
  );
  await admitted(proJob, 2_000, async () => {
    t.mock.timers.tick(6_000);
    await assert.rejects(stuck, { code: 'busy' });
  });
  assert.equal(await admitted(backgroundJob(), 1, async () => 'served'), 'served');
});
