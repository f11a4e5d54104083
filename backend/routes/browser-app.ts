import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { packagePath } from '@/backend/paths';

const HASHED_FILE = /^\/(_expo\/static|assets)\//;

/** Serves the browser build. Any page address gets the app, which routes by itself. */
export function browserApp() {
  const root = packagePath('dist', 'web');
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono()
    .get('*', async (c, next) => {
      await next();
      const forever = c.res.ok && HASHED_FILE.test(c.req.path);
      c.header('Cache-Control', forever ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', (c, next) =>
      c.req.header('Accept')?.includes('text/html') ? page(c, next) : next(),
    );
}
