import assert from 'node:assert/strict';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { backgroundJob } from '@/backend/engines/job';
import { HY_MT } from '@/backend/engines/models/registry';
import { packagePath } from '@/backend/paths';
import { STAND_INS, startEngines, whenPrepared } from '../support/engines-on-hub';
import { startTestHub } from '../support/test-hub';

const EN_ES = 'Xenova/opus-mt-en-es';
const ask = ({ translator }, source, target, text) =>
  translator.translateText({ source, target, text }, backgroundJob(), () => undefined);
const translate = (...request) => whenPrepared(() => ask(...request));
const askTheWay = (engines) => translate(engines, 'en', 'es', 'Where is the station?');

test('a default that is downloading gives "preparing", and then serves', async (t) => {
  const hub = await startTestHub(STAND_INS);
  const engines = startEngines(t, hub);
  await assert.rejects(ask(engines, 'en', 'es', 'Where is the station?'), { code: 'preparing' });
  const { text, engine, basic } = await askTheWay(engines);
  assert.deepEqual([text, engine, basic], ['¿Dónde está la estación?', 'online', undefined]);
  const downloaded = hub.calls.filter(({ range }) => range !== 'bytes=0-0').map(({ repo }) => repo);
  assert.deepEqual([...new Set(downloaded)], [EN_ES]);
});

test('a pair with no pair model goes to a multilingual one', async (t) => {
  const engines = startEngines(t, await startTestHub(STAND_INS));
  const { text, engine } = await translate(engines, 'es', 'sw', '¿Dónde está la estación?');
  assert.deepEqual([text.toLowerCase(), engine], ['stesheni iko wapi?', 'ai']);
});

test('lists more than 100 languages each way, for one question to each family', async (t) => {
  const hub = await startTestHub({
    ...STAND_INS,
    [HY_MT.repo]: { [HY_MT.files[0]]: Buffer.from('GGUF') },
  });
  const { sources, targets } = await startEngines(t, hub).translator.coverage();
  assert.ok(sources.size > 100 && targets.size > 100);
  assert.equal(hub.calls.length, 4);
});

test('a model that answers in the wrong language never serves', async (t) => {
  const hub = await startTestHub({ ...STAND_INS, 'Xenova/opus-mt-en-de': STAND_INS[EN_ES] });
  const engines = startEngines(t, hub);
  const { text, engine } = await translate(engines, 'en', 'de', 'Where is the station?');
  assert.deepEqual([text, engine], ['Wo ist der Bahnhof?', 'ai']);
  assert.match(engines.logged.join('\n'), /opus-mt-en-de.*failed its check/);
  const states = Object.fromEntries(
    (await engines.translator.check()).map((line) => [line.engine, line.state]),
  );
  assert.deepEqual(states, {
    'Xenova/opus-mt-en-de': 'failed',
    'Hy-MT3': 'unavailable',
    'Xenova/m2m100_418M': 'passed',
    't5-small': 'unavailable',
    Apertium: 'passed',
  });
});

test('a GGUF model is downloaded, loaded and put to its check', async (t) => {
  const smolLm = readFileSync(packagePath('.test-models/smollm2/SmolLM2-135M-Instruct.Q4_1.gguf'));
  const engines = startEngines(
    t,
    await startTestHub({ [HY_MT.repo]: { [HY_MT.files[0]]: smolLm } }),
  );
  await engines.translator.fetchModels(['es']);
  // What SmolLM2 writes varies with the processor, so either verdict will do.
  assert.match(engines.logged.join('\n'), /failed its check: e[ns] to e[ns]|en to es: tencent/);
});

const TROUBLES = {
  refuses: { intercept: (_, response) => response.writeHead(403).end() },
  hangs: { intercept: () => true, env: { HUB_WAIT_MS: '100' } },
  'sends a damaged file': {
    intercept: ({ file, bytes }, response) =>
      file?.endsWith('.onnx') && bytes && response.end(Buffer.from(bytes).reverse()),
  },
};
for (const [trouble, { intercept, env }] of Object.entries(TROUBLES)) {
  test(`a basic engine serves when the hub ${trouble}`, async (t) => {
    const hub = Object.assign(await startTestHub(STAND_INS), { intercept });
    const { text, basic } = await askTheWay(startEngines(t, hub, env));
    assert.match(text, /Dónde/);
    assert.equal(basic, true);
  });
}

test('models fetched ahead of time serve after a restart with no hub, and are repaired when damaged', async (t) => {
  const first = startEngines(t, await startTestHub(STAND_INS));
  await first.translator.fetchModels(['es']);
  await first.closeEngines();
  const { MODEL_DIR } = first.config;
  assert.ok(existsSync(path.join(MODEL_DIR, 'Xenova/opus-mt-es-en/config.json')));

  const second = startEngines(t, await startTestHub(), { MODEL_DIR });
  assert.equal(
    (await ask(second, 'es', 'en', 'El hotel está cerrado.')).text,
    'The hotel is closed.',
  );
  await second.closeEngines();

  const folder = path.join(MODEL_DIR, EN_ES);
  writeFileSync(path.join(folder, 'onnx/encoder_model_quantized.onnx'), 'damaged');
  const third = startEngines(t, await startTestHub(STAND_INS), { MODEL_DIR });
  const { text, basic } = await askTheWay(third);
  assert.deepEqual([text, basic], ['¿Dónde está la estación?', undefined]);
});

test('runaway output fails a text, and leaves only its own block out of a photo', async (t) => {
  const engines = startEngines(t, await startTestHub(STAND_INS));
  await assert.rejects(translate(engines, 'en', 'es', 'Echo'), { code: 'translation_failed' });
  const photo = (...texts) => {
    const blocks = texts.map((text, id) => ({ id: `${id}`, text }));
    return engines.translator.translateBlocks(
      { source: 'en', target: 'es', blocks },
      backgroundJob(),
      () => undefined,
    );
  };
  assert.deepEqual((await photo('Echo', 'The hotel is closed.')).blocks, [
    { id: '1', text: 'El hotel está cerrado.' },
  ]);
  await assert.rejects(photo('Echo', '14,00'), { code: 'translation_failed' });
});
