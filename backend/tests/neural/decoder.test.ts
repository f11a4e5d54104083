import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { AutoModelForSeq2SeqLM, AutoTokenizer, env, LogLevel } from '@huggingface/transformers';
import fc from 'fast-check';
import * as web from 'onnxruntime-web';
import { runnableFiles } from '@/backend/engines/neural';
import { filesOf } from '@/backend/engines/neural/model-cache';
import { onNodeRuntime } from '@/backend/engines/neural/node-runtime';
import { DecoderError, loadDecoder, type ModelSource } from '@/core/decoder';
import { Vocabulary } from '@/core/decoder/vocabulary';
import { copyStandIn, kindOfGraphs, SENTENCES } from './stand-ins';

Object.assign(env, { allowRemoteModels: false, logLevel: LogLevel.ERROR });
web.env.wasm.numThreads = 1;

const EN_ES = { source: 'en', target: 'es' };

async function prepare(name, pair) {
  const model = copyStandIn(name);
  const files = await runnableFiles(model);
  const card = JSON.parse(readFileSync(files['model.json'], 'utf8'));
  const built = onNodeRuntime(files);
  const stock: ModelSource = {
    ...onNodeRuntime(filesOf('stock', '', model.dir)),
    readText: async (file) =>
      file === 'model.json' ? JSON.stringify({ ...card, graphs: 'stock' }) : built.readText(file),
  };
  return { name, pair, model, files, sources: { built, stock } };
}

const standIns = await Promise.all([
  prepare('opus-mt-en-es', EN_ES),
  prepare('opus-mt-es-en', { source: 'es', target: 'en' }),
  prepare('m2m100', { source: 'es', target: 'sw' }),
]);

/** Notes every token that the graphs are given while one sentence is translated. */
function recording(source: ModelSource) {
  const tokens = { 'encoder.onnx': [] as number[], 'decoder.onnx': [] as number[] };
  async function openSession(file) {
    const session = await source.openSession(file);
    const run = (feeds) => {
      tokens[file].push(...Array.from((feeds.tokens ?? feeds.input_ids).data, Number));
      return session.run(feeds);
    };
    const { inputNames, outputNames } = session;
    return { inputNames, outputNames, run, release: () => session.release() };
  }
  const take = () => Object.values(tokens).map((list) => list.splice(0));
  return { source: { ...source, openSession }, take };
}

for (const { name, pair, model, files, sources } of standIns) {
  const texts = SENTENCES.map((row) => row[pair.source]);
  const expected = SENTENCES.map((row) => row[pair.target]);

  test(`${name} is rebuilt as our own graphs`, () => assert.equal(kindOfGraphs(files), 'built'));

  for (const [kind, source] of Object.entries(sources)) {
    describe(`${name} on ${kind} graphs`, () => {
      test('reads and writes the same tokens as transformers.js', async () => {
        const tokenizer = await AutoTokenizer.from_pretrained(model.dir);
        const network = await AutoModelForSeq2SeqLM.from_pretrained(model.dir, { dtype: 'q8' });
        const recorder = recording(source);
        const decoder = await loadDecoder(recorder.source);
        for (const text of texts) {
          const options = { src_lang: pair.source, tgt_lang: pair.target, max_new_tokens: 60 };
          const inputs =
            name === 'm2m100'
              ? tokenizer._build_translation_inputs(text, {}, options)
              : tokenizer(text);
          const [written] = (await network.generate({ ...inputs, ...options })).tolist();
          await decoder.translate(text, pair);
          assert.deepEqual(recorder.take(), [
            inputs.input_ids.tolist()[0].map(Number),
            written.slice(0, -1).map(Number),
          ]);
        }
      });

      test('gives each caller its own sentence, whenever they arrive', async () => {
        const decoder = await loadDecoder(source);
        const arrivals = fc.array(fc.tuple(fc.nat(texts.length - 1), fc.boolean()), {
          maxLength: 80,
          size: 'max',
        });
        const property = fc.asyncProperty(arrivals, async (calls) => {
          const results = [];
          for (const [index, later] of calls) {
            if (later) await nextTurn();
            results.push(decoder.translate(texts[index], pair));
          }
          assert.deepEqual(
            await Promise.all(results),
            calls.map(([index]) => expected[index]),
          );
        });
        await fc.assert(property, { seed: 1, numRuns: 6 });
      });

      test("runs on the browser's runtime", async () => {
        const paths = kind === 'built' ? files : filesOf('stock', '', model.dir);
        const decoder = await loadDecoder({
          ...source,
          Tensor: web.Tensor,
          openSession: (file) =>
            web.InferenceSession.create(readFileSync(paths[file]), {
              graphOptimizationLevel: 'basic',
              logSeverityLevel: 4,
            }),
        });
        assert.deepEqual(
          await Promise.all(texts.map((text) => decoder.translate(text, pair))),
          expected,
        );
        await decoder.release();
      });
    });
  }

  test(`${name} reads typed control tokens as text`, () => {
    const vocabulary = new Vocabulary(readFileSync(files['tokenizer.json'], 'utf8'));
    const controls = ['</s>', '<pad>', '<s>', '>>ind<<', '__sw__'];
    const part = fc.oneof(
      fc.constantFrom(...controls, ' ', '＜／ｓ＞'),
      fc.string({ unit: 'grapheme' }),
    );
    const property = fc.property(fc.array(part), (parts) => {
      const ids = vocabulary.encode(parts.join(''));
      assert.ok(controls.every((control) => !ids.includes(vocabulary.idOf(control))));
    });
    fc.assert(property, { seed: 1 });
  });
}

