import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

export { openApp } from '@/bench/onboarded';
export { expect };

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  baseURL: ({}, provide) => provide(process.env.E2E_URL),
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
});

/** Calls the backend as the page's own user. */
export async function callAsUser(page, route, data) {
  const stored = await page.waitForFunction(() => localStorage.identity);
  const { sessionToken } = JSON.parse(await stored.jsonValue()).value;
  const headers = { Authorization: `Bearer ${sessionToken}` };
  return (await page.request.fetch(route, { method: data ? 'POST' : 'GET', data, headers })).json();
}

export async function becomePro(page) {
  await callAsUser(page, '/purchases', { store: 'sandbox', plan: 'annual' });
  await page.reload();
}

/** The stored `history` or `bookmark` records, newest first. */
export const storedRecords = (page, name) =>
  page.evaluate(async (prefix) => {
    const result = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const opening = indexedDB.open('translator-ai-tutor');
    opening.onupgradeneeded = () => opening.result.createObjectStore('records');
    const store = (await result(opening)).transaction('records').objectStore('records');
    const texts = await result(store.getAll(IDBKeyRange.bound(prefix, `${prefix}\uffff`)));
    return texts.map((text) => JSON.parse(text).value).reverse();
  }, `${name}/`);

/** Checks the screen with axe in both schemes. With `SHOTS=folder`, also saves its pictures. */
export async function checkScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
      expect(serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
        [],
      );
    }).toPass({ timeout: 30_000 });
    for (const size of process.env.SHOTS
      ? [
          { width: 320, height: 640 },
          { width: 390, height: 844 },
        ]
      : []) {
      await page.setViewportSize(size);
      await page.waitForTimeout(300);
      await page.screenshot({
        path: `${process.env.SHOTS}/${name}-${size.width}-${colorScheme}.png`,
      });
    }
  }
}
