import {
  backendCount,
  buy,
  comeToForeground,
  confirm,
  DAY_MS,
  expectPro,
  NOON_ZONE,
  openPhone,
  shown,
  spend,
  tap,
  translate,
} from './paid-support';
import { checkScreen, expect, storedRecords, test } from './support/app';

test.use({ timezoneId: NOON_ZONE });

const SENTENCE = 'Where is the station?';
const expectLeft = (page, left) => expect(shown(page, 'free-remaining')).toHaveText(`${left} left`);

async function withUsed(page, count) {
  const store = await openPhone(page);
  await spend(page, count);
  await comeToForeground(page);
  await expectLeft(page, 20 - count);
  return store;
}

test('at the limit the paywall opens once, the input is kept and the count stays', async ({
  page,
}) => {
  await withUsed(page, 20);
  await shown(page, 'translate-input').fill(SENTENCE);
  await expect(shown(page, 'paywall')).toContainText('You get 20 more at midnight');
  await expect(shown(page, 'paywall-buy')).toBeVisible();
  await checkScreen(page, 'paywall-limit');
  await tap(page, 'paywall-close');
  await expect(shown(page, 'translate-input')).toHaveValue(SENTENCE);

  await shown(page, 'translate-input').press('End');
  await shown(page, 'translate-input').pressSequentially(' Is it far?');
  await expect(shown(page, 'limit-notice')).toContainText(/at midnight, in \d+ h \d+ min/);
  await checkScreen(page, 'limit-notice');
  await expect(page.getByTestId('paywall')).toHaveCount(0);
  expect(await backendCount(page)).toBe(20);
});

test('the kept text is translated right after a purchase', async ({ page }) => {
  await withUsed(page, 20);
  await shown(page, 'translate-input').fill(SENTENCE);
  await tap(page, 'paywall-buy');
  await expect(shown(page, 'translate-output')).toContainText(/estación/i);
  await expectPro(page);
});

test('a limit that only the backend knows of opens the paywall too', async ({ page }) => {
  await withUsed(page, 3);
  await spend(page, 17);
  await shown(page, 'translate-input').fill(SENTENCE);
  await tap(page, 'paywall-close');
  await expectLeft(page, 0);
});

test('a slow typist finishes the last free translation', async ({ page }) => {
  await withUsed(page, 19);
  const input = shown(page, 'translate-input');
  await input.pressSequentially('Where is the house');
  await expectLeft(page, 0);
  await input.pressSequentially(' near the station?');
  await expect(shown(page, 'translate-output')).toContainText(/estación/i);
  expect(await storedRecords(page, 'history')).toHaveLength(1);
  expect(await backendCount(page)).toBe(20);
  await expect(page.getByTestId('paywall')).toHaveCount(0);
});

test('a failed translation costs nothing, and its retry costs one', async ({ page }) => {
  await openPhone(page);
  const error = { code: 'translation_failed', message: 'It failed.' };
  await page.route('**/translate', (route) => route.fulfill({ status: 502, json: { error } }));
  await shown(page, 'translate-input').fill(SENTENCE);
  await expect(shown(page, 'problem')).toBeVisible();
  await expectLeft(page, 20);
  await page.unroute('**/translate');
  await tap(page, 'retry');
  await expectLeft(page, 19);
});

test("moving the phone's clock to tomorrow gains nothing", async ({ page }) => {
  await withUsed(page, 20);
  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await shown(page, 'translate-input').fill(SENTENCE);
  await tap(page, 'paywall-close');
  await expectLeft(page, 0);
});

test('deleting all data resets neither the count nor a subscription', async ({ page }) => {
  await withUsed(page, 7);
  await tap(page, 'open-settings');
  await confirm(page, 'delete-all-data');
  await page.goto('/');
  await expectLeft(page, 13);
  await buy(page);
  await tap(page, 'open-settings');
  await confirm(page, 'delete-all-data');
  await page.goto('/');
  await expectPro(page);
});

test("translations made as Pro do not use the day's free ones", async ({ page }) => {
  const store = await withUsed(page, 5);
  await buy(page);
  await translate(page, SENTENCE);
  await store.event('refund');
  await comeToForeground(page);
  await expectLeft(page, 15);
});

test('an interstitial comes after ten translations, once the result is left', async ({ page }) => {
  await openPhone(page);
  for (let number = 1; number <= 10; number++) {
    await translate(page, `I would like a table for ${number} people.`);
    await expectLeft(page, 20 - number);
  }
  await expect(page.getByTestId('ad-interstitial')).toHaveCount(0);
  await tap(page, 'tab-phrasebook');
  await expect(shown(page, 'ad-interstitial')).toBeVisible();
  await checkScreen(page, 'interstitial');
  await tap(page, 'ad-close');
  await tap(page, 'tab-translate');
  await translate(page, SENTENCE);
  await expectLeft(page, 9);
});
