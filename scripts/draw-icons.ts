import sharp from 'sharp';

const MARK = 'assets/mark.svg';
const SIZE = 1024;
/** iOS shows the whole square, so the mark loses the margin that Android needs. */
const MARGIN = 160;
const GRADIENT = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
  <linearGradient id="g" x2="0" y2="1"><stop stop-color="#5A67D8"/><stop offset="1" stop-color="#764BA2"/></linearGradient>
  <rect width="100%" height="100%" fill="url(#g)"/>
</svg>`;

const side = SIZE - 2 * MARGIN;
const enlarged = await sharp(MARK, { density: 144 })
  .extract({ left: 2 * MARGIN, top: 2 * MARGIN, width: 2 * side, height: 2 * side })
  .resize(SIZE)
  .toBuffer();

await sharp(MARK).toFile('assets/mark.png');
await sharp(Buffer.from(GRADIENT))
  .composite([{ input: enlarged }])
  .removeAlpha()
  .toFile('assets/icon.png');
