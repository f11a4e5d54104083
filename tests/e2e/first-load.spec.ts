import { gzipSync } from 'node:zlib';
import { expect, openApp, test } from './support/app';

const BUDGET_BYTES = 870_000;

test('the scripts of the first screen stay within their budget', async ({ page }) => {
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.body());
  });
  await openApp(page);
  await expect(page.getByTestId('translate-input')).toBeEditable();
  const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
  expect(sizes).not.toHaveLength(0);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(BUDGET_BYTES);
});
