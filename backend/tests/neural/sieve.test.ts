import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { runnableFiles } from '@/backend/engines/neural';
import { buildDecoder } from '@/backend/engines/neural/graphs/decoder';
import { standardize } from '@/backend/engines/neural/graphs/output-layer';
import { readExport } from '@/backend/engines/neural/graphs/read-export';
import { readT5 } from '@/backend/engines/neural/graphs/read-t5';
import { onNodeRuntime, SESSION_OPTIONS } from '@/backend/engines/neural/node-runtime';
import { countMisses } from '@/backend/engines/neural/sieve';
import { fitSieve } from '@/backend/engines/neural/sieve/fit';
import { randomSources } from '@/backend/engines/neural/sieve/probes';
import { sampleStates } from '@/backend/engines/neural/sieve/samples';
import { packagePath } from '@/backend/paths';
import { loadDecoder } from '@/core/decoder';
import { copyStandIn, SENTENCES } from './stand-ins';

const open = (graph) => InferenceSession.create(graph, SESSION_OPTIONS);
const isSieved = (session) => !session.outputNames.includes('last_state');

const withDecoder = (files, session) =>
  loadDecoder({
    ...onNodeRuntime(files),
    openSession: async (file) => (file === 'decoder.onnx' ? session : open(files[file])),
  });

test("t5-small's sieve passes what the whole output layer chooses, rare words too", async () => {
  const dir = packagePath('.test-models/google-t5/t5-small');
  const files = await runnableFiles({ dir, architecture: 't5' });
  const sieved = await open(files['decoder.onnx']);
  assert.ok(isSieved(sieved));
  const whole = await open(buildDecoder(await readT5(dir)));

  const passed: boolean[] = [];
  async function run(feeds) {
    const outputs = await sieved.run(feeds);
    const { data, dims } = outputs.choices;
    (await whole.run(feeds)).next.data.forEach((token, row) =>
      passed.push(data.subarray(row * dims[1], (row + 1) * dims[1]).includes(token)),
    );
    return outputs;
  }
  const decoder = await withDecoder(files, { outputNames: sieved.outputNames, run });
  const texts = [
    'I am allergic to sesame, shellfish and penicillin.',
    'Flight QX4817 to Reykjavik leaves gate 63 at 21:45.',
    'The smoked haddock with horseradish costs 18.75 euros.',
    'Dr. Okonkwo prescribed 250 mg of amoxicillin every eight hours.',
    'The landlord refused to refund our deposit, although the plumbing had leaked for weeks.',
    'Is the cathedral accessible by wheelchair on public holidays?',
    'My suitcase was damaged somewhere between Guadalajara and Thessaloniki.',
  ];
  await Promise.all(
    ['de', 'fr', 'ro'].flatMap((target) =>
      texts.map((text) => decoder.translate(text, { source: 'en', target })),
    ),
  );
  const misses = passed.filter((did) => !did).length;
  // It may miss inside a word that the model is only guessing at.
  assert.ok(passed.length > 400 && misses < passed.length / 200, `${misses} of ${passed.length}`);
});

test('a Marian model translates through a sieve, and a poor sieve is found out', async () => {
  const model = copyStandIn('opus-mt-en-es');
  const files = await runnableFiles(model);
  const network = await readExport(model);
  const card = JSON.parse(readFileSync(files['model.json'], 'utf8'));
  const [encoder, decoder] = [await open(files['encoder.onnx']), await open(files['decoder.onnx'])];
  assert.ok(!isSieved(decoder), 'A model that says so little gives too few samples to trust');

  const sources = randomSources(readFileSync(files['tokenizer.json'], 'utf8'), card);
  const samples = await sampleStates({ card, Tensor, encoder, decoder }, sources, Infinity);
  const states = samples.map(({ state }) => state);
  const sieveOf = (directions) =>
    fitSieve(standardize(network).standard, states, { directions, passing: 12 });
  const [poor, good] = [await sieveOf(2), await sieveOf(24)];
  assert.ok((await countMisses(network, poor, samples)) > samples.length / 10);
  assert.equal(await countMisses(network, good, samples), 0);

  const sieved = await withDecoder(files, await open(buildDecoder(network, good)));
  for (const { en, es } of SENTENCES) {
    assert.equal(await sieved.translate(en, { source: 'en', target: 'es' }), es);
  }
});
