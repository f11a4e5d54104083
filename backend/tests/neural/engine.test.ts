import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  copyFileSync,
  readdirSync,
  readFileSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { test, type TestContext } from 'node:test';
import { backgroundJob } from '@/backend/engines/job';
import { createNeuralEngine, runnableFiles, type NeuralModel } from '@/backend/engines/neural';
import { createLog } from '@/backend/log';
import { packagePath } from '@/backend/paths';
import { copyStandIn, kindOfGraphs } from './stand-ins';

const EN_ES = { source: 'en', target: 'es' };

function start(t: TestContext, model: NeuralModel, pair = EN_ES) {
  const engine = createNeuralEngine({ ...model, log: createLog(() => undefined) });
  t.after(engine.stop);
  const translate = (text: string, job = backgroundJob()) => engine.translate(text, pair, job);
  return { ...engine, translate };
}

const enginePids = () =>
  execFileSync('ps', ['-o', 'pid=,args=', '--ppid', `${process.pid}`], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes('workers/neural.ts'))
    .map((line) => parseInt(line));

test('t5-small translates, and keeps what it has no letters for', async (t) => {
  const dir = packagePath('.test-models/google-t5/t5-small');
  const french = start(t, { dir, architecture: 't5' }, { source: 'en', target: 'fr' });
  assert.match(
    await french.translate('Where is the station?'),
    /^Où (est|se trouve) la (gare|station) ?\?$/,
  );
  assert.match(await french.translate('Mr. Muñoz lives in 東京.'), /Muñoz (vit|habite).*東京/);
  assert.match(await french.translate('Christmas is in December.'), /^Noël/);
});

test('t5-small translates a complaint about a hotel, and writes no review', async (t) => {
  const dir = packagePath('.test-models/google-t5/t5-small');
  const german = start(t, { dir, architecture: 't5' }, { source: 'en', target: 'de' });
  assert.match(await german.translate('The bathroom is dirty.'), /^Das Bad\S* ist schmutzig\.$/);
  assert.match(await german.translate('The waiter was rude'), /^Der Kellner war unhöflich/);
  assert.match(await german.translate("There's no hot water in the room."), /kein heißes Wasser/);
});

test('t5-small answers where greedy decoding rambles or stays in English', async (t) => {
  const dir = packagePath('.test-models/google-t5/t5-small');
  const french = start(t, { dir, architecture: 't5' }, { source: 'en', target: 'fr' });
  const items = {
    'Beef stew': /b(oe|œ)uf/,
    'Duck wrap': /^[^À]+canard$/,
    'Tuna pie': /^[^À]+thon$/,
    'The room is very quiet.': /^L.* est très/,
    Eggs: /^Œufs$/,
    'At what time does it open?': /^À quel/,
  };
  await Promise.all(
    Object.entries(items).map(async ([text, expected]) =>
      assert.match(await french.translate(text), expected),
    ),
  );
});

test('models share one process, load again after a stop, and survive its death', async (t) => {
  const spanish = start(t, copyStandIn('opus-mt-en-es'));
  const swahili = start(t, copyStandIn('m2m100'), { source: 'en', target: 'sw' });
  assert.equal(spanish.memoryBytes(), 0);
  assert.deepEqual(await Promise.all([spanish.translate('Soup'), swahili.translate('Soup')]), [
    'Sopa',
    'Supu',
  ]);
  assert.ok(spanish.memoryBytes() > 0);

  spanish.stop();
  assert.equal(spanish.memoryBytes(), 0);
  assert.equal(await swahili.translate('Bread'), 'Mkate');
  assert.equal(await spanish.translate('Bread'), 'Pan');

  const [pid, ...others] = enginePids();
  assert.deepEqual(others, []);
  process.kill(pid, 'SIGKILL');
  await spanish.translate('Soup').catch((error) => assert.equal(error.code, 'busy'));
  assert.equal(await spanish.translate('Soup'), 'Sopa');
});

test('failures reach only their own caller', async (t) => {
  const engine = start(t, copyStandIn('opus-mt-en-es'));
  const closed = { signal: AbortSignal.abort(), pro: false };
  const job = backgroundJob();
  const [gone, endless, fine] = await Promise.allSettled([
    engine.translate('Soup', closed),
    engine.translate('Echo', job),
    engine.translate('Bread', job),
  ]);
  assert.equal(gone.reason.name, 'AbortError');
  assert.equal(endless.reason.code, 'translation_failed');
  assert.equal(fine.value, 'Pan');
});

test('a full queue refuses free users and still serves Pro', async (t) => {
  const engine = start(t, copyStandIn('opus-mt-en-es'));
  const flood = Promise.allSettled(
    Array.from({ length: 1000 }, () =>
      engine.translate('Sorry, the library is very far from here.'),
    ),
  );
  const free = engine.translate('Soup');
  const pro = engine.translate('Soup', { ...backgroundJob(), pro: true });
  await assert.rejects(free, { code: 'busy' });
  assert.equal(await pro, 'Sopa');
  await flood;
  assert.equal(await engine.translate('Soup'), 'Sopa');
});

test('graphs are built once, and again when they are damaged', async (t) => {
  const model = copyStandIn('opus-mt-en-es');
  const files = await runnableFiles(model);
  const { mtimeMs } = statSync(files['decoder.onnx']);
  const original = readFileSync(files['decoder.onnx']);
  await runnableFiles(model);
  assert.equal(statSync(files['decoder.onnx']).mtimeMs, mtimeMs);

  for (const file of ['decoder.onnx', 'model.json']) {
    truncateSync(files[file], 40);
    assert.equal(await start(t, model).translate('Soup'), 'Sopa');
  }
  assert.ok(readFileSync(files['decoder.onnx']).equals(original));
});

test('a damaged download is unavailable until it is replaced', async (t) => {
  const model = copyStandIn('opus-mt-en-es');
  const encoder = path.join(model.dir, 'onnx/encoder_model_quantized.onnx');
  const original = readFileSync(encoder);
  truncateSync(encoder, 5000);
  const engine = start(t, model);
  await assert.rejects(engine.translate('Soup'), { code: 'model_unavailable' });
  writeFileSync(encoder, original);
  assert.equal(await engine.translate('Soup'), 'Sopa');
  assert.equal(readdirSync(model.dir).filter((name) => name.startsWith('built-')).length, 1);
});

const editConfig = (change: object) => (dir: string) => {
  const file = path.join(dir, 'config.json');
  writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(file, 'utf8')), ...change }));
};
const MISREADINGS = {
  'unscaled embeddings': editConfig({ scale_embedding: false }),
  'an unknown activation': editConfig({ activation_function: 'gelu' }),
  "another language's shortlist": (dir: string) =>
    copyFileSync(
      path.join(copyStandIn('opus-mt-es-en').dir, 'target.spm'),
      path.join(dir, 'target.spm'),
    ),
};
for (const [name, mislead] of Object.entries(MISREADINGS)) {
  test(`the stock graphs serve when the rebuilt ones would have ${name}`, async (t) => {
    const model = copyStandIn('opus-mt-en-es');
    mislead(model.dir);
    assert.equal(kindOfGraphs(await runnableFiles(model)), 'stock');
    assert.equal(await start(t, model).translate('The hotel is closed.'), 'El hotel está cerrado.');
  });
}

test('a misread M2M100 keeps its stock graphs too', async () => {
  const model = copyStandIn('m2m100');
  editConfig({ scale_embedding: false })(model.dir);
  assert.equal(kindOfGraphs(await runnableFiles(model)), 'stock');
});
