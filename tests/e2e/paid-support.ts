import { randomUUID } from 'node:crypto';
import { callAsUser, expect, openApp } from './support/app';

export const DAY_MS = 86_400_000;
export const PASSWORD = 'correct horse battery';

/** A zone in which it is about noon, so that no test meets a real midnight. */
const hoursWest = new Date().getUTCHours() - 12;
export const NOON_ZONE = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;

export const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });
export const tap = (page, testId) => shown(page, testId).click();
export const newEmail = () => `${randomUUID()}@example.com`;

/** Opens the app on a phone whose store account the test can reach from outside the app. */
export async function openPhone(page, { route = '/', storeAccount = randomUUID() } = {}) {
  const cookie = { name: 'sandbox-customer', value: storeAccount, url: process.env.E2E_URL };
  await page.context().addCookies([cookie]);
  await openApp(page, { route });
  await page.waitForFunction(() => localStorage.entitlement);
  return {
    storeAccount,
    view: () => callAsUser(page, `/sandbox/store?storeAccount=${storeAccount}`),
    event: (event, more = {}) =>
      callAsUser(page, '/sandbox/events', { storeAccount, event, ...more }),
  };
}

export async function secondPhone(browser, options) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await openPhone(page, options);
  return page;
}

export const comeToForeground = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Uses up translations behind the app's back, as its keyboard or another phone would. */
export async function spend(page, count) {
  const day = await page.evaluate(() => new Date().toLocaleDateString('sv'));
  const operationIds = Array.from({ length: count }, () => randomUUID());
  await callAsUser(page, '/usage', { day, operationIds });
}

export const backendCount = async (page) => (await callAsUser(page, '/entitlement')).usage.count;

export async function translate(page, text) {
  await shown(page, 'translate-input').fill('');
  await shown(page, 'translate-input').fill(text);
  await expect(shown(page, 'translate-output')).toBeVisible();
}

export async function buy(page, plan = 'annual') {
  await page.goto('/paywall');
  await tap(page, `plan-${plan}`);
  await tap(page, 'paywall-buy');
  await expectPro(page);
}

export const expectPro = (page) => expect(shown(page, 'pro-badge')).toBeVisible();
export const expectFree = (page) => expect(shown(page, 'free-remaining')).toBeVisible();

export async function fillSignIn(page, email, { creating = false, password = PASSWORD } = {}) {
  if (creating) await tap(page, 'signin-switch');
  await shown(page, 'signin-email').fill(email);
  await shown(page, 'signin-password').fill(password);
  await tap(page, 'signin-submit');
}

/** Ends on Settings. */
export async function signIn(page, email, options = {}) {
  await page.goto('/settings');
  await tap(page, 'open-sign-in');
  await fillSignIn(page, email, options);
  await expect(shown(page, 'account-row')).toContainText(email);
}

export async function confirm(page, testId) {
  await tap(page, testId);
  await tap(page, 'confirm');
}

/** From the next load on, notes every test id that is ever in the page, if only for a frame. */
export async function watchEveryFrame(page) {
  await page.addInitScript(() => {
    window.everSeen = new Set();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('[data-testid]')) {
        window.everSeen.add(element.dataset.testid);
      }
    }).observe(document, { childList: true, subtree: true });
  });
  return () => page.evaluate(() => [...window.everSeen]);
}

/** Holds calls to `pattern` before or after the backend acts, and resolves when one is held. */
export async function hold(page, pattern, { afterBackend = false } = {}) {
  let held;
  const reached = new Promise((resolve) => (held = resolve));
  await page.route(pattern, async (route) => {
    if (afterBackend) await route.fetch();
    held(route);
  });
  return { reached };
}
