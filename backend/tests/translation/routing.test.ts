import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { CHECK_SENTENCES } from '@/backend/engines/models/registry';
import { ModelPool } from '@/backend/engines/translation/model-pool';
import {
  apertiumProviders,
  coverageOf,
  MODEL_PROVIDERS,
  routesFor,
} from '@/backend/engines/translation/routes';
import { faultIn, pairsToCheck } from '@/backend/engines/translation/self-check';
import { LANGUAGES } from '@/schemas/languages';

const APERTIUM = apertiumProviders(
  ['en es', 'es en', 'es it', 'it es', 'en it', 'it en'].map((pair) => {
    const [source, target] = pair.split(' ');
    return { source, target };
  }),
);
const ALL = [...MODEL_PROVIDERS, ...APERTIUM];
const best = (source, target, providers = ALL) =>
  routesFor(providers, { source, target })[0]
    .map(({ provider }) => provider.kind)
    .join(' + ');

function unroutedPairs(providers) {
  const { sources, targets } = coverageOf(providers);
  return [...sources].flatMap((source) =>
    [...targets].filter(
      (target) => source !== target && !routesFor(providers, { source, target }).length,
    ),
  );
}

test('pair models come first, then the multilingual ones, then the basic engines', () => {
  assert.equal(best('en', 'fr'), 'opus-mt');
  assert.equal(best('es', 'it'), 'opus-mt + opus-mt');
  assert.equal(best('en', 'ja'), 'hy-mt');
  assert.equal(best('xh', 'bo'), 'opus-mt + hy-mt');
  assert.equal(best('es', 'oc'), 'm2m100');
  const basic = ALL.filter(({ kind }) => kind === 't5' || kind === 'apertium');
  assert.equal(best('es', 'it', basic), 'apertium');
  assert.equal(best('it', 'de', basic), 'apertium + t5');
});

test('the language list is exactly what the models translate, and every pair has a route', () => {
  const listed = LANGUAGES.map(({ code }) => code).sort();
  const { sources, targets } = coverageOf(ALL);
  assert.deepEqual([...sources].sort(), listed);
  assert.deepEqual([...targets].sort(), listed);
  assert.deepEqual(unroutedPairs(ALL), []);
});

test('whichever models are in reach, every listed pair has a route', () => {
  fc.assert(
    fc.property(fc.subarray(ALL), (providers) => unroutedPairs(providers).length === 0),
    { seed: 1, numRuns: 15 },
  );
});

test('a right translation passes the check of every model', () => {
  for (const provider of MODEL_PROVIDERS) {
    const pairs = pairsToCheck(provider);
    assert.ok(pairs.length > 0);
    for (const pair of pairs) {
      assert.equal(CHECK_SENTENCES[pair.source].length, 2);
      assert.equal(faultIn(CHECK_SENTENCES[pair.target], pair), undefined);
    }
  }
});

test('the check accepts another wording, and refuses what is cut, repeated, copied or foreign', () => {
  const into = (target, ...outputs) => faultIn(outputs, { source: 'en', target });
  assert.equal(into('de', 'Wo ist die Station?', 'Das Hotel hat zu.'), undefined);
  assert.equal(into('zh', '车站在哪?', '旅馆关闭了。'), undefined);
  assert.equal(into('ru', 'Где вокзал?', 'Отель закрыт.'), undefined);
  assert.equal(into('it', "Dov'è la stazione?", "L'hotel è chiuso."), undefined);
  assert.ok(into('de', 'Wo ist der Bahnhof?', ''));
  assert.ok(into('de', 'Wo ist der Bahnhof?', 'Das Hotel '.repeat(20)));
  assert.ok(into('nl', ...CHECK_SENTENCES.en));
  assert.ok(into('de', ...CHECK_SENTENCES.es));
  assert.ok(
    faultIn(['La estación es la que está en el cielo.', 'The hotel is closed.'], {
      source: 'es',
      target: 'en',
    }),
  );
});

function poolOf(budgetMb) {
  const stopped = [];
  const pool = new ModelPool(budgetMb, ({ repo }) => ({ stop: () => stopped.push(repo) }));
  const models = Object.fromEntries([...'abc'].map((repo) => [repo, { repo, memoryMb: 400 }]));
  const lease = (...names) => pool.lease(names.map((name) => ({ model: models[name], dir: '' })));
  return { stopped, lease, use: (name) => lease(name)[0].release() };
}

test('the model that has been idle longest makes room for a new one', () => {
  const { use, stopped } = poolOf(1_000);
  [...'abac'].forEach(use);
  assert.deepEqual(stopped, ['b']);
});

test('a model in use is never unloaded: the newcomer is told "busy"', () => {
  const { lease, use, stopped } = poolOf(1_000);
  const [first] = lease('a', 'b');
  assert.throws(() => use('c'), { code: 'busy' });
  first.release();
  use('c');
  assert.deepEqual(stopped, ['a']);
});

test('a route larger than the budget still runs, alone', () => {
  const { lease, use, stopped } = poolOf(500);
  use('c');
  assert.equal(lease('a', 'b').length, 2);
  assert.deepEqual(stopped, ['c']);
});
