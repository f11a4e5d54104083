import sharp from 'sharp';
import { photographMenu, pickPhoto } from '@/bench/camera-photos';
import {
  chooseLanguage,
  drawnPlates,
  MENU,
  openCamera,
  readExactly,
  translatePhoto,
} from './camera-helpers';
import { callAsUser, checkScreen, expect, storedRecords, test } from './support/app';

let menu;
test.beforeAll(async ({ browser }) => {
  menu = await photographMenu(browser, { items: MENU, width: 800, height: 600 });
});

const plates = (page) => page.getByTestId('photo-overlay');
const countOf = async (page) => (await callAsUser(page, '/entitlement')).usage.count;

test('a picked menu is translated in place, listed with its prices, and saved once', async ({
  page,
}) => {
  await openCamera(page);
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await checkScreen(page, 'camera-denied');
  await translatePhoto(page, menu.image);
  await expect(plates(page)).toHaveText([/soup/i, /chicken/i, /cheese/i]);
  await expect(page.getByTestId('photo-summary')).toHaveText('From Spanish');
  await expect
    .poll(() => storedRecords(page, 'history'))
    .toMatchObject([{ mode: 'photo', sourceLang: 'es', targetLang: 'en' }]);
  await checkScreen(page, 'camera-result');

  await page.getByTestId('show-all-text').click();
  await expect(page.getByTestId('text-row')).toHaveText(
    MENU.map(([dish, price]) => new RegExp(`${dish}${price}$`)),
  );
  await checkScreen(page, 'camera-all-text');
  expect(await countOf(page)).toBe(1);
});

test('a block can be opened, corrected and bookmarked, and the languages changed, for one count', async ({
  page,
}) => {
  await readExactly(page, menu);
  await openCamera(page);
  await translatePhoto(page, menu.image);

  await page.getByTestId('show-original').click();
  await expect(plates(page)).toHaveCount(0);
  await page.getByTestId('show-original').click();

  await plates(page).first().click();
  await expect(page.getByTestId('block-original')).toHaveText(/Sopa de ajo\s+6,50/);
  await checkScreen(page, 'camera-block');
  await page.getByTestId('correct-block').click();
  await page.getByTestId('correction').fill('Sopa de pescado');
  await page.getByTestId('correction-done').click();
  await expect(page.getByTestId('block-translation')).toHaveText(/fish/i);
  await page.getByTestId('bookmark').click();
  await expect
    .poll(() => storedRecords(page, 'bookmark'))
    .toMatchObject([{ sourceText: 'Sopa de pescado' }]);
  await page.getByTestId('sheet-close').click();

  await chooseLanguage(page, 'target', 'French');
  await expect(plates(page).first()).toHaveText(/poisson/i);
  await expect.poll(() => storedRecords(page, 'history')).toMatchObject([{ targetLang: 'fr' }]);
  expect(await countOf(page)).toBe(1);
});

test('cropping and rotating read the photo again, for one count', async ({ page }) => {
  await openCamera(page);
  await translatePhoto(page, menu.image);
  await page.getByTestId('photo-crop').click();
  await page.getByTestId('crop-topLeft').hover();
  const photo = await page.getByTestId('photo').boundingBox();
  await page.mouse.down();
  await page.mouse.move(photo.x + 0.1 * photo.width, photo.y + 0.45 * photo.height, { steps: 10 });
  await page.mouse.up();
  await checkScreen(page, 'camera-crop');
  await page.getByTestId('crop-done').click();
  await expect(plates(page)).toHaveText([/chicken/i, /cheese/i]);

  await page.getByTestId('photo-rotate').click();
  await expect
    .poll(async () => (await drawnPlates(page, 800)).map(({ angle }) => Math.round(angle)), {
      timeout: 90_000,
    })
    .toEqual([2, 2]);
  await expect(page.getByTestId('photo-summary')).toBeVisible();
  expect(await countOf(page)).toBe(1);
});

test('a word is translated in the language of the whole photo', async ({ page, browser }) => {
  const items = [
    ['Pane e formaggi della casa', '8,00'],
    ['Burro', '2,00'],
    ['Zuppa di pesce con patate', '9,00'],
  ];
  const italian = await photographMenu(browser, { items });
  await readExactly(page, italian);
  await openCamera(page);
  await translatePhoto(page, italian.image);
  await expect(plates(page).nth(1)).toHaveText(/butter/i);
});

