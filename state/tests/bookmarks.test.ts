import { toggleBookmark, useBookmarks } from '@/state/bookmarks';
import { clearHistory, deleteHistoryItem, saveHistoryItem, useHistory } from '@/state/history';
import { historyItem } from '@/tests/factories/records';

const item = historyItem(1);
const bookmarks = () => useBookmarks.getState().items;

beforeEach(async () => {
  await Promise.all([useBookmarks.clear(), useHistory.clear()]);
  await saveHistoryItem(item);
  await toggleBookmark(item, item.id);
});

test('bookmarking the same pair and text again takes the bookmark off', async () => {
  expect(bookmarks()).toMatchObject([{ sourceText: item.sourceText, historyId: item.id }]);
  expect(useHistory.getState().items[0].bookmarked).toBe(true);
  await toggleBookmark({ ...item, sourceText: `${item.sourceText} ` }, 'another');
  expect(bookmarks()).toEqual([]);
  expect(useHistory.getState().items[0].bookmarked).toBe(false);
});

test('the same text in another pair is another bookmark', async () => {
  await toggleBookmark({ ...item, targetLang: 'fr' }, null);
  expect(bookmarks()).toHaveLength(2);
});

test.each([
  ['its history item', () => deleteHistoryItem(item)],
  ['the whole history', clearHistory],
])('a bookmark outlives %s', async (_, remove) => {
  await remove();
  expect(useHistory.getState().items).toEqual([]);
  expect(bookmarks()).toMatchObject([{ translatedText: item.translatedText, historyId: null }]);
});
