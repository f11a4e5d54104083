import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { photographMenu, spanishMenu } from '@/bench/camera-photos';
import { boxFromCorners } from '@/modules/camera/logic/geometry';
import { collisions, intersectionOverUnion } from '@/modules/camera/tests/support/scenes';
import { browserLaunchOptions } from '@/scripts/browser';
import { drawnPlates, MENU, openCamera, readExactly, translatePhoto } from './camera-helpers';
import { checkScreen, expect, openApp, test } from './support/app';

const isDish = ({ text }) => /\p{L}/u.test(text);

/** How well the best plate on screen matches each dish's true box. */
async function matches(page, { lines, width }) {
  const drawn = await drawnPlates(page, width);
  // Layout rounds to fractions of a screen pixel, so neighbours may touch by that much.
  const plates = drawn.map((box) => ({
    source: box.label,
    box: { ...box, width: box.width - 2, height: box.height - 2 },
  }));
  const figures = lines
    .filter((line) => !isDish(line))
    .map(({ text, corners }) => ({ text, box: boxFromCorners(corners) }));
  expect(collisions({ plates, figures })).toEqual([]);
  return lines
    .filter(isDish)
    .map(({ corners }) =>
      Math.max(0, ...drawn.map((box) => intersectionOverUnion(box, boxFromCorners(corners)))),
    );
}

test('plates cover their text on tilted, leaning and turned menus', async ({ page, browser }) => {
  test.slow();
  await openCamera(page);
  const scores = [];
  for (const [transform, turn] of [
    ['none', 0],
    ['rotate(-30deg)', 0],
    ['rotate(12deg)', 90],
    ['perspective(1600px) rotateY(18deg) rotateX(12deg)', 0],
    ['rotate(-4deg)', 180],
    ['none', 270],
  ]) {
    const photo = await photographMenu(browser, {
      items: spanishMenu(scores.length + 12).slice(-12),
      columns: 2,
      transform,
      width: 1300,
      height: 1000,
    });
    await translatePhoto(page, await sharp(photo.image).rotate(turn).jpeg().toBuffer());
    scores.push(...(await matches(page, photo)));
    await page.getByTestId('new-photo').click();
  }
  expect(scores.filter((score) => score >= 0.7).length / scores.length).toBeGreaterThanOrEqual(
    0.95,
  );
});

test('every EXIF orientation, WebP and a see-through PNG give the same plates', async ({
  page,
  browser,
}) => {
  test.slow();
  const photo = await photographMenu(browser, {
    items: MENU,
    width: 800,
    height: 600,
    ground: 'transparent',
  });
  const flat = await sharp(photo.image).flatten({ background: 'white' }).toBuffer();
  const tagged = (orientation, turn, mirrored) =>
    sharp(flat).rotate(turn).flop(mirrored).withMetadata({ orientation }).jpeg().toBuffer();
  await openCamera(page);
  for (const image of [
    tagged(1, 0, false),
    tagged(2, 0, true),
    tagged(3, 180, false),
    tagged(6, 270, false),
    tagged(8, 90, false),
    sharp(flat).webp().toBuffer(),
    photo.image,
  ]) {
    await translatePhoto(page, await image);
    expect(Math.min(...(await matches(page, photo)))).toBeGreaterThan(0.6);
    await page.getByTestId('new-photo').click();
  }
});

test('plates stay on their text when the phone turns, and through zoom and pan', async ({
  page,
  browser,
}) => {
  const photo = await photographMenu(browser, { items: MENU, width: 600, height: 450 });
  await readExactly(page, photo);
  await openCamera(page);
  await translatePhoto(page, photo.image);
  const onTheirText = () =>
    expect(async () =>
      expect(Math.min(...(await matches(page, photo)))).toBeGreaterThan(0.7),
    ).toPass();
  const place = () => page.getByTestId('photo').boundingBox();
  await onTheirText();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect.poll(async () => (await place()).x).toBeGreaterThan(100);
  await onTheirText();

  await page.getByTestId('photo-overlay').nth(1).hover();
  const fitted = await place();
  await page.mouse.wheel(0, -500);
  await expect.poll(async () => (await place()).width / fitted.width).toBeGreaterThan(3);
  const zoomed = await place();
  await page.mouse.move(400, 220);
  await page.mouse.down();
  await page.mouse.move(300, 120, { steps: 10 });
  await page.mouse.up();
  await expect.poll(async () => (await place()).y).toBeLessThan(zoomed.y - 10);
  await onTheirText();

  // A busy machine can stretch two clicks into two single taps, which open a block.
  await expect(async () => {
    await page.keyboard.press('Escape');
    await page.mouse.dblclick(400, 150);
    await expect
      .poll(async () => (await place()).width / zoomed.width, { timeout: 5_000 })
      .toBeLessThan(0.5);
  }).toPass();
});

test("the camera's shutter leads to plates", async ({ playwright, browser, baseURL }, {
  outputDir,
}) => {
  const { image } = await photographMenu(browser, { items: MENU, width: 640, height: 480 });
  const video = path.join(outputDir, 'camera.mjpeg');
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(video, await sharp(image).jpeg({ quality: 95 }).toBuffer());
  const filming = await playwright.chromium.launch(
    browserLaunchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ]),
  );
  try {
    const page = await (await filming.newContext({ baseURL, permissions: ['camera'] })).newPage();
    await openApp(page);
    await page.getByTestId('open-camera').click();
    await expect(page.getByTestId('reading-note')).toContainText('photos are read by our server');
    await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
    await checkScreen(page, 'camera-viewfinder');
    await page.getByTestId('camera-shutter').click();
    await expect(page.getByTestId('photo-overlay')).toHaveText([/soup/i, /chicken/i, /cheese/i], {
      timeout: 90_000,
    });
  } finally {
    await filming.close();
  }
});
