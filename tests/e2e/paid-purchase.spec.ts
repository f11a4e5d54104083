import {
  buy,
  comeToForeground,
  expectFree,
  expectPro,
  hold,
  openPhone,
  shown,
  tap,
} from './paid-support';
import { callAsUser, checkScreen, expect, openApp, test } from './support/app';

const notice = (page) => shown(page, 'purchase-notice');

async function withFeatures(page, features) {
  await page.route('**/features', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), ...features } }),
  );
}

/** A customer whose trial is used up, so that each purchase shows as a payment. */
async function payingCustomer(page) {
  const store = await openPhone(page);
  await callAsUser(page, '/sandbox/purchase', { storeAccount: store.storeAccount, plan: 'weekly' });
  await store.event('cancel');
  await store.event('end_period');
  await page.goto('/paywall');
  return store;
}

test('the tutor is behind the paywall, and opens after a purchase', async ({ page }) => {
  await openPhone(page);
  await tap(page, 'tab-tutor');
  await expect(shown(page, 'paywall')).toBeVisible();
  await tap(page, 'paywall-close');
  await expect(shown(page, 'pro-locked')).toBeVisible();
  await checkScreen(page, 'tutor-locked');

  await page.getByRole('button', { name: 'Settings' }).click();
  await tap(page, 'back');
  await tap(page, 'tab-translate');
  await tap(page, 'tab-tutor');
  await tap(page, 'paywall-buy');
  await expect(page.getByText('Beginner')).toBeVisible();
  await expect(page.getByTestId('paywall')).toHaveCount(0);
});

test('the paywall states the prices, the trial, its end and the terms', async ({ page }) => {
  await openPhone(page, { route: '/paywall?reason=onboarding' });
  await expect(shown(page, 'plan-annual')).toContainText('$39.99 a year');
  await expect(shown(page, 'plan-annual')).toContainText('Save 84%');
  await expect(shown(page, 'paywall-buy')).toHaveText('Start 7-day free trial');
  await expect(page.getByText('The subscription renews by itself')).toBeVisible();
  await checkScreen(page, 'paywall');

  await tap(page, 'plan-weekly');
  await expect(shown(page, 'paywall-due')).toHaveText(
    /^Free until \w+ \d+, \d{4}, then \$4\.99 a week\.$/,
  );
  for (const [name, text] of [
    ['Terms', 'Cancelling and refunds'],
    ['Privacy', 'What the server keeps'],
  ]) {
    await page.getByRole('button', { name }).click();
    await expect(page.getByText(text)).toBeVisible();
    await checkScreen(page, name.toLowerCase());
    await tap(page, 'back');
  }
  await expect(shown(page, 'plan-weekly')).toBeChecked();
});

test('both plans are in sight on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { route: '/paywall' });
  for (const plan of ['annual', 'weekly']) {
    await expect(page.getByTestId(`plan-${plan}`)).toBeInViewport({ ratio: 1 });
  }
});

test('plans that do not load give Retry and no prices, and the paywall closes', async ({
  page,
}) => {
  await page.route('**/sandbox/store*', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'busy', message: 'Busy' } } }),
  );
  await openPhone(page, { route: '/paywall?reason=keyboard' });
  await expect(shown(page, 'plans-retry')).toBeVisible();
  await expect(shown(page, 'paywall')).not.toContainText('$');
  await expect(shown(page, 'paywall-buy')).toHaveCount(0);
  await checkScreen(page, 'paywall-no-plans');

  await page.unroute('**/sandbox/store*');
  await tap(page, 'plans-retry');
  await expect(shown(page, 'plan-annual')).toBeVisible();
  await tap(page, 'paywall-close');
  await expect(shown(page, 'translate-input')).toBeVisible();
});

test('the paywall promises only the tutor that the backend has', async ({ page }) => {
  await withFeatures(page, { tutorConverses: false, tutorLanguages: ['en', 'es'] });
  await openApp(page, { route: '/paywall?reason=tutor' });
  await expect(shown(page, 'paywall')).toContainText('corrects your writing in 2 languages');
  await expect(shown(page, 'paywall')).not.toContainText('conversations');

  await withFeatures(page, { tutorConverses: false, tutorLanguages: [] });
  await page.reload();
  await expect(shown(page, 'paywall')).toContainText('The tutor is not available');
  await expect(shown(page, 'paywall')).not.toContainText('corrects');
});

test('without the sandbox, a browser sells nothing and has no panel', async ({ page }) => {
  await withFeatures(page, { sandbox: false });
  await openApp(page, { route: '/paywall' });
  await expect(shown(page, 'plans-unavailable')).toContainText('not available on this device');
  await expect(shown(page, 'paywall-buy')).toHaveCount(0);
  await checkScreen(page, 'paywall-unavailable');
  await page.goto('/sandbox');
  await expect(shown(page, 'translate-input')).toBeVisible();
});

