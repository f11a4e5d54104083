import { nowIso } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { createRecordStore } from '@/lib/storage/record-store';
import { bookmarkSchema, phraseSchema, type Bookmark, type Phrase } from '@/schemas/records';

export const useBookmarks = createRecordStore({ name: 'bookmark', schema: bookmarkSchema });

export const isSamePhrase = (a: Phrase, b: Phrase): boolean =>
  a.sourceLang === b.sourceLang &&
  a.targetLang === b.targetLang &&
  a.sourceText.trim() === b.sourceText.trim();

export const findBookmark = (phrase: Phrase, bookmarks = useBookmarks.getState().items) =>
  bookmarks.find((bookmark) => isSamePhrase(bookmark, phrase));

export const useIsBookmarked = (phrase: Phrase): boolean =>
  useBookmarks(({ items }) => findBookmark(phrase, items) !== undefined);

/** Adds the phrase, or removes and returns its bookmark if it has one. */
export async function toggleBookmark(
  phrase: Phrase,
  historyId: string | null,
): Promise<Bookmark | undefined> {
  await useBookmarks.load();
  const existing = findBookmark(phrase);
  if (existing) await useBookmarks.remove([existing]);
  else {
    const own = { id: newId(), historyId, note: '', createdAt: nowIso() };
    await useBookmarks.put({ ...phraseSchema.parse(phrase), ...own });
  }
  return existing;
}
