import { findLanguage, LANGUAGES } from '@/schemas/languages';
import { searchLanguages } from '../logic/language-options';

test.each([
  ['espanol', 'es'],
  ['FRANÇAIS ', 'fr'],
  ['de', 'de'],
  ['farsi', 'fa'],
  ['tieng viet', 'vi'],
  ['日本', 'ja'],
])('searching for %s finds %s first', (query, code) => {
  expect(searchLanguages([...LANGUAGES], query)[0].code).toBe(code);
});

test.each([
  ['pt-BR', 'pt'],
  ['EN_us', 'en'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hans-HK', 'zh'],
  ['iw', 'he'],
  ['constructor', undefined],
])("a device's tag %s is %s", (tag, code) => {
  expect(findLanguage(tag)?.code).toBe(code);
});
