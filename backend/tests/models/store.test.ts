import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '@/backend/config';
import { createModelStore } from '@/backend/engines/models';
import { createLog } from '@/backend/log';
import { scratchFolder } from '../support/engines-on-hub';
import { startTestHub } from '../support/test-hub';

const WEIGHTS = 'onnx/weights.onnx';
const FILES = { 'config.json': Buffer.from('{}'), [WEIGHTS]: randomBytes(300_000) };
const spec = (name, family = 'family') => ({
  repo: `maker/${name}`,
  family,
  files: Object.keys(FILES),
  licence: 'MIT',
});
const model = spec('one');

async function setUp(t, env = {}) {
  const hub = await startTestHub({ [model.repo]: FILES });
  const stores = [];
  t.after(() => [...stores, hub].forEach((each) => each.close()));
  const modelDir = scratchFolder(t);
  const logged = [];
  function start(more = {}) {
    const settings = {
      HF_ENDPOINT: hub.url,
      HUB_WAIT_MS: '30000',
      MODEL_DIR: modelDir,
      ...env,
      ...more,
    };
    const log = createLog((line) => logged.push(line));
    stores.push(createModelStore({ config: readConfig(settings, { sandbox: false }), log }));
    return stores.at(-1);
  }
  const weights = path.join(modelDir, model.repo, WEIGHTS);
  const rangesAsked = () =>
    hub.calls.filter(({ file }) => file === WEIGHTS).map(({ range }) => range);
  return { hub, store: start(), start, logged, weights, rangesAsked };
}

function place(file, bytes) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, bytes);
}

test('the first need starts a download and is told that it is preparing', async (t) => {
  const { store, weights, logged, rangesAsked } = await setUp(t);
  assert.equal(await store.inReach(model), true);
  assert.deepEqual(rangesAsked(), []);
  await assert.rejects(store.open(model), { code: 'preparing' });
  assert.equal(await store.fetch(model), await store.open(model));
  assert.deepEqual(readFileSync(weights), FILES[WEIGHTS]);
  assert.match(logged.at(-1), /Downloading maker\/one: 100%/);
});

test('a download that was cut by a restart goes on where it stopped', async (t) => {
  const { store, weights, rangesAsked } = await setUp(t);
  place(`${weights}.part`, FILES[WEIGHTS].subarray(0, 180_000));
  await store.fetch(model);
  assert.deepEqual(rangesAsked(), ['bytes=180000-']);
  assert.deepEqual(readFileSync(weights), FILES[WEIGHTS]);
});

test('a hub that drops the connection, then ignores ranges, still gives the right file', async (t) => {
  const { hub, store, weights, rangesAsked } = await setUp(t);
  hub.intercept = ({ file, bytes }, response) => {
    if (file !== WEIGHTS) return false;
    if (rangesAsked().length > 1) return response.end(bytes);
    response.writeHead(200, { 'Content-Length': bytes.length });
    return (response.write(bytes.subarray(0, 200_000), () => response.destroy()), true);
  };
  await store.fetch(model);
  assert.deepEqual(readFileSync(weights), FILES[WEIGHTS]);
});

test('a file that arrives damaged is never used, and the model is then out of reach', async (t) => {
  const { hub, store, weights, logged } = await setUp(t);
  hub.intercept = ({ file, bytes }, response) =>
    file === WEIGHTS && response.end(Buffer.from(bytes).reverse());
  await assert.rejects(store.fetch(model), { code: 'model_unavailable' });
  assert.equal(existsSync(weights), false);
  assert.equal(await store.inReach(model), false);
  assert.match(logged.at(-1), /arrived damaged/);
});

test('a refusal is asked for once a family, and remembered after a restart for that hub only', async (t) => {
  const { hub, store, start } = await setUp(t);
  hub.intercept = (_, response) => response.writeHead(403).end();
  const family = [model, spec('two'), spec('three')];
  assert.deepEqual(await Promise.all(family.map(store.inReach)), [false, false, false]);
  assert.equal(await start().inReach(model), false);
  assert.equal(hub.calls.length, 1);

  const mirror = await startTestHub({ [model.repo]: FILES });
  t.after(mirror.close);
  assert.equal(await start({ HF_ENDPOINT: `${mirror.url}/` }).inReach(model), true);
});

