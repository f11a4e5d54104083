import {
  backendCount,
  buy,
  comeToForeground,
  confirm,
  expectPro,
  fillSignIn,
  newEmail,
  NOON_ZONE,
  openPhone,
  secondPhone,
  shown,
  signIn,
  spend,
  tap,
} from './paid-support';
import { callAsUser, checkScreen, expect, test } from './support/app';

test.use({ timezoneId: NOON_ZONE });

const storedUserId = (page) => page.evaluate(() => JSON.parse(localStorage.settings).value.userId);
const isPro = async (page) => (await callAsUser(page, '/entitlement')).isPro;

async function subscriberWithAccount(page) {
  const email = newEmail();
  await openPhone(page);
  await buy(page);
  await signIn(page, email, { creating: true });
  return email;
}

test('an account takes Pro to another phone, and signing out there leaves it', async ({
  page,
  browser,
}) => {
  const email = await subscriberWithAccount(page);
  expect(await storedUserId(page)).toBe((await callAsUser(page, '/auth/me')).userId);
  await checkScreen(page, 'settings-pro');

  const other = await secondPhone(browser);
  await signIn(other, email);
  await expect(shown(other, 'plan-row')).toContainText('Pro, annual');
  await tap(other, 'plan-row');
  await confirm(other, 'change-plan');
  await expect(shown(other, 'purchase-notice')).toContainText('Another store account pays');
  await tap(other, 'back');
  await confirm(other, 'sign-out');
  await expect(shown(other, 'plan-row')).toContainText('Free plan');
  await other.context().close();
});

test('signing out keeps the count, and the Pro that this phone bought', async ({ page }) => {
  await openPhone(page);
  await spend(page, 6);
  await buy(page);
  await signIn(page, newEmail(), { creating: true });
  await confirm(page, 'sign-out');
  await expect(shown(page, 'toast')).toHaveText('Signed out');
  expect(await storedUserId(page)).toBeNull();
  expect(await isPro(page)).toBe(true);
  expect(await backendCount(page)).toBe(6);
});

test("signing in adds this phone's count to the account's", async ({ page, browser }) => {
  const email = newEmail();
  await openPhone(page);
  await spend(page, 4);
  await signIn(page, email, { creating: true });
  const other = await secondPhone(browser);
  await spend(other, 3);
  await signIn(other, email);
  await expect(shown(other, 'plan-row')).toContainText('7 of 20');
  await other.context().close();
});

test('a restore needs no account, and asks before it takes from another', async ({
  page,
  browser,
}) => {
  const { storeAccount } = await openPhone(page);
  await buy(page);
  await signIn(page, newEmail(), { creating: true });

  const other = await secondPhone(browser, { storeAccount, route: '/paywall' });
  await tap(other, 'paywall-restore');
  await expectPro(other);
  expect(await isPro(page)).toBe(true);

  await signIn(other, newEmail(), { creating: true });
  await tap(other, 'upgrade');
  await tap(other, 'paywall-restore');
  await expect(shown(other, 'purchase-notice')).toContainText('belongs to another account');
  await other.getByRole('button', { name: 'Move it to this account' }).click();
  expect([await isPro(page), await isPro(other)]).toEqual([true, false]);
  await tap(other, 'confirm');
  await expect(shown(other, 'plan-row')).toContainText('Pro, annual');
  await other.context().close();

  await comeToForeground(page);
  await expect(shown(page, 'plan-row')).toContainText('Free plan');
  await expect(shown(page, 'purchase-notice')).toContainText('belongs to another account');
});

test('a refused sign-in shows why, and the user keeps their identity', async ({ page }) => {
  await openPhone(page, { route: '/sign-in' });
  const identity = await page.evaluate(() => localStorage.identity);
  await fillSignIn(page, 'not an address', { password: '' });
  await expect(page.getByText('Enter an email address such as')).toBeVisible();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await checkScreen(page, 'sign-in');

  await fillSignIn(page, newEmail());
  await expect(page.getByRole('alert')).toContainText(/email|password/i);
  await expect(page.getByText('Enter your password')).toHaveCount(0);
  await expect(shown(page, 'signin-submit')).toBeEnabled();
  expect(await page.evaluate(() => localStorage.identity)).toBe(identity);
});

test('a sign-in with no answer leaves the user anonymous, with Retry', async ({ page }) => {
  const email = newEmail();
  await openPhone(page, { route: '/settings' });
  await page.route('**/auth/signup', () => undefined);
  await tap(page, 'open-sign-in');
  await fillSignIn(page, ` ${email.toUpperCase()} `, { creating: true });
  await expect(shown(page, 'toast')).toContainText('took too long');
  expect(await storedUserId(page)).toBeNull();
  await page.route('**/auth/signup', (route) => route.continue());
  await tap(page, 'toast-action');
  await expect(shown(page, 'account-row')).toContainText(email);
});

test('deleting an account warns of its billing, and signs its other phones out', async ({
  page,
  browser,
}) => {
  const email = await subscriberWithAccount(page);
  const other = await secondPhone(browser);
  await signIn(other, email);

  await tap(page, 'delete-account');
  await expect(page.getByText('This does not cancel your subscription')).toBeVisible();
  await tap(page, 'confirm');
  await expect(shown(page, 'toast')).toHaveText('Your account is deleted');
  expect(await isPro(page)).toBe(true);

  await comeToForeground(other);
  await expect(shown(other, 'open-sign-in')).toBeVisible();
  await expect(shown(other, 'plan-row')).toContainText('Free plan');
  await other.context().close();
});
