import { photographMenu, pickPhoto, spanishMenu } from '@/bench/camera-photos';
import { openCamera } from './camera-helpers';
import { expect, storedRecords, test } from './support/app';
import { backendCount, NOON_ZONE, spend } from './paid-support';

test.use({ timezoneId: NOON_ZONE });

const ITEMS = 12;
let menu;
test.beforeAll(async ({ browser }) => {
  menu = await photographMenu(browser, { items: spanishMenu(ITEMS), width: 800, height: 800 });
});

const plates = (page) => page.getByTestId('photo-overlay');
const photoWidth = async (page) => (await page.getByTestId('photo').boundingBox()).width;

/** Picks the menu, and lets the test send its reading line by line. Translation is real. */
async function pickAndHold(page, used = 0) {
  await page.addInitScript(() => {
    const realFetch = fetch;
    window.fetch = async (address, call) => {
      if (!String(address).includes('/recognize')) return realFetch(address, call);
      const { readable, writable } = new TextEncoderStream();
      window.reading = writable.getWriter();
      return new Response(readable.pipeThrough(new TransformStream(), { signal: call.signal }));
    };
  });
  await openCamera(page);
  if (used) await spend(page, used);
  await pickPhoto(page, menu.image);
  await page.waitForFunction(() => window.reading);
  const { width, height, lines } = menu;
  const upTo = (items) => ({ width, height, rotation: 0, lines: lines.slice(0, 2 * items) });
  const send = (value) =>
    page.evaluate((text) => window.reading.write(text), `${JSON.stringify(value)}\n`);
  return {
    part: (items) => send({ part: upTo(items) }),
    end: () => send(upTo(ITEMS)).then(() => page.evaluate(() => window.reading.close())),
  };
}

test("parts neither zoom the photo nor undo the user's zoom", async ({ page }) => {
  const reading = await pickAndHold(page);
  await reading.part(4);
  await expect(plates(page).first()).toBeVisible();
  await page.waitForTimeout(500);
  expect(await photoWidth(page)).toBeCloseTo(390, 0);

  await page.getByTestId('photo-canvas').hover();
  await page.mouse.wheel(0, -400);
  await expect.poll(() => photoWidth(page)).toBeGreaterThan(800);
  await reading.part(8);
  await expect(plates(page).nth(5)).toBeAttached();
  await page.waitForTimeout(500);
  expect(await photoWidth(page)).toBeGreaterThan(800);
});

test("the day's last translation covers every part of its photo", async ({ page }) => {
  const reading = await pickAndHold(page, 19);
  await reading.part(6);
  await expect.poll(() => backendCount(page)).toBe(20);
  await reading.end();
  await expect(page.getByTestId('photo-summary')).toBeVisible();
  await expect(plates(page)).toHaveCount(ITEMS);
  await expect
    .poll(() => storedRecords(page, 'history'))
    .toMatchObject([{ sourceText: expect.stringContaining('15,50') }]);
});

test('cancelling costs nothing before the first plate, and keeps the plates after it', async ({
  page,
}) => {
  const reading = await pickAndHold(page);
  await reading.part(1);
  await page.getByTestId('photo-cancel').click();
  await expect(page.getByTestId('camera-unavailable')).toBeVisible();
  expect(await backendCount(page)).toBe(0);

  await (await pickAndHold(page)).part(6);
  await expect(plates(page).first()).toBeVisible();
  await page.getByTestId('photo-cancel').click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(plates(page).first()).toBeVisible();
  await expect.poll(() => backendCount(page)).toBe(1);
});