test('a day later the hub is asked again, and the model comes back into reach', async (t) => {
  const { hub, store } = await setUp(t);
  hub.intercept = (_, response) => response.writeHead(403).end();
  assert.equal(await store.inReach(model), false);
  hub.intercept = undefined;
  const tomorrow = Date.now() + 25 * 3_600_000;
  t.mock.method(Date, 'now', () => tomorrow);
  assert.ok(await store.fetch(model));
});

test('a server error or a sign-in page is not remembered as a refusal', async (t) => {
  const { hub, start } = await setUp(t);
  for (const status of [500, 200]) {
    hub.intercept = (_, response) =>
      response.writeHead(status, { 'Content-Type': 'text/html' }).end('<p>');
    assert.equal(await start().inReach(model), false);
  }
  hub.intercept = undefined;
  assert.equal(await start().inReach(model), true);
});

test('a hub that hangs holds up nobody', async (t) => {
  const { hub, store } = await setUp(t, { HUB_WAIT_MS: '50' });
  hub.intercept = () => true;
  await assert.rejects(store.open(model), { code: 'model_unavailable' });
  assert.equal(await store.inReach(spec('other', 'another family')), false);
});

test('a download that falls silent is given up', async (t) => {
  const { hub, store } = await setUp(t, { HUB_WAIT_MS: '100' });
  hub.intercept = ({ file }) => file === WEIGHTS;
  await assert.rejects(store.fetch(model), { code: 'model_unavailable' });
});

test('files placed by hand are used without the hub, and never deleted', async (t) => {
  const { hub, store, weights } = await setUp(t);
  place(weights, 'my own');
  place(path.join(weights, '../../config.json'), '{}');
  assert.ok(await store.open(model));
  await store.reportDamage(model);
  assert.equal(readFileSync(weights, 'utf8'), 'my own');
  assert.equal(await store.inReach(model), false);
  assert.deepEqual(hub.calls, []);
});

test('a file that was damaged on disk is fetched again', async (t) => {
  const { store, weights } = await setUp(t);
  await store.fetch(model);
  writeFileSync(weights, Buffer.alloc(FILES[WEIGHTS].length));
  await store.reportDamage(model);
  await store.fetch(model);
  assert.deepEqual(readFileSync(weights), FILES[WEIGHTS]);
});

test('a model too large for the disk is not begun', async (t) => {
  const { hub, store, logged, rangesAsked } = await setUp(t);
  const listing = model.files.map((name) => ({
    type: 'file',
    path: name,
    size: 2 ** 50,
    oid: 'a'.repeat(40),
  }));
  hub.intercept = ({ file }, response) => !file && response.end(JSON.stringify(listing));
  await assert.rejects(store.fetch(model), { code: 'model_unavailable' });
  assert.match(logged.at(-1), /no room/);
  assert.deepEqual(rangesAsked(), []);
});

test(
  'a disk that fills up mid-way gets its space back',
  { skip: !existsSync('/dev/full') },
  async (t) => {
    const { store, start, weights, logged } = await setUp(t);
    mkdirSync(path.dirname(weights), { recursive: true });
    symlinkSync('/dev/full', `${weights}.part`);
    await assert.rejects(store.fetch(model), { code: 'model_unavailable' });
    assert.match(logged.at(-1), /no space left/);
    assert.equal(existsSync(`${weights}.part`), false);
    assert.ok(await start().fetch(model));
  },
);

test('two instances that share a folder download a model once', async (t) => {
  const { store, start, rangesAsked } = await setUp(t);
  await Promise.all([store.fetch(model), start().fetch(model)]);
  assert.equal(rangesAsked().length, 1);
});