test('cancelled, failed and empty attempts say so and leave the paywall usable', async ({
  page,
}) => {
  const store = await openPhone(page, { route: '/paywall' });
  for (const [outcome, text] of [
    ['cancelled', 'Purchase cancelled'],
    ['failed', 'did not go through'],
  ]) {
    await store.event('next_purchase', { outcome });
    await tap(page, 'paywall-buy');
    await expect(notice(page)).toContainText(text);
  }
  await checkScreen(page, 'paywall-failed');
  await tap(page, 'paywall-restore');
  await expect(notice(page)).toContainText('No subscription to restore');
  await tap(page, 'paywall-buy');
  await expectPro(page);
});

for (const answer of ['approve', 'decline']) {
  test(`a pending purchase waits, and someone can ${answer} it while the app is closed`, async ({
    page,
  }) => {
    const store = await openPhone(page, { route: '/paywall' });
    await store.event('next_purchase', { outcome: 'pending' });
    await tap(page, 'plan-weekly');
    await tap(page, 'paywall-buy');
    await expect(notice(page)).toContainText('Waiting for approval');
    await page.reload();
    await expect(notice(page)).toContainText('Waiting for approval');
    expect((await callAsUser(page, '/entitlement')).isPro).toBe(false);

    await page.goto('/health');
    await store.event(answer);
    await page.goto(answer === 'approve' ? '/' : '/paywall');
    if (answer === 'decline') {
      await expect(shown(page, 'paywall-buy')).toBeEnabled();
      await expect(notice(page)).toHaveCount(0);
      await tap(page, 'paywall-buy');
    }
    await expectPro(page);
  });
}

for (const [moment, pattern, afterBackend] of [
  ['once the store has charged', '**/sandbox/purchase', true],
  ['before the backend is told', '**/purchases', false],
  ['before the backend answers', '**/purchases', true],
]) {
  test(`an app killed ${moment} comes back as Pro, paid once`, async ({ page }) => {
    const store = await openPhone(page, { route: '/paywall' });
    const { reached } = await hold(page, pattern, { afterBackend });
    await tap(page, 'paywall-buy');
    await reached;
    await page.goto('/health');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto('/');
    await expectPro(page);
    await page.waitForFunction(() => JSON.parse(localStorage.purchase).value.step === null);
    expect(await store.view()).toMatchObject({ subscription: { status: 'trial' }, charges: [] });
  });
}

test('an app killed before the store has charged comes back free, and can buy', async ({
  page,
}) => {
  const store = await payingCustomer(page);
  const { reached } = await hold(page, '**/sandbox/purchase');
  await tap(page, 'paywall-buy');
  await (await reached).abort();
  await page.goto('/health');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto('/');
  await expectFree(page);
  await buy(page);
  expect((await store.view()).charges).toHaveLength(1);
});

test('a paid purchase that cannot be verified is finishing, and retries by itself', async ({
  page,
}) => {
  const store = await openPhone(page, { route: '/paywall' });
  await page.route('**/purchases', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'busy', message: 'Busy' } } }),
  );
  await tap(page, 'paywall-buy');
  await expect(notice(page)).toContainText('Finishing your purchase');
  await expect(shown(page, 'paywall-buy')).toBeDisabled();
  await page.unroute('**/purchases');
  await expectPro(page);
  expect((await store.view()).charges).toEqual([]);
});

test('two quick taps pay once', async ({ page }) => {
  const store = await payingCustomer(page);
  await shown(page, 'paywall-buy').evaluate((button) => [button.click(), button.click()]);
  await expectPro(page);
  expect((await store.view()).charges).toEqual([{ plan: 'annual', price: 39.99 }]);
});

test('subscribing after a wipe restores what is already owned, with no charge', async ({
  page,
}) => {
  const store = await payingCustomer(page);
  await buy(page);
  await page.goto('/health');
  await page.evaluate(() => localStorage.clear());
  await page.goto('/paywall');
  await tap(page, 'plan-weekly');
  await tap(page, 'paywall-buy');
  await expect(shown(page, 'toast')).toContainText('nothing was charged');
  await expectPro(page);
  expect(await store.view()).toMatchObject({ charges: [{ plan: 'annual' }], nextPlan: null });
});

test('after a used trial nothing is called free, and the price due is shown', async ({ page }) => {
  const store = await openPhone(page);
  await buy(page, 'weekly');
  await store.event('cancel');
  await store.event('end_period');
  await comeToForeground(page);
  await tap(page, 'free-remaining');
  await expect(shown(page, 'paywall-due')).toHaveText('$39.99 is due today, then $39.99 a year.');
  await expect(shown(page, 'status-notice')).toContainText('Pro ended on');
  await expect(shown(page, 'paywall')).not.toContainText(/free|trial/i);
});

test('someone who is Pro is sold no second plan', async ({ page }) => {
  await openPhone(page);
  await buy(page);
  await page.goto('/paywall?reason=keyboard');
  await expect(shown(page, 'paywall')).toContainText('You have Pro');
  await expect(shown(page, 'paywall-buy')).toHaveCount(0);
});
