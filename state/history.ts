import { createRecordStore } from '@/lib/storage/record-store';
import { MAX_HISTORY_ITEMS } from '@/schemas/limits';
import { historyItemSchema, type HistoryItem } from '@/schemas/records';
import { findBookmark, useBookmarks } from './bookmarks';

export const useHistory = createRecordStore({
  name: 'history',
  schema: historyItemSchema,
  limit: MAX_HISTORY_ITEMS,
});

/** Adds the item, or replaces the one with its id. */
export async function saveHistoryItem(item: Omit<HistoryItem, 'bookmarked'>): Promise<void> {
  await useHistory.put({ ...item, bookmarked: findBookmark(item) !== undefined });
}

async function detachBookmarks(isGone: (historyId: string) => boolean): Promise<void> {
  await useBookmarks.load();
  const attached = useBookmarks
    .getState()
    .items.filter(({ historyId }) => historyId !== null && isGone(historyId));
  await Promise.all(attached.map((bookmark) => useBookmarks.put({ ...bookmark, historyId: null })));
}

export async function deleteHistoryItem(item: HistoryItem): Promise<void> {
  await useHistory.remove([item]);
  await detachBookmarks((historyId) => historyId === item.id);
}

export async function clearHistory(): Promise<void> {
  await useHistory.clear();
  await detachBookmarks(() => true);
}

// Keeps each loaded item's `bookmarked` true to the phrasebook.
useBookmarks.subscribe(({ items: bookmarks, complete }) => {
  if (!complete) return;
  const texts = new Set(bookmarks.map(({ sourceText }) => sourceText.trim()));
  for (const item of useHistory.getState().items) {
    const bookmarked = texts.has(item.sourceText.trim()) && findBookmark(item) !== undefined;
    if (bookmarked !== item.bookmarked) void useHistory.put({ ...item, bookmarked });
  }
});
