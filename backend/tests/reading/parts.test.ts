import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '../support/test-backend';
import { draw } from './drawing';
import { readAs } from './support';

const page = await draw(
  Array.from({ length: 12 }, (_, row) => ({
    text: `Table ${row + 1} is kept for guests of the hotel`,
    x: 180,
    y: 90 + row * 40,
    size: 26,
  })),
  { tilt: -8 },
);

test('a long photo is streamed from the top, and ends as it would without a stream', async (t) => {
  const backend = await startTestBackend();
  t.after(() => backend.close());
  const user = await backend.newUser();

  const { body } = await user.post('/recognize?lang=en', page, { Accept: 'application/x-ndjson' });
  const parts = body
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const whole = parts.pop();
  assert.deepEqual(whole, await readAs(user, page, 'en'));
  assert.deepEqual(
    whole.lines.map(({ text }) => Number(/\d+/.exec(text))),
    [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12],
  );
  assert.ok(parts.length > 0);
  for (const { part } of parts) {
    assert.ok(part.lines.length > 0 && part.lines.length < whole.lines.length);
    assert.deepEqual(part, { ...whole, lines: whole.lines.slice(0, part.lines.length) });
  }
});
