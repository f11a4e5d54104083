import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as rules from '@/core/usage';
import { addText, NO_TEXT } from '@/core/usage/distinct-text';
import { countChars } from '@/schemas/limits';

const noon = { now: Date.parse('2030-06-01T12:00:00Z'), utcOffset: 0 };
const later = (ms) => ({ ...noon, now: noon.now + ms });
const seeded = { seed: 4, numRuns: 300 };
const anyText = fc.string({ unit: 'grapheme', size: 'medium' });
const callOf = (id, operation = id) => ({ id, operation, texts: [], fingerprint: String });
const withCount = (count) => {
  const operations = Array.from({ length: count }, (_, n) => `earlier-${n}`);
  return rules.addReported(rules.EMPTY_LEDGER, { day: '2030-06-01', operations }, noon);
};

test('a local day holds its moment and ends within 24 hours', () => {
  const moments = fc.record({
    now: fc.integer({ min: 1e12, max: 4e12 }),
    utcOffset: fc.integer({ min: -720, max: 840 }),
  });
  const holds = fc.property(moments, (moment) => {
    const day = rules.localDay(moment);
    const end = rules.endOfDay(day, moment.utcOffset);
    assert(end > moment.now && end - moment.now <= rules.DAY_MS);
    assert.equal(rules.localDay({ ...moment, now: end - 1 }), day);
    assert(rules.localDay({ ...moment, now: end }) > day);
  });
  fc.assert(holds, seeded);
});

test('text costs its characters the first time and nothing the second', () => {
  const once = fc.property(fc.array(anyText), (texts) => {
    const seen = addText(NO_TEXT, texts, String);
    assert.equal(
      seen.chars,
      texts.reduce((sum, text) => sum + countChars(text), 0),
    );
    assert.equal(addText(seen, texts, String).chars, seen.chars);
  });
  fc.assert(once, seeded);
});

test('typing a text key by key costs no more than its length', () => {
  const typed = fc.property(anyText, (text) => {
    const keys = [...text];
    const versions = keys.map((_, index) => keys.slice(0, index + 1).join(''));
    const seen = versions.reduce((sum, version) => addText(sum, [version], String), NO_TEXT);
    assert(seen.chars <= keys.length);
  });
  fc.assert(typed, seeded);
});

test('an edit in a long text costs about its own sentence', () => {
  const text = Array.from({ length: 100 }, (_, n) => `This is sentence ${n} of the letter.`).join(
    ' ',
  );
  const seen = addText(NO_TEXT, [text], String);
  const edited = addText(seen, [text.replace('sentence 3 ', 'the long sentence 3 ')], String);
  assert(edited.chars - seen.chars < 100);
});

test('a hold that a killed backend left behind lapses, and a renewed one does not', () => {
  const { ledger, charge } = rules.reserve(withCount(19), callOf('first'), noon);
  const next = (from) => rules.reserve(from, callOf('next'), later(rules.HOLD_MS)).outcome;
  assert.equal(rules.reserve(ledger, callOf('retry', 'first'), noon).outcome, 'reserved');
  assert.equal(next(ledger), 'reserved');
  assert.equal(next(rules.renew(ledger, charge, 'first', noon.now + 5_000)), 'wait');
});

test('a result that comes after its hold lapsed counts, once', () => {
  const { ledger, charge } = rules.reserve(rules.EMPTY_LEDGER, callOf('slow'), noon);
  const afterwards = later(rules.HOLD_MS);
  const count = (from) => rules.countToday(rules.settle(from, charge), afterwards);
  assert.equal(count(rules.tidy(ledger, afterwards.now)), 1);
  const retry = rules.reserve(ledger, callOf('retry', 'slow'), afterwards);
  assert.equal(count(rules.settle(retry.ledger, retry.charge)), 1);
});

test('an input begun before midnight belongs to the day that ended', () => {
  const [before, after] = [later(rules.DAY_MS / 2 - 1), later(rules.DAY_MS / 2)];
  const { ledger, charge } = rules.reserve(rules.EMPTY_LEDGER, callOf('late'), before);
  const edit = rules.reserve(rules.settle(ledger, charge), callOf('edit', 'late'), after);
  assert.deepEqual([edit.charge.counted, rules.countToday(edit.ledger, after)], [true, 0]);
});

test('a ledger forgets old days', () => {
  assert.deepEqual(rules.tidy(withCount(20), later(3 * rules.DAY_MS).now).charges, []);
});

test("the backend's day replaces the one that a wrong clock gave the phone", () => {
  const ahead = rules.countOffline(rules.EMPTY_PHONE_COUNT, 'a', later(10 * rules.DAY_MS));
  const usage = rules.usageOf(withCount(5), noon, false);
  assert.deepEqual(rules.phoneUsage(rules.acceptUsage(ahead, usage, noon), noon), usage);
});
