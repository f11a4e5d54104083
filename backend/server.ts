import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { createApp } from './app';
import type { Config } from './config';
import type { Log } from './log';
import { openServices } from './services';

const SHUTDOWN_GRACE_MS = 10_000;
// Longer than the idle limit of common proxies and clients, so they never reuse a closed socket.
const KEEP_ALIVE_MS = 65_000;

export async function startServer(config: Config, log: Log) {
  const services = await openServices(config, log);
  const listener = getRequestListener(createApp(services).fetch);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    void listener(request, response);
  });

  async function close() {
    const cutOff = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    await new Promise((resolve) => server.close(resolve));
    clearTimeout(cutOff);
    clearInterval(sweep);
    await Promise.all([services.closeEngines(), services.accounts.close()]);
  }

  try {
    await once(server.listen(config.PORT, config.HOST), 'listening');
  } catch (error) {
    await close();
    throw new Error(`Cannot serve at this HOST and PORT: ${(error as Error).message}`);
  }
  const { port } = server.address() as AddressInfo;
  const host = config.HOST.includes(':') ? `[${config.HOST}]` : config.HOST;
  return { url: `http://${host}:${port}`, services, close };
}
