import { pickPhoto } from '@/bench/camera-photos';
import { expect, openApp } from './support/app';

export const MENU = [
  ['Sopa de ajo', '6,50'],
  ['Pollo con patatas', '14,00'],
  ['Queso con pan', '5,00'],
];

export async function openCamera(page, settings = {}) {
  await openApp(page, { route: '/camera', settings });
  await expect(page.getByTestId('camera-unavailable')).toBeVisible();
}

export async function translatePhoto(page, image) {
  await pickPhoto(page, image);
  await expect(page.getByTestId('photo-summary')).toBeVisible({ timeout: 90_000 });
}

/** Answers for the reader with a rendered photo's true lines, where reading is not under test. */
export const readExactly = (page, { width, height, lines }) =>
  page.route('**/recognize*', (route) =>
    route.fulfill({ json: { width, height, rotation: 0, lines } }),
  );

/** Each plate as it is drawn on screen, measured back into the pixels of a photo this wide. */
export const drawnPlates = (page, photoWidth) =>
  page.evaluate((fullWidth) => {
    const photo = document.querySelector('[data-testid=photo]').getBoundingClientRect();
    const scale = fullWidth / photo.width;
    return [...document.querySelectorAll('[data-testid=photo-overlay]')].map((plate) => {
      const { left, top, width, height } = plate.getBoundingClientRect();
      const style = getComputedStyle(plate);
      const { a, b } = new DOMMatrix(style.transform);
      const [ownWidth, ownHeight] = [parseFloat(style.width), parseFloat(style.height)];
      const drawn =
        (scale * Math.hypot(a, b) * width) / (Math.abs(a) * ownWidth + Math.abs(b) * ownHeight);
      return {
        label: plate.ariaLabel,
        x: (left + width / 2 - photo.left) * scale,
        y: (top + height / 2 - photo.top) * scale,
        width: ownWidth * drawn,
        height: ownHeight * drawn,
        angle: Math.atan2(b, a),
      };
    });
  }, photoWidth);

export async function chooseLanguage(page, side, name) {
  await page.getByTestId('camera').getByTestId(`${side}-language`).click();
  await page.getByRole('dialog').getByRole('textbox').fill(name);
  await page.getByRole('dialog').getByText(name, { exact: true }).first().click();
}
