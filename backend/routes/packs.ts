import { ReadableStream } from 'node:stream/web';
import { Hono } from 'hono';
import parseRange from 'range-parser';
import { readPack } from '@/backend/engines/packs/pack-file';
import { Failure } from '@/backend/failure';
import type { Services } from '@/backend/services';
import { findLanguage } from '@/schemas/languages';

export function packRoutes({ packs, accounts: { limits } }: Services) {
  function packFor(tag: string) {
    const language = findLanguage(tag);
    if (!language) throw new Failure('not_found', 'There is no such offline pack.');
    return packs.open(language.code);
  }

  return new Hono()
    .get('/packs', async (c, next) => {
      c.header('Vary', 'Accept');
      // The browser app has a page at this address too.
      if (c.req.header('Accept')?.includes('text/html')) return next();
      return c.json(await packs.list());
    })
    .get('/packs/:lang/manifest', async (c) =>
      c.json((await packFor(c.req.param('lang'))).manifest),
    )
    .get('/packs/:lang', async (c) => {
      const pack = await packFor(c.req.param('lang'));
      const { lang, size, version, sha256 } = pack.manifest;
      const etag = `"${sha256}"`;
      const stillThisPack = (c.req.header('If-Range') ?? etag) === etag;
      const ranges = parseRange(size, (stillThisPack && c.req.header('Range')) || '');
      if (ranges === -1) return c.body(null, 416, { 'Content-Range': `bytes */${size}` });

      const range = ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 && ranges[0];
      const { start, end } = range || { start: 0, end: size - 1 };
      if (c.req.method === 'GET') await limits.packBytes(c, end + 1 - start);
      // It opens no file until it is read, so a HEAD request leaves none open.
      const body = ReadableStream.from(readPack(pack, start, end + 1)) as globalThis.ReadableStream;
      return c.body(body, range ? 206 : 200, {
        'Content-Type': 'application/octet-stream',
        'Content-Disposition': `attachment; filename="${lang}-${version}.pack"`,
        'Content-Length': String(end + 1 - start),
        ...(range && { 'Content-Range': `bytes ${start}-${end}/${size}` }),
        'Accept-Ranges': 'bytes',
        // The app keeps the files itself, so a second copy in an HTTP cache would only take space.
        'Cache-Control': 'no-store',
        ETag: etag,
        'X-Pack-Version': version,
      });
    });
}
