import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { MAX_IMAGE_BYTES } from '@/schemas/recognition';
import { startTestBackend } from '../support/test-backend';
import { centred, draw } from './drawing';
import { assertReads, readAs, recognize } from './support';

const TEXTS = ['Please wait to be seated'];
const sign = await draw(centred(TEXTS));
const firstHalf = (file) => file.subarray(0, file.length >> 1);

/** A small PNG whose header claims another size. */
function claiming(width, height) {
  const file = Buffer.from(sign);
  file.writeUInt32BE(width, 16);
  file.writeUInt32BE(height, 20);
  file.writeUInt32BE(crc32(file.subarray(12, 29)), 29);
  return file;
}

const NOT_AN_IMAGE = ['unreadable_image', /not a JPEG, PNG or WebP/];
const CUT_SHORT = ['unreadable_image', /cut short/];
const SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" width="99" height="99"><text y="50">Menu</text></svg>';
const REFUSED = [
  ['an empty file', Buffer.alloc(0), 'unreadable_image', /empty/],
  ['a text file', Buffer.from('Soup of the day'), ...NOT_AN_IMAGE],
  ['an SVG', Buffer.from(SVG), ...NOT_AN_IMAGE],
  ['a PDF', Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF'), ...NOT_AN_IMAGE],
  ['half a PNG', firstHalf(sign), ...CUT_SHORT],
  ['half a JPEG', firstHalf(await sharp(sign).jpeg().toBuffer()), ...CUT_SHORT],
  ['half a WebP', firstHalf(await sharp(sign).webp().toBuffer()), ...CUT_SHORT],
  [
    'the first bytes of a JPEG',
    (await sharp(sign).jpeg().toBuffer()).subarray(0, 40),
    ...CUT_SHORT,
  ],
  ['a pixel bomb', claiming(50_000, 50_000), 'too_large', /210 megapixels/],
  ['a file past the size limit', Buffer.alloc(MAX_IMAGE_BYTES + 1), 'too_large', /25 MB/],
];

let backend, user;
before(async () => {
  backend = await startTestBackend();
  user = await backend.newUser();
});
after(() => backend.close());

for (const [name, file, code, cause] of REFUSED) {
  test(`${name} is refused with the cause`, async () => {
    const { body } = await recognize(user, file);
    assert.equal(body.error.code, code);
    assert.match(body.error.message, cause);
  });
}

test('an unknown language is refused by name', async () => {
  const { body } = await recognize(user, sign, 'qq');
  assert.equal(body.error.code, 'unsupported_language');
  assert.match(body.error.message, /"qq"/);
});

test('the next photo is still read, and its words stay out of the log', async () => {
  assertReads(await readAs(user, sign, 'en-GB'), TEXTS);
  assert.doesNotMatch(backend.logged.join('\n'), /seated/);
});
