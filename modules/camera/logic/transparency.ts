import type { Pixels } from './colours';

/** The grey level to put behind a see-through image so that its text shows; undefined if opaque. */
export function groundBehind({ data }: Pixels): 0 | 255 | undefined {
  let [opacity, light] = [0, 0];
  for (let at = 0; at < data.length; at += 4) {
    const alpha = (data[at + 3] ?? 0) / 255;
    opacity += alpha;
    light += alpha * (data[at + 1] ?? 0);
  }
  const share = opacity / (data.length / 4);
  if (share > 0.99) return undefined;
  return share < 0.5 && light > 170 * opacity ? 0 : 255;
}

const BMP_HEADER = 54;

/** The image on a plain ground as a BMP file: a format that phones read and that needs no encoder. */
export function flattenToBmp({ data, width, height }: Pixels, ground: number): Uint8Array {
  const rowBytes = 4 * Math.ceil((3 * width) / 4);
  const file = new Uint8Array(BMP_HEADER + rowBytes * height);
  const header = new DataView(file.buffer);
  file.set([0x42, 0x4d]);
  const planesAndDepth = 1 | (24 << 16);
  [file.length, 0, BMP_HEADER, 40, width, height, planesAndDepth].forEach((value, index) =>
    header.setUint32(2 + 4 * index, value, true),
  );
  for (let y = 0; y < height; y++) {
    // Rows run upwards, and channels from blue to red.
    let to = BMP_HEADER + (height - 1 - y) * rowBytes;
    for (let from = 4 * y * width; from < 4 * (y + 1) * width; from += 4) {
      const alpha = (data[from + 3] ?? 0) / 255;
      for (let channel = 2; channel >= 0; channel--) {
        file[to++] = ground + alpha * ((data[from + channel] ?? 0) - ground);
      }
    }
  }
  return file;
}
