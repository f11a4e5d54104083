import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endsInLoop, likeliestOf } from '@/core/decoder/beam';
import { Scheduler } from '@/core/decoder/scheduler';

const [START, END, DOUBTFUL] = [-1, 0, 9];
const SEED = { seed: 1 };

/** `chances` gives the probability of each token after the last one written. */
function model(
  chances: Record<number, Record<number, number>>,
  { searchable = true, usualLength = 1 } = {},
) {
  const choicesOf = (row) =>
    Object.entries(chances[row.written.at(-1)])
      .map(([token, chance]) => ({ token: Number(token), score: Math.log(chance) }))
      .sort((a, b) => b.score - a.score);
  const batch = {
    rows: [],
    joinable: true,
    add: async (rows) => void batch.rows.push(...rows),
    step: async () => batch.rows.map((row) => choicesOf(row)[0].token),
    retire: (isDone) => void (batch.rows = batch.rows.filter((row) => !isDone(row))),
    branching: searchable && {
      choicesAt: (index) => choicesOf(batch.rows[index]),
      fork: (_, child) => batch.rows.push(child),
    },
  };
  const scheduler = new Scheduler({ startToken: START, endToken: END } as any, () => batch as any);
  const rules = {
    opening: [],
    usualLength,
    cap: 20,
    isDoubtful: (written) => written[1] === DOUBTFUL,
    isAnswer: (written) => written.length > 1,
  };
  return () => scheduler.generate({ source: [7, END], ...rules }, {});
}

const FALSE_START = {
  [START]: { [DOUBTFUL]: 0.4, 1: 0.3, 2: 0.3 },
  [DOUBTFUL]: { [END]: 0.6, 1: 0.4 },
  1: { [END]: 0.1, 2: 0.1 },
  2: { 3: 0.9 },
  3: { [END]: 0.9 },
};

test('a doubtful start is searched, however many sentences have one', async () => {
  const outputs = await Promise.all(Array.from({ length: 99 }, model(FALSE_START)));
  assert.deepEqual(outputs, Array(99).fill([2, 3]));
});

test('a search does not prefer an answer for leaving things out', async () => {
  const chances = { [START]: { [DOUBTFUL]: 0.4, 1: 0.3, 2: 0.2 }, [DOUBTFUL]: { [END]: 0.1 } };
  const endings = { 1: { [END]: 1 }, 2: { 3: 1 }, 3: { [END]: 1 } };
  assert.deepEqual(await model({ ...chances, ...endings })(), [1]);
  assert.deepEqual(await model({ ...chances, ...endings }, { usualLength: 3 })(), [2, 3]);
});

test('graphs that give no choices keep their greedy output', async () => {
  assert.deepEqual(await model(FALSE_START, { searchable: false })(), [DOUBTFUL]);
});

test('a loop and an empty output give way to the next best', async () => {
  const chances = { 1: { 1: 0.6, 2: 0.4 }, 2: { [END]: 1 } };
  assert.deepEqual(await model({ ...chances, [START]: { 1: 1 } })(), [1, 2]);
  assert.deepEqual(await model({ ...chances, [START]: { [END]: 0.7, 2: 0.3 } })(), [2]);
});

test('a loop with no way out is a runaway', async () => {
  await assert.rejects(model({ [START]: { 1: 1 }, 1: { 1: 1 } })(), { fault: 'runaway' });
});

test('a run that starts a third time is a loop, unless the source repeats too', () => {
  const run = fc.uniqueArray(fc.nat(), { minLength: 1, maxLength: 10 });
  const property = fc.property(run, (unit) => {
    const twice = [START, ...unit, ...unit];
    assert.ok(!endsInLoop({ source: unit, written: twice }));
    assert.ok(endsInLoop({ source: unit, written: [...twice, unit[0]] }));
    assert.ok(!endsInLoop({ source: twice, written: [...twice, ...unit] }));
  });
  fc.assert(property, SEED);
});

test('choices have their log-probabilities, and none is far-fetched', () => {
  const logits = fc.float32Array({ min: -20, max: 20, noNaN: true, minLength: 1, maxLength: 50 });
  const property = fc.property(logits, (values) => {
    const total = Math.log(values.reduce((sum, value) => sum + Math.exp(value), 0));
    const choices = likeliestOf(Int32Array.from(values.keys()), values);
    assert.equal(choices.length, values.filter((each) => each > Math.max(...values) - 4).length);
    choices.forEach(({ token, score }) => {
      assert.ok(Math.abs(score - (values[token] - total)) < 1e-3);
    });
  });
  fc.assert(property, SEED);
});
