import { checkScreen, expect, openApp, storedRecords, test } from './support/app';

const INTO_FRENCH = { sourceLang: 'en', targetLang: 'fr' };
const SLOW = { timeout: 90_000 };

const rowOf = (page, lang) => page.getByTestId(`pack-${lang}`);
const press = (page, name) => page.getByRole('button', { name }).click();

async function downloadFrench(page) {
  await press(page, 'Download French');
  await expect(rowOf(page, 'fr')).toContainText('Ready', SLOW);
}

test.describe('with the app kept by the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('reopens with no network, and translates on a pack', async ({ page, context }) => {
    await openApp(page, { route: '/packs', settings: { targetLang: 'fr' } });
    await expect(rowOf(page, 'fr')).toContainText(/\d+ MB · Basic quality\s+Only from English/);
    await downloadFrench(page);
    await expect(rowOf(page, 'en')).toContainText('Ready');
    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await context.setOffline(true);
    await page.goto('/');
    await page.getByTestId('translate-input').fill('The door is open. It costs 12,50 €.');
    await expect(page.getByTestId('translate-output')).toContainText(/porte.*12,50 €/, SLOW);
    await expect
      .poll(() => storedRecords(page, 'history'))
      .toMatchObject([{ engine: 'offline', detectedLang: 'en', targetLang: 'fr', basic: true }]);

    await page.getByTestId('swap-languages').click();
    await expect(page.getByTestId('problem')).toContainText('French pack works only the other way');
  });
});

test('offline without the pack, the download is offered', async ({ page, context }) => {
  await openApp(page, { settings: { targetLang: 'de' } });
  await page.waitForFunction(() => JSON.parse(localStorage.packs ?? '{}').value?.offered);
  await context.setOffline(true);
  await page.getByTestId('translate-input').fill('Where is the station?');
  await press(page, 'Download German for offline use');
  await expect(rowOf(page, 'de')).toBeVisible();
});

test('a pack takes over when the server stays silent', async ({ page }) => {
  await openApp(page, { route: '/packs', settings: INTO_FRENCH });
  await downloadFrench(page);
  await page.route('**/translate', () => undefined);
  await page.goto('/');
  await page.getByTestId('translate-input').fill('The door is open.');
  await expect(page.getByTestId('translate-output')).toContainText('porte', SLOW);
});

test('a download that is killed or meets a sign-in page fails, and resumes on Retry', async ({
  page,
}) => {
  const starts = [];
  let beyondTenMegabytes = () => undefined;
  await page.route('**/packs/fr', (route) => {
    const start = Number(/\d+/.exec(route.request().headers().range));
    starts.push(start);
    return start > 10e6 ? beyondTenMegabytes(route) : route.continue();
  });
  await openApp(page, { route: '/packs' });
  await press(page, 'Download French');
  await expect(rowOf(page, 'fr')).toContainText(/Downloading, 1\d%/, SLOW);
  await expect.poll(() => Math.max(...starts)).toBeGreaterThan(10e6);
  await page.reload();
  await expect(rowOf(page, 'fr')).toContainText('Download failed');

  starts.length = 0;
  beyondTenMegabytes = (route) =>
    route.fulfill({ contentType: 'text/html', body: 'Sign in to Wi-Fi' });
  await press(page, 'Retry French');
  await expect(rowOf(page, 'fr')).toContainText('Download failed. Check your connection');
  await checkScreen(page, 'packs');

  beyondTenMegabytes = (route) => route.continue();
  await press(page, 'Retry French');
  await expect(rowOf(page, 'fr')).toContainText('Ready', SLOW);
  expect(Math.min(...starts)).toBeGreaterThan(10e6);

  await press(page, 'Delete French');
  await page.getByTestId('confirm').click();
  await expect(page.getByRole('button', { name: 'Download French' })).toBeVisible();
});
