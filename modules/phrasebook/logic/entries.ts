import { foldForSearch } from '@/lib/search';
import { pairLabel } from '@/modules/languages';
import type { Bookmark } from '@/schemas/records';

const searchTexts = new WeakMap<Bookmark, string>();

function searchText(bookmark: Bookmark): string {
  const { sourceText, translatedText, note } = bookmark;
  const text =
    searchTexts.get(bookmark) ?? foldForSearch(`${sourceText} ${translatedText} ${note}`);
  searchTexts.set(bookmark, text);
  return text;
}

/** Does the first search's work ahead of it. */
export const prepareSearch = (bookmarks: Bookmark[]): void => bookmarks.forEach(searchText);

/** Each language pair's label, then its bookmarks that hold every word of the query. */
export function phrasebookEntries(bookmarks: Bookmark[], query: string): (string | Bookmark)[] {
  const words = foldForSearch(query).split(' ').filter(Boolean);
  const groups = new Map<string, (string | Bookmark)[]>();
  for (const bookmark of bookmarks) {
    if (!words.every((word) => searchText(bookmark).includes(word))) continue;
    const { sourceLang, targetLang } = bookmark;
    const key = `${sourceLang} ${targetLang}`;
    const group = groups.get(key) ?? [pairLabel(sourceLang, targetLang)];
    group.push(bookmark);
    groups.set(key, group);
  }
  return [...groups.values()].flat();
}
