import { once } from 'node:events';
import { createServer } from 'node:http';

export async function startRefusingHub() {
  const hub = createServer((_, response) => response.writeHead(403).end()).unref();
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${hub.address().port}`, close: () => hub.close() };
}
