import { becomePro, checkScreen, expect, openApp, test } from './support/app';

test('keyboard setup gives the steps for both phones, and offers Pro to a free user', async ({
  page,
}) => {
  await openApp(page, { route: '/keyboard' });
  await expect(page.getByTestId('keyboard-status')).toHaveText('In the phone app only');
  await expect(page.getByText('2. Allow Full Access')).toBeVisible();
  await expect(page.getByText('1. Turn the keyboard on')).toBeVisible();
  await checkScreen(page, 'keyboard-setup');

  await page.getByRole('button', { name: 'See Pro plans' }).click();
  await expect(page.getByTestId('paywall')).toBeVisible();

  await page.goto('/keyboard');
  await becomePro(page);
  await expect(page.getByTestId('keyboard-status')).toBeVisible();
  await expect(page.getByRole('button', { name: 'See Pro plans' })).toBeHidden();
});
