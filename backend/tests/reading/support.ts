import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before } from 'node:test';
import { recognitionSchema } from '@/schemas/recognition';
import { startTestBackend } from '../support/test-backend';

export const ENGINES = ['PP-OCRv6', 'tesseract.js'];

export const recognize = (user, image, lang = 'auto') =>
  user.post(`/recognize?lang=${lang}`, image);

export async function readAs(user, image, lang) {
  const { status, body } = await recognize(user, image, lang);
  assert.equal(status, 200, JSON.stringify(body));
  return recognitionSchema.parse(body);
}

/** Runs a backend with this engine for the enclosing suite, and gives its `read(image, lang)`. */
export function useReader(engine) {
  let backend, user, noModels;
  before(async () => {
    noModels = mkdtempSync(path.join(tmpdir(), 'translator-no-models-'));
    backend = await startTestBackend(engine === 'PP-OCRv6' ? {} : { MODEL_DIR: noModels });
    user = await backend.newUser({ pro: true });
  });
  after(async () => {
    await backend.close();
    rmSync(noModels, { recursive: true, force: true });
  });
  return (image, lang) => readAs(user, image, lang);
}

const lettersOf = (text) => [...text.normalize('NFKC').replace(/\s/g, '')];

/** The fewest edits that make `wanted` a part of `text`. */
function slips(wanted, text) {
  const letters = lettersOf(text);
  let costs = Array(letters.length + 1).fill(0);
  for (const letter of lettersOf(wanted)) {
    const next = [costs[0] + 1];
    letters.forEach((other, at) =>
      next.push(Math.min(costs[at] + (letter === other ? 0 : 1), costs[at + 1] + 1, next[at] + 1)),
    );
    costs = next;
  }
  return Math.min(...costs);
}

/** The line that says `wanted`, give or take a character or two. */
export function lineSaying({ lines }, wanted) {
  const allowed = Math.min(2, Math.floor(lettersOf(wanted).length / 4));
  const [line] = lines.toSorted((a, b) => slips(wanted, a.text) - slips(wanted, b.text));
  assert.ok(
    line && slips(wanted, line.text) <= allowed,
    `"${wanted}" is not among ${JSON.stringify(lines.map(({ text }) => text))}`,
  );
  return line;
}

/** All of the texts were read, and next to nothing else. */
export function assertReads(recognition, texts) {
  for (const text of texts) lineSaying(recognition, text);
  const read = recognition.lines.map(({ text }) => text);
  const extra = lettersOf(read.join('')).length - lettersOf(texts.join('')).length;
  assert.ok(extra <= 4, `More was read than was written: ${JSON.stringify(read)}`);
}
