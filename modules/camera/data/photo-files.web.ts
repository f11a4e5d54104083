import type { Pixels } from '../logic/colours';
import type { Size } from '../logic/geometry';
import { JPEG_QUALITY, planCopy, swatchSize, type Framing, type Photo } from '../logic/photo';
import { groundBehind } from '../logic/transparency';

// expo-image-manipulator resamples in JavaScript in a browser, which takes seconds for one photo.

export const openFile = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** The pixels of each copy, so that sampling and showing it need no decoding. */
const bitmaps = new Map<string, ImageBitmap>();

export const bitmapOf = (photo: Photo) => bitmaps.get(photo.uri);

export function discard(uri: string): void {
  URL.revokeObjectURL(uri);
  bitmaps.get(uri)?.close();
  bitmaps.delete(uri);
}

function newCanvas({ width, height }: Size, scale: number) {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas.');
  // Down to half size, plain interpolation skips no pixel and takes a third of the time.
  context.imageSmoothingQuality = scale < 0.5 ? 'medium' : 'low';
  return context;
}

function swatchOf(image: CanvasImageSource & Size, size: Size): Pixels {
  const context = newCanvas(size, size.width / image.width);
  context.drawImage(image, 0, 0, size.width, size.height);
  return context.getImageData(0, 0, size.width, size.height);
}

function drawFramed(upright: ImageBitmap, { crop, turn }: Framing) {
  const { part, size } = planCopy(upright, crop);
  const { width, height } = size;
  const copy = newCanvas(turn % 180 ? { width: height, height: width } : size, width / part.width);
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
}

export async function makeCopy(original: string, framing: Framing): Promise<Photo> {
  const upright = await createImageBitmap(await openFile(original));
  const context = drawFramed(upright, framing);
  upright.close();
  const { canvas } = context;
  const ground = groundBehind(swatchOf(canvas, { width: 96, height: 96 })) ?? 255;
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = `rgb(${ground} ${ground} ${ground})`;
  context.fillRect(0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  const uri = URL.createObjectURL(blob);
  bitmaps.set(uri, canvas.transferToImageBitmap());
  return { uri, width: canvas.width, height: canvas.height };
}

export async function readSwatch(photo: Photo): Promise<Pixels> {
  const bitmap = bitmapOf(photo);
  if (!bitmap) throw new Error('The photo is closed.');
  return swatchOf(bitmap, swatchSize(photo));
}
