import { createHash } from 'node:crypto';
import { http, HttpResponse } from 'msw';
import { MODEL_FILES, MODEL_FORMAT } from '@/core/decoder/model';
import { PIECE_BYTES } from '@/schemas/packs';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** expo-file-system's files, in memory. It outlives a restart of the app. */
export const disk = { files: new Map(), isFull: false };

class File {
  constructor(_folder, name) {
    this.name = name;
  }
  get exists() {
    return disk.files.has(this.name);
  }
  create = () => disk.files.set(this.name, Buffer.alloc(0));
  delete = () => disk.files.delete(this.name);
  text = async () => disk.files.get(this.name).toString();
  open() {
    const stored = () => disk.files.get(this.name);
    const handle = {
      offset: 0,
      close() {},
      readBytes: (length) =>
        new Uint8Array(stored().subarray(handle.offset, handle.offset + length)),
      writeBytes: (bytes) => {
        if (disk.isFull) throw new Error('No space left on device');
        const grown = Buffer.concat(
          [stored()],
          Math.max(stored().length, handle.offset + bytes.length),
        );
        grown.set(bytes, handle.offset);
        disk.files.set(this.name, grown);
      },
    };
    return handle;
  }
}

class Directory {
  exists = true;
  list = () => [...disk.files.keys()].map((name) => new File(this, name));
}

export const fileSystem = { File, Directory, Paths: {} };

export const crypto = {
  CryptoDigestAlgorithm: {},
  digest: async (_, bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
};

/** A pack whose decoder takes three pieces. Packs of one `model` share their model files. */
export function makePack(
  lang,
  { directions = ['fromEnglish', 'toEnglish'], model = lang, basic = false } = {},
) {
  const contents = directions.flatMap((direction) =>
    MODEL_FILES.map((name) => {
      const size = name === 'decoder.onnx' && direction === 'fromEnglish' ? 2.5 * PIECE_BYTES : 100;
      return [`${direction}/${name}`, Buffer.alloc(size, `${model} ${direction} ${name}`)];
    }),
  );
  contents.push(['phrases.json', Buffer.from(JSON.stringify({ 'Hello.': `Hello in ${lang}` }))]);
  let size = 0;
  const files = contents.map(([name, bytes]) => ({
    name,
    offset: (size += bytes.length) - bytes.length,
    size: bytes.length,
    sha256: sha256(bytes),
    pieces: Array.from({ length: Math.ceil(bytes.length / PIECE_BYTES) }, (_, at) =>
      sha256(bytes.subarray(at * PIECE_BYTES, (at + 1) * PIECE_BYTES)),
    ),
  }));
  const bytes = Buffer.concat(contents.map(([, content]) => content));
  const about = { lang, directions, basic, size, version: model, sha256: sha256(bytes) };
  return { bytes, manifest: { ...about, format: 1, modelFormat: MODEL_FORMAT, files } };
}

/** Serves `shelf.packs`. `shelf.spoil(start, piece)` may return another reply for a piece. */
export function packHandlers(shelf) {
  return [
    http.get('*/packs', () =>
      HttpResponse.json(Object.values(shelf.packs).map(({ manifest }) => manifest)),
    ),
    http.get('*/packs/:lang/manifest', ({ params }) =>
      HttpResponse.json(shelf.packs[params.lang].manifest),
    ),
    http.get('*/packs/:lang', async ({ params, request }) => {
      const [start, end] = request.headers.get('Range').match(/\d+/g).map(Number);
      const piece = shelf.packs[params.lang].bytes.subarray(start, end + 1);
      const spoiled = await shelf.spoil?.(start, piece);
      if (!spoiled) shelf.bytesServed += piece.length;
      return spoiled || new HttpResponse(piece, { status: 206 });
    }),
  ];
}