describe('the decoder', async () => {
  const [{ sources }, , multilingual] = standIns;
  const decoder = await loadDecoder(sources.built);
  const fault = (name) => (error) => error instanceof DecoderError && error.fault === name;

  test('names the target to a Marian model that has several', async () => {
    const translation = await decoder.translate('Where is the station?', {
      source: 'en',
      target: 'id',
    });
    assert.equal(translation, 'Di mana stasiun?');
  });

  test('fails a sentence that never ends, and no other in its batch', async () => {
    const [endless, normal] = ['Echo', 'Thank you.'].map((text) => decoder.translate(text, EN_ES));
    await assert.rejects(endless, fault('runaway'));
    assert.equal(await normal, 'Gracias.');
  });

  test('runs a pack that was built before graphs gave choices', async () => {
    async function openSession(file) {
      const session = await sources.built.openSession(file);
      async function run(feeds) {
        const { next, states } = await session.run(feeds);
        return { next, states };
      }
      return { inputNames: session.inputNames, outputNames: ['next', 'states'], run };
    }
    const older = await loadDecoder({ ...sources.built, openSession });
    await assert.rejects(older.translate('Echo', EN_ES), fault('runaway'));
    assert.equal(await older.translate('Thank you.', EN_ES), 'Gracias.');
  });

  test('refuses a language that the model lacks', async () => {
    const other = await loadDecoder(multilingual.sources.built);
    await assert.rejects(
      other.translate('Soup', { source: 'en', target: 'eu' }),
      fault('unsupported'),
    );
  });

  test('leaves text that the model cannot read as it is', async () => {
    for (const text of ['こんにちは', '...', ' '])
      assert.equal(await decoder.translate(text, EN_ES), text);
  });

  test('answers any text with a translation or a named fault', async () => {
    const texts = fc.array(
      fc.oneof(
        fc.string({ unit: 'binary' }),
        fc.constantFrom('the hotel ', '\uD83D', 'ﷺ'.repeat(40)),
      ),
    );
    const property = fc.asyncProperty(texts, async (parts) => {
      const outcome = await decoder.translate(parts.join(''), EN_ES).catch((error) => error);
      assert.ok(typeof outcome === 'string' || outcome instanceof DecoderError);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('cuts an over-long sentence into parts that the model can take', async () => {
    const recorder = recording(sources.built);
    const watched = await loadDecoder(recorder.source);
    const text = 'The hotel is closed. '.repeat(200).trim();
    const whole = new Vocabulary(await sources.built.readText('tokenizer.json')).encode(text);
    await watched.translate(text, EN_ES).catch((error) => assert.ok(fault('runaway')(error)));
    await watched.release();
    const parts = recorder.take()[0].join(' ').split(/\b0\b/).filter(Boolean);
    assert.ok(parts.length > 1 && parts.every((part) => part.trim().split(' ').length <= 160));
    assert.deepEqual(parts.join(' ').trim().split(/ +/).map(Number), whole);
  });
});