test('at the limit the camera warns, keeps the photo, and translates it after a purchase', async ({
  page,
}) => {
  await readExactly(page, menu);
  await openCamera(page);
  for (let used = 0; used < 20; used++) {
    await callAsUser(page, '/translate', {
      source: 'es',
      target: 'en',
      text: `Tengo ${used} libros`,
    });
  }
  await page.reload();
  await expect(page.getByTestId('limit-notice')).toBeVisible();
  await pickPhoto(page, menu.image);
  await page.getByTestId('paywall-buy').click();
  await expect(plates(page)).toHaveCount(3);
  await expect(plates(page).first()).toBeVisible();
});

test('bad files are refused by their cause, and a blank photo says so, all at no cost', async ({
  page,
}) => {
  const jpeg = await sharp(menu.image).jpeg().toBuffer();
  const bomb = Buffer.from(menu.image);
  bomb.writeUInt32BE(60_000, 16);
  bomb.writeUInt32BE(60_000, 20);
  await openCamera(page);
  for (const [file, cause] of [
    [Buffer.alloc(0), 'empty'],
    [Buffer.from('Sopa de ajo'), 'not a picture'],
    [jpeg.subarray(0, jpeg.length / 2), 'cut short'],
    [bomb, 'megapixels'],
    [Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), 'format'],
  ]) {
    await pickPhoto(page, file);
    await expect(page.getByTestId('bad-file')).toContainText(cause);
  }
  await checkScreen(page, 'camera-bad-file');
  const blank = sharp({ create: { width: 640, height: 480, channels: 3, background: '#789' } });
  await pickPhoto(page, await blank.jpeg().toBuffer());
  await expect(page.getByTestId('no-text')).toContainText(
    'No text found – try closer or better light',
    { timeout: 90_000 },
  );
  await checkScreen(page, 'camera-no-text');
  expect([await countOf(page), await storedRecords(page, 'history')]).toEqual([0, []]);
});

test('a dropped picture shows its progress, and can be cancelled', async ({ page }) => {
  await page.route('**/recognize*', () => {});
  await openCamera(page);
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], 'menu.png'));
      return transfer;
    },
    [...menu.image],
  );
  await page.getByTestId('camera').dispatchEvent('drop', { dataTransfer });
  await expect(page.getByTestId('photo-progress')).toContainText('Reading the text');
  await page.getByTestId('photo-cancel').click();
  await expect(page.getByTestId('camera-gallery')).toBeVisible();
  expect(await countOf(page)).toBe(0);
});

test('Arabic plates run right to left, in place, and a missing block is marked', async ({
  page,
}) => {
  await readExactly(page, menu);
  await page.route('**/translate/blocks', (route) => {
    const [soup, chicken] = route.request().postDataJSON().blocks;
    const blocks = [
      { id: soup.id, text: 'حساء الثوم' },
      { id: chicken.id, text: 'دجاج مع البطاطس '.repeat(80) },
    ];
    const usage = { count: 1, limit: 20, resetsAt: new Date(Date.now() + 3_600_000).toISOString() };
    return route.fulfill({
      json: { blocks, detectedLang: 'es', confidence: 1, engine: 'ai', usage },
    });
  });
  await openCamera(page, { nativeLang: 'ar' });
  await translatePhoto(page, menu.image);
  await expect(page.getByText('حساء الثوم')).toHaveCSS('direction', 'rtl');
  const [soup] = await drawnPlates(page, menu.width);
  expect(soup.x).toBeLessThan(menu.width / 2);
  await expect(page.getByTestId('untranslated-block')).toHaveCount(1);
  await expect(page.getByText('1 block was not translated')).toBeVisible();
  await checkScreen(page, 'camera-failed-block');

  await plates(page)
    .filter({ has: page.getByTestId('cut-mark') })
    .press('Enter');
  await expect(page.getByTestId('block-translation')).toHaveText('دجاج مع البطاطس '.repeat(80));
});
