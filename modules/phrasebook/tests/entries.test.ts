import { bookmark } from '@/tests/factories/records';
import { phrasebookEntries } from '../logic/entries';

const station = bookmark(3, { translatedText: '¿Dónde está la estación?' });
const street = bookmark(2, {
  targetLang: 'de',
  translatedText: 'Die Straße',
  note: 'For the taxi',
});
const other = bookmark(1);
const all = [station, street, other];

test('bookmarks are grouped by language pair', () => {
  expect(phrasebookEntries(all, '')).toEqual([
    'English → Spanish',
    station,
    other,
    'English → German',
    street,
  ]);
});

test.each([
  ['ESTACION donde', station],
  ['estacio\u0301n', station],
  ['strasse', street],
  [' taxi ', street],
])('searching for "%s" ignores case, accents and order', (query, found) => {
  expect(phrasebookEntries(all, query).slice(1)).toEqual([found]);
});
