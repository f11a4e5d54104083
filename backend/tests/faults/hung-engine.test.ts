import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EngineProcess } from '@/backend/engines/engine-process';
import { backgroundJob } from '@/backend/engines/job';

const TWO_MINUTES = 120_000;
const TEXTS = ['Where is the station?'];

async function startEngine(t) {
  const options = { worker: 'detection', args: ['eld'], concurrency: 1, maxWaiting: 2 };
  const engine = new EngineProcess(options);
  t.after(() => engine.stop());
  const scores = await engine.call(TEXTS, backgroundJob());
  t.mock.timers.enable({ apis: ['setTimeout'] });
  return { engine, scores, firstPid: engine.pid };
}

function abandonCall(engine) {
  const client = new AbortController();
  const call = engine.call(TEXTS, { signal: client.signal, pro: false });
  client.abort();
  return call;
}

test('a hung engine is replaced, and the calls that waited are answered', async (t) => {
  const { engine, scores, firstPid } = await startEngine(t);
  process.kill(firstPid, 'SIGSTOP');
  const abandoned = abandonCall(engine);
  const waiting = engine.call(TEXTS, backgroundJob());
  t.mock.timers.tick(TWO_MINUTES);
  await assert.rejects(abandoned, { code: 'busy' });
  assert.deepEqual(await waiting, scores);
  assert.notEqual(engine.pid, firstPid);
});

test('an engine that ends an abandoned call keeps running', async (t) => {
  const { engine, firstPid } = await startEngine(t);
  await abandonCall(engine);
  t.mock.timers.tick(TWO_MINUTES);
  assert.equal(engine.pid, firstPid);
});
