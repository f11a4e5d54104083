import { checkScreen, expect, openApp, storedRecords, test } from './support/app';

const QUESTION = 'Where is the station?';

async function translate(page, text = QUESTION, expected = /estación/) {
  await page.getByTestId('translate-input').fill(text);
  await expect(page.getByTestId('translate-output')).toHaveText(expected);
}

test('typed text is detected, translated and kept as one history item', async ({ page }) => {
  await openApp(page);
  await page.getByTestId('translate-input').pressSequentially(QUESTION);
  await expect(page.getByTestId('translate-output')).toHaveText(/Dónde.*estación\?/);
  await expect(page.getByTestId('detected-language')).toContainText('English');
  await expect
    .poll(() => storedRecords(page, 'history'))
    .toMatchObject([{ mode: 'text', sourceText: QUESTION, sourceLang: 'en', targetLang: 'es' }]);
  await checkScreen(page, 'translate');
});

test('the bookmark button adds the phrase to the phrasebook, then removes it', async ({ page }) => {
  await openApp(page);
  await translate(page);
  await page.getByTestId('bookmark').click();
  await page.getByTestId('tab-phrasebook').click();
  await expect(page.getByTestId('phrase')).toContainText(QUESTION);

  await page.getByTestId('tab-translate').click();
  await page.getByTestId('bookmark').click();
  await page.getByTestId('tab-phrasebook').click();
  await expect(page.getByTestId('phrasebook-empty')).toBeVisible();
  await expect.poll(() => storedRecords(page, 'bookmark')).toEqual([]);
});

test('a language picked by search translates the same input again', async ({ page }) => {
  await openApp(page);
  await translate(page);
  await page.getByTestId('target-language').click();
  await checkScreen(page, 'language-picker');
  await page.getByTestId('language-search').fill('francais');
  await page.getByTestId('language-fr').click();
  await expect(page.getByTestId('translate-output')).toHaveText(/Où/);
  await expect.poll(() => storedRecords(page, 'history')).toMatchObject([{ targetLang: 'fr' }]);
});

test('input that is too long is kept whole, and says by how much', async ({ page }) => {
  await openApp(page);
  const text = 'word '.repeat(1000) + 'end';
  await page.getByTestId('translate-input').fill(text);
  await expect(page.getByText('Too long by 3 characters')).toBeVisible();
  await checkScreen(page, 'too-long');
  await expect(page.getByTestId('translate-input')).toHaveValue(text);
  await expect(page.getByTestId('translate-output')).toHaveCount(0);
  await expect(page.getByText('20 left')).toBeVisible();
});

test('a silent server times out, and Retry translates the kept input', async ({ page }) => {
  await openApp(page);
  await page.route('**/translate', () => undefined);
  await page.getByTestId('translate-input').fill(QUESTION);
  await expect(page.getByTestId('retry')).toBeVisible();
  await checkScreen(page, 'timeout');
  await expect(page.getByTestId('translate-input')).toHaveValue(QUESTION);

  await page.unroute('**/translate');
  await page.getByTestId('retry').click();
  await expect(page.getByTestId('translate-output')).toHaveText(/estación/);
});

test('translates on a plain HTTP address of the local network', async ({ page, baseURL }) => {
  // The browser sees a foreign origin, while every request is answered from loopback.
  await page.route('**/*', async (route) => {
    const { pathname, search } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: baseURL + pathname + search }) });
  });
  await openApp(page, { route: 'http://translator.test/' });
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await translate(page);
  await page.getByTestId('bookmark').click();
  await expect.poll(() => storedRecords(page, 'bookmark')).toHaveLength(1);
  await page.getByTestId('copy').click();
  await expect(page.getByTestId('toast')).toContainText('Copied');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
