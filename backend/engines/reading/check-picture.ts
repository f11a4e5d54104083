import sharp from 'sharp';

export const CHECK_TEXT = 'MENU';

// Drawn as strokes, since a server may have no fonts.
const LETTERS =
  'M60 90V50L76 80L92 50V90 M132 50H108V90H132M108 70H129 M146 90V50L174 90V50 M190 50V76A14 14 0 0 0 218 76V50';

export function checkPicture(): Promise<Buffer> {
  const svg = `<svg width="280" height="140"><rect width="280" height="140" fill="white"/>
    <path d="${LETTERS}" fill="none" stroke="black" stroke-width="6" stroke-linejoin="bevel"/></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
