import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export async function startRefusingHub() {
  const hub = createServer((_, response) => response.writeHead(403).end()).unref();
  await once(hub.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(hub.address() as AddressInfo).port}`,
    close: () => hub.close(),
  };
}
