import {
  buy,
  comeToForeground,
  confirm,
  DAY_MS,
  expectFree,
  expectPro,
  openPhone,
  shown,
  tap,
  watchEveryFrame,
} from './paid-support';
import { checkScreen, expect, test } from './support/app';

const cutOffBackend = (page) =>
  page.route(
    () => true,
    (route) => (route.request().resourceType() === 'fetch' ? route.abort() : route.fallback()),
  );

async function inPanel(page, ...events) {
  await tap(page, 'open-sandbox');
  for (const event of events) {
    await Promise.all([page.waitForResponse('**/sandbox/events'), tap(page, `sandbox-${event}`)]);
  }
  await tap(page, 'back');
}

test('a subscription goes from trial to renewal, and cancelling keeps it to the end', async ({
  page,
}) => {
  await openPhone(page);
  await buy(page, 'weekly');
  await tap(page, 'open-settings');
  const plan = shown(page, 'plan-row');
  await expect(plan).toContainText(/Pro, weekly.*Your trial ends on/);
  await inPanel(page, 'end_period');
  await expect(plan).toContainText('Renews on');
  await inPanel(page, 'cancel');
  await expect(plan).toContainText('Cancelled. You keep Pro until');
  await inPanel(page, 'end_period');
  await expect(plan).toContainText('Free plan');
  await expect(shown(page, 'status-notice')).toContainText('Pro ended on');
  await checkScreen(page, 'settings-lapsed');
});

test('a grace period keeps Pro with a notice, and its end says why Pro ended', async ({ page }) => {
  const store = await openPhone(page);
  await buy(page, 'weekly');
  await store.event('break_payment');
  await store.event('advance', { days: 4 });
  await page.reload();
  await expect(shown(page, 'toast')).toContainText('Your Pro payment failed');
  await expectPro(page);
  await tap(page, 'toast-action');
  await expect(shown(page, 'status-notice')).toContainText('Update your payment method by');
  await checkScreen(page, 'subscription-grace');

  await store.event('end_period');
  await comeToForeground(page);
  await expect(shown(page, 'status-notice')).toContainText('because the payment failed');
  await expect(shown(page, 'plan-row')).toContainText('Free plan');

  await page.getByRole('button', { name: 'Update payment method' }).click();
  await expect(shown(page, 'sandbox-summary')).toContainText('Lapsed, unpaid');
  await checkScreen(page, 'sandbox');
  await tap(page, 'sandbox-fix_payment');
  await tap(page, 'back');
  await expect(shown(page, 'plan-row')).toContainText('Pro, weekly');
});

test('a refund ends Pro at the next check, and the tutor is gated again', async ({ page }) => {
  const store = await openPhone(page);
  await buy(page);
  await tap(page, 'tab-tutor');
  await expect(page.getByText('Beginner')).toBeVisible();
  await store.event('refund');
  await comeToForeground(page);
  await expect(shown(page, 'toast')).toContainText('refunded');
  await expect(shown(page, 'pro-locked')).toBeVisible();
});

test('changing from weekly to annual leaves one subscription', async ({ page }) => {
  const store = await openPhone(page);
  await buy(page, 'weekly');
  await page.goto('/subscription');
  await expect(shown(page, 'change-plan')).toContainText('$39.99 a year');
  await checkScreen(page, 'subscription');
  await tap(page, 'change-plan');
  await expect(page.getByText('starting today. This ends your free trial.')).toBeVisible();
  await tap(page, 'confirm');
  await expect(shown(page, 'plan-row')).toContainText('Pro, annual');
  await store.event('advance', { days: 30 });
  expect((await store.view()).charges).toEqual([{ plan: 'annual', price: 39.99 }]);
});

test('a change to weekly waits for the renewal, is shown, and can be called off', async ({
  page,
}) => {
  const store = await openPhone(page);
  await buy(page, 'annual');
  await page.goto('/subscription');
  await confirm(page, 'change-plan');
  await expect(shown(page, 'plan-row')).toContainText('Changes to the weekly plan on');
  await checkScreen(page, 'subscription-changing');
  await tap(page, 'keep-plan');
  await expect(shown(page, 'change-plan')).toBeVisible();
  await store.event('end_period');
  expect((await store.view()).charges).toEqual([{ plan: 'annual', price: 39.99 }]);
});

test('offline, Pro lasts until it expires, and turning the clock back gains nothing', async ({
  page,
}) => {
  await openPhone(page);
  await buy(page, 'weekly');
  await cutOffBackend(page);
  for (const [days, expectation] of [
    [2, expectPro],
    [4, expectFree],
    [-30, expectFree],
  ]) {
    await page.clock.setSystemTime(Date.now() + days * DAY_MS);
    await page.reload();
    await expectation(page);
  }
});

test('a purchase made with the clock ten days ahead is Pro', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 10 * DAY_MS);
  await openPhone(page);
  await buy(page, 'weekly');
  await cutOffBackend(page);
  await page.reload();
  await expectPro(page);
});

test('a subscriber sees no ad or paywall, not even while a renewal is checked', async ({
  page,
}) => {
  await openPhone(page);
  await expect(shown(page, 'ad-banner')).toBeVisible();
  await tap(page, 'tab-phrasebook');
  await expect(shown(page, 'ad-banner')).toBeVisible();
  await buy(page, 'weekly');

  const everSeen = await watchEveryFrame(page);
  for (const days of [0, 4]) {
    await page.clock.setSystemTime(Date.now() + days * DAY_MS);
    await Promise.all([page.waitForResponse('**/entitlement'), page.goto('/')]);
    await expectPro(page);
    await tap(page, 'tab-phrasebook');
    await tap(page, 'tab-tutor');
    await expect(page.getByText('Beginner')).toBeVisible();
    const unwanted = ['ad-banner', 'paywall', 'free-remaining', 'pro-locked'];
    expect((await everSeen()).filter((id) => unwanted.includes(id))).toEqual([]);
  }
});

test('a phone that the backend no longer knows keeps its purchase', async ({ page }) => {
  await openPhone(page);
  await buy(page);
  await page.evaluate(() => {
    const value = { userId: 'gone', sessionToken: 'forgotten' };
    localStorage.identity = JSON.stringify({ version: 1, value });
  });
  const everSeen = await watchEveryFrame(page);
  const [restored] = await Promise.all([page.waitForResponse('**/purchases'), page.reload()]);
  expect((await restored.json()).isPro).toBe(true);
  await expectPro(page);
  expect(await everSeen()).not.toContain('ad-banner');
});

test('editing the cached entitlement gives no Pro', async ({ page }) => {
  await openPhone(page);
  await page.goto('/health');
  await page.evaluate(() => {
    const stored = JSON.parse(localStorage.entitlement);
    Object.assign(stored.value.entitlement, { isPro: true, expiresAt: '2999-01-01T00:00:00Z' });
    localStorage.entitlement = JSON.stringify(stored);
  });
  await page.goto('/');
  await expectFree(page);
});
