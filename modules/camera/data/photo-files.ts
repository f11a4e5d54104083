import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import UPNG from 'upng-js';
import { newId } from '@/lib/ids';
import type { Pixels } from '../logic/colours';
import {
  JPEG_QUALITY,
  MAX_COPY_SIDE,
  planCopy,
  swatchSize,
  type Framing,
  type Photo,
} from '../logic/photo';
import { flattenToBmp, groundBehind } from '../logic/transparency';

export const openFile = (uri: string): Promise<Pick<Blob, 'size' | 'arrayBuffer'>> =>
  Promise.resolve(new File(uri));

/** Deletes a working copy. Anything outside the app's cache is the user's own. */
export function discard(uri: string): void {
  const file = new File(uri);
  if (uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}

/** Deletes what a crash left in the folders of the camera, the picker and the manipulator. */
export function discardLeftovers(): void {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}

/** Frees native bitmaps at once, which the garbage collector would keep for a long time. */
async function withImage<Result>(
  context: ImageManipulatorContext,
  work: (image: ImageRef) => Promise<Result>,
) {
  try {
    const image = await context.renderAsync();
    return await work(image).finally(() => image.release());
  } finally {
    context.release();
  }
}

async function pixelsOf(image: ImageRef): Promise<Pixels> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  const png = UPNG.decode(await new File(uri).arrayBuffer().finally(() => discard(uri)));
  return { width: png.width, height: png.height, data: new Uint8Array(UPNG.toRGBA8(png)[0] ?? []) };
}

const saveJpeg = (image: ImageRef): Promise<Photo> =>
  image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });

/** The manipulator cannot paint a ground, and Android would save black text on black. */
async function saveFlattened(image: ImageRef, ground: number): Promise<Photo> {
  const file = new File(Paths.cache, `${newId()}.bmp`);
  file.write(flattenToBmp(await pixelsOf(image), ground));
  return withImage(ImageManipulator.manipulate(file.uri), saveJpeg).finally(() => file.delete());
}

const GLANCE = { width: 96, height: 96 };

export async function makeCopy(uri: string, { crop, turn }: Framing): Promise<Photo> {
  // Decodes at a reduced size: the manipulator's own loader would hold all of 100 megapixels.
  const original = await Image.loadAsync(uri, {
    maxWidth: MAX_COPY_SIDE,
    maxHeight: MAX_COPY_SIDE,
  });
  try {
    return await withImage(ImageManipulator.manipulate(original), async (upright) => {
      const { part, size } = planCopy(upright, crop);
      const framed = ImageManipulator.manipulate(upright).crop(part).resize(size);
      return withImage(turn ? framed.rotate(turn) : framed, async (copy) => {
        const ground = groundBehind(
          await withImage(ImageManipulator.manipulate(copy).resize(GLANCE), pixelsOf),
        );
        return ground === undefined ? saveJpeg(copy) : saveFlattened(copy, ground);
      });
    });
  } finally {
    original.release();
    // The loader keeps what it decodes, and no photo may outlive its screen.
    void Image.clearDiskCache();
  }
}

export const readSwatch = (photo: Photo): Promise<Pixels> =>
  withImage(ImageManipulator.manipulate(photo.uri).resize(swatchSize(photo)), pixelsOf);
