import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { mergeEdits, reviewOf } from '@/backend/engines/tutor/edits';
import { editsOf } from '@/backend/engines/tutor/model-corrections';
import { countWords, fitReply } from '@/backend/engines/tutor/reply';
import { createThreads } from '@/backend/engines/tutor/threads';

const word = fc.constantFrom(
  'yo',
  'es',
  'estudiante',
  'la',
  'casa.',
  '¿qué?',
  '—',
  '学生です。',
  '\n',
);
const words = (maxLength) => fc.array(word, { maxLength, size: 'max' }).map((all) => all.join(' '));

test("whatever a model claims, each correction quotes the learner's own words", () =>
  fc.assert(
    fc.property(
      words(8),
      fc.array(fc.record({ original: words(2), fix: words(2), note: word })),
      (text, corrections) => {
        const corrected = corrections.map(({ fix }) => fix).join(' ');
        const edits = mergeEdits(text, editsOf(text, { corrected, corrections }));
        assert.ok(edits.every((edit, at) => at === 0 || edits[at - 1].end <= edit.start));
        for (const { original, fix } of reviewOf(text, edits).corrections) {
          assert.ok(
            original !== fix && corrections.some((claimed) => claimed.original === original),
          );
        }
      },
    ),
    { seed: 7 },
  ));

test('a repeated word is corrected where the model changed it', () => {
  const text = 'Ella es alta y yo es bajo';
  const corrections = [{ original: 'es', fix: 'soy', note: '' }];
  const edits = editsOf(text, { corrected: 'Ella es alta y yo soy bajo', corrections });
  assert.equal(reviewOf(text, edits).correctedText, 'Ella es alta y yo soy bajo');
});

test('a reply never passes its limit, with or without spaces between words', () =>
  fc.assert(
    fc.property(words(40), fc.boolean(), (text, finished) => {
      const reply = fitReply({ text, finished }, 'es', 10);
      assert.ok(countWords(reply) <= 10 && text.trim().startsWith(reply.replace(/…$/, '')));
    }),
    { seed: 7 },
  ));

test('a reply that was cut off loses its unfinished sentence', () => {
  assert.equal(fitReply({ text: 'Muy bien. ¿Y dónde', finished: false }, 'es', 80), 'Muy bien.');
});

test('every turn of a long chat continues a prompt that the model has already read', async () => {
  const threads = createThreads();
  const chat = [];
  let read = [];
  for (let turn = 0; turn < 100; turn++) {
    chat.push({ role: 'user', text: `question ${turn}` });
    const prompt = await threads.recall('learner', chat.slice(-30));
    assert.deepEqual(prompt.slice(0, -1), read);
    assert.deepEqual(prompt.slice(-30), chat.slice(-30));
    assert.ok(prompt.length <= 48);
    chat.push({ role: 'tutor', text: `answer ${turn}` });
    read = [...prompt, chat.at(-1)];
    threads.remember('learner', read, async (kept) => (read = kept));
  }
  const next = [...chat.slice(-29), { role: 'user', text: 'one more' }];
  assert.ok((await threads.recall('learner', next)).length > 30);
  assert.deepEqual(await threads.recall('someone else', next), next);
  const another = chat.slice(-30).map((message) => ({ ...message, text: 'another chat' }));
  assert.deepEqual(await threads.recall('learner', another), another);
});
