import type { Page } from '@playwright/test';

/** Stores `history` or `bookmark` records as the app does. Call it before opening the app. */
export async function storeRecords(
  page: Page,
  name: 'history' | 'bookmark',
  records: { id: string; createdAt: string }[],
): Promise<void> {
  await page.goto('/health');
  await page.evaluate(
    async ([prefix, json]) => {
      const opening = indexedDB.open('translator-ai-tutor');
      opening.addEventListener('upgradeneeded', () => opening.result.createObjectStore('records'));
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const writing = opening.result.transaction('records', 'readwrite');
      for (const value of JSON.parse(json)) {
        const key = `${prefix}/${value.createdAt}/${value.id}`;
        writing.objectStore('records').put(JSON.stringify({ version: 1, value }), key);
      }
      await new Promise((resolve) => writing.addEventListener('complete', resolve));
    },
    [name, JSON.stringify(records)] as const,
  );
}
