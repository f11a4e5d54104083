import { bookmark, historyItem } from '../factories/records';
import { checkScreen, expect, openApp, storedRecords, test } from './support/app';
import { storeRecords } from './support/records';

const STATION = { sourceText: 'Where is the station?', translatedText: '¿Dónde está la estación?' };
const BILL = { targetLang: 'fr', sourceText: 'The bill, please', translatedText: "L'addition" };

async function openWithRecords(page, route) {
  const history = [historyItem(1, STATION), historyItem(2, BILL), historyItem(3)];
  await storeRecords(page, 'history', history);
  const bookmarks = [bookmark(1, { ...STATION, historyId: 'item-1' }), bookmark(2, BILL)];
  await storeRecords(page, 'bookmark', bookmarks);
  await openApp(page, { route });
}

test('a first launch leads through onboarding to an empty app, once', async ({ page }) => {
  await page.goto('/');
  const next = page.getByTestId('onboarding-next');
  await expect(next).toBeVisible();
  await checkScreen(page, 'onboarding-card');
  for (let card = 0; card < 3; card++) await next.click();
  await expect(page.getByTestId('language-en')).toBeChecked();
  await checkScreen(page, 'onboarding-language');
  await next.click();
  await checkScreen(page, 'onboarding-account');
  await page.getByTestId('signin-skip').click();
  await page.getByTestId('paywall-close').click();

  await expect(page.getByTestId('translate-input')).toHaveValue('');
  await checkScreen(page, 'translate-empty');
  await page.getByTestId('tab-phrasebook').click();
  await expect(page.getByText('Bookmark a translation to keep it here.')).toBeVisible();
  await checkScreen(page, 'phrasebook-empty');
  await page.goto('/');
  await page.getByTestId('open-history').click();
  await expect(page.getByTestId('history-empty')).toBeVisible();
});

test('the phrasebook is searched without accents, and keeps a note', async ({ page }) => {
  await openWithRecords(page, '/phrasebook');
  await expect(page.getByTestId('phrase')).toHaveCount(2);
  await checkScreen(page, 'phrasebook');
  await page.getByTestId('phrase-search').fill('DONDE estacion');
  const found = page.getByTestId('phrase').filter({ visible: true });
  await expect(found).toHaveText([/station/]);
  await found.click();
  await page.getByTestId('phrase-note').fill('Ask at the hotel');
  await checkScreen(page, 'phrase-detail');
  await page.reload();
  await expect(page.getByTestId('phrase')).toContainText(['bill', 'Ask at the hotel']);
});

test('a swipe deletes a phrase, and Undo brings it back', async ({ page }) => {
  await openWithRecords(page, '/phrasebook');
  const phrases = page.getByTestId('phrase').filter({ visible: true });
  await expect(phrases).toHaveCount(2);
  // A search makes the list reuse its rows for other phrases.
  await page.getByTestId('phrase-search').fill('station');
  await expect(phrases).toHaveText([/station/]);
  await phrases.first().hover({ position: { x: 280, y: 20 } });
  const { y } = await phrases.first().boundingBox();
  await page.mouse.down();
  await page.mouse.move(30, y + 20, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => storedRecords(page, 'bookmark')).toMatchObject([BILL]);
  await page.getByTestId('toast-action').click();
  await phrases.click();
  await expect(page.getByTestId('saved-translation')).toHaveText(STATION.translatedText);
  await expect.poll(() => storedRecords(page, 'bookmark')).toHaveLength(2);
});

test('history reopens, deletes and clears its items, and bookmarks outlive it', async ({
  page,
}) => {
  await openWithRecords(page, '/history');
  const items = page.getByTestId('history-item');
  await expect(items).toHaveText([/Phrase 3/, /bill/, /station/]);
  await checkScreen(page, 'history');
  await items.last().click();
  await expect(page.getByTestId('saved-translation')).toHaveText(STATION.translatedText);
  await checkScreen(page, 'history-detail');
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('history-delete').first().click();
  await expect
    .poll(() => storedRecords(page, 'history'))
    .toMatchObject([{ id: 'item-2' }, { id: 'item-1' }]);
  await page.getByTestId('clear-history').click();
  await page.getByTestId('confirm').click();
  await expect(page.getByTestId('history-empty')).toBeVisible();
  await expect
    .poll(() => storedRecords(page, 'bookmark'))
    .toMatchObject([{ historyId: null }, { historyId: null }]);
  expect(await storedRecords(page, 'history')).toEqual([]);
});

test('"Delete all data" asks first, wipes the records and keeps the settings', async ({ page }) => {
  await openWithRecords(page, '/');
  await page.getByTestId('open-settings').click();
  await page.getByTestId('setting-auto-speak').click();
  await checkScreen(page, 'settings');
  await page.getByTestId('setting-speed').click();
  await page.getByRole('radio', { name: '1.25×' }).click();
  await page.getByTestId('sheet-close').click();

  await page.getByTestId('delete-all-data').click();
  await checkScreen(page, 'delete-all');
  expect(await storedRecords(page, 'history')).toHaveLength(3);
  await page.getByTestId('confirm').click();
  await expect(page.getByText('Your settings, account and subscription remain.')).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('setting-speed')).toContainText('1.25×');
  await expect(page.getByTestId('setting-auto-speak')).toBeChecked();
  expect(await storedRecords(page, 'history')).toEqual([]);
  expect(await storedRecords(page, 'bookmark')).toEqual([]);
});
