import sharp from 'sharp';

export const PAGE = { width: 900, height: 600 };

const svgOf = (body, { width, height } = PAGE) =>
  Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`,
  );

const textOf = ({ text, x, y, size = 40, font = 'Noto Sans', anchor = 'start' }) =>
  `<text x="${x}" y="${y}" font-size="${size}" font-family="${font}" text-anchor="${anchor}">${text}</text>`;

/** A PNG of the lines, turned clockwise by `tilt` degrees about the page's centre. */
export function draw(lines, { tilt = 0, ground = '#f3ecdc', ink = '#2a2018', rules = '' } = {}) {
  const body = `<rect width="100%" height="100%" fill="${ground}"/>
    <g fill="${ink}" transform="rotate(${tilt} ${PAGE.width / 2} ${PAGE.height / 2})">
    <path d="${rules}" fill="none" stroke="${ink}" stroke-width="2"/>
    ${lines.map(textOf).join('')}</g>`;
  return sharp(svgOf(body)).png().toBuffer();
}

export const centred = (texts, font) =>
  texts.map((text, row) => ({ text, font, x: 450, y: 220 + row * 90, size: 46, anchor: 'middle' }));

/** Columns of upright characters, from right to left. */
export const inColumns = (texts, font) =>
  texts.flatMap((column, index) =>
    [...column].map((text, row) => ({
      text,
      font,
      x: 540 - index * 110,
      y: 110 + row * 50,
      size: 48,
    })),
  );

/** Where a line's ink lies when it is drawn level. */
export async function inkBox(line) {
  const { info } = await sharp(await draw([line]))
    .trim()
    .toBuffer({ resolveWithObject: true });
  const [left, top] = [-info.trimOffsetLeft, -info.trimOffsetTop];
  return { left, top, right: left + info.width, bottom: top + info.height };
}

/** Turns a point of the page clockwise about its centre. */
export function turned([x, y], degrees) {
  const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
  const [dx, dy] = [x - PAGE.width / 2, y - PAGE.height / 2];
  return [PAGE.width / 2 + dx * cos - dy * sin, PAGE.height / 2 + dx * sin + dy * cos];
}

const noise = (frequency, seed) =>
  `<filter id="noise"><feTurbulence baseFrequency="${frequency}" numOctaves="3" seed="${seed}"/></filter>
   <rect width="100%" height="100%" fill="#35502a"/><rect width="100%" height="100%" filter="url(#noise)"/>`;

const tiled = (width, height, tile) =>
  `<pattern id="tile" width="${width}" height="${height}" patternUnits="userSpaceOnUse">${tile}</pattern>
   <rect width="100%" height="100%" fill="#d8d2c4"/><rect width="100%" height="100%" fill="url(#tile)"/>`;

const TEXTURES = {
  foliage: noise(0.04, 7),
  'wood grain': noise('0.12 0.01', 3),
  'a brick wall': tiled(
    80,
    60,
    '<path fill="#934" d="M2 2h76v26H2zM0 32h38v26H0zM42 32h38v26H42z"/>',
  ),
  'rows of windows': tiled(44, 90, '<path fill="#234" d="M10 70V35a12 12 0 0 1 24 0v35z"/>'),
};

export const textures = Object.entries(TEXTURES).map(([name, body]) => ({
  name,
  draw: () => sharp(svgOf(body)).jpeg().toBuffer(),
}));
