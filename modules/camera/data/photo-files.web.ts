import type { Pixels } from '../logic/colours';
import type { Size } from '../logic/geometry';
import { JPEG_QUALITY, planCopy, swatchSize, type Framing, type Photo } from '../logic/photo';
import { groundBehind } from '../logic/transparency';

// expo-image-manipulator resamples in JavaScript in a browser, which takes seconds for one photo.

export const openFile = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export const discard = (uri: string): void => URL.revokeObjectURL(uri);

function newCanvas({ width, height }: Size) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  context.imageSmoothingQuality = 'medium';
  return context;
}

function swatchOf(image: CanvasImageSource & Size, size = swatchSize(image)): Pixels {
  const context = newCanvas(size);
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.getImageData(0, 0, size.width, size.height);
}

async function withBitmap<Result>(uri: string, work: (bitmap: ImageBitmap) => Result) {
  const bitmap = await createImageBitmap(await openFile(uri));
  try {
    return work(bitmap);
  } finally {
    bitmap.close();
  }
}

export async function makeCopy(uri: string, { crop, turn }: Framing): Promise<Photo> {
  const context = await withBitmap(uri, (upright) => {
    const { part, size } = planCopy(upright, crop);
    const { width, height } = size;
    const copy = newCanvas(turn % 180 ? { width: height, height: width } : size);
    copy.translate(copy.canvas.width / 2, copy.canvas.height / 2);
    copy.rotate((turn * Math.PI) / 180);
    copy.drawImage(
      upright,
      part.originX,
      part.originY,
      part.width,
      part.height,
      -width / 2,
      -height / 2,
      width,
      height,
    );
    copy.resetTransform();
    return copy;
  });
  const { canvas } = context;
  const ground = groundBehind(swatchOf(canvas, { width: 96, height: 96 })) ?? 255;
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = `rgb(${ground} ${ground} ${ground})`;
  context.fillRect(0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width: canvas.width, height: canvas.height };
}

export const readSwatch = (photo: Photo): Promise<Pixels> => withBitmap(photo.uri, swatchOf);
