// Stand-ins for a phone's files, image decoding and ML Kit. A "picture" is its size and the lines
// printed on it, so that cropping, scaling and turning it move those lines as they would move pixels.
import UPNG from 'upng-js';
import { turnUpright } from '../../logic/blocks';
import { mlKitResult } from './ml-kit-shape';

const CACHE = 'file:///cache/';
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, 0, 2, 0xff, 0xd9);
const WHITE_PNG = new Uint8Array(UPNG.encode([new Uint8Array(4 * 64).fill(255).buffer], 8, 8, 0));

export const phone = {
  files: new Map(),
  /** Native bitmaps that have not been released. */
  held: new Set(),
  /** Each call to ML Kit. */
  recognized: [],
  /** What a recogniser makes of the lines that it is shown. */
  sees: (lines, _script) => lines,
  platform: 'android',
};

let saved = 0;

/** `picture` is the photo as it displays, whatever its file's own pixels and EXIF tag are. */
export function savePhoto(picture, { bytes = JPEG, folder = CACHE } = {}) {
  const uri = `${folder}${saved++}.jpg`;
  phone.files.set(uri, { bytes, picture });
  return uri;
}

function hold(fields) {
  const object = { ...fields, release: () => phone.held.delete(object) };
  phone.held.add(object);
  return object;
}

const moved = ({ lines }, size, move) => ({
  ...size,
  lines: lines.map((line) => ({ ...line, corners: line.corners.map(move) })),
});

const resized = (picture, { width, height }) =>
  moved(picture, { width, height }, ([x, y]) => [
    (x * width) / picture.width,
    (y * height) / picture.height,
  ]);

function cropped(picture, { originX, originY, width, height }) {
  const part = moved(picture, { width, height }, ([x, y]) => [x - originX, y - originY]);
  const inside = ([x, y]) => x >= 0 && y >= 0 && x <= width && y <= height;
  return { ...part, lines: part.lines.filter(({ corners }) => corners.every(inside)) };
}

const imageOf = (picture) =>
  hold({
    picture,
    width: picture.width,
    height: picture.height,
    saveAsync: async ({ format }) => ({
      uri: savePhoto(picture, { bytes: format === 'png' ? WHITE_PNG : JPEG }),
      width: picture.width,
      height: picture.height,
    }),
  });

export const manipulator = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate(source) {
      let { picture } = typeof source === 'string' ? phone.files.get(source) : source;
      const step = (change) => (argument) => ((picture = change(picture, argument)), context);
      const context = hold({
        crop: step(cropped),
        resize: step(resized),
        rotate: step((before, rotation) => turnUpright({ ...before, rotation })),
        renderAsync: async () => imageOf(picture),
      });
      return context;
    },
  },
};

export const imageLoader = {
  async loadAsync(uri, { maxWidth, maxHeight }) {
    const { picture } = phone.files.get(uri);
    const scale = Math.min(1, maxWidth / picture.width, maxHeight / picture.height);
    return imageOf(
      resized(picture, { width: picture.width * scale, height: picture.height * scale }),
    );
  },
  clearDiskCache: async () => true,
};

export const fileSystem = {
  Paths: { cache: { uri: CACHE } },
  Directory: class {},
  File: class {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return phone.files.has(this.uri);
    }
    get size() {
      return phone.files.get(this.uri).bytes.length;
    }
    async arrayBuffer() {
      return new Uint8Array(phone.files.get(this.uri).bytes).buffer;
    }
    delete() {
      phone.files.delete(this.uri);
    }
  },
};

export const mlKit = {
  __esModule: true,
  default: {
    async recognize(uri, script) {
      const { picture } = phone.files.get(uri);
      phone.recognized.push({ script, width: picture.width, height: picture.height });
      const lines = phone.sees(picture.lines, script);
      if (phone.platform === 'ios' && lines.length === 0)
        throw new Error('Text recognition failed');
      return mlKitResult(lines, phone.platform);
    },
  },
};

export function resetPhone(platform = 'android') {
  phone.files.clear();
  phone.held.clear();
  Object.assign(phone, { recognized: [], sees: (lines) => lines, platform });
}
