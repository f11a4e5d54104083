import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readConfig } from '@/backend/config';
import { createLog } from '@/backend/log';
import { packagePath } from '@/backend/paths';
import { startServer } from '@/backend/server';
import { startRefusingHub } from './refusing-hub';

export const TEST_MODEL_DIR = packagePath('.test-models');

/** Calls a backend as one user. */
export function clientOf(url, sessionToken) {
  async function request(method, route, body, headers = {}) {
    const raw = body instanceof Uint8Array || typeof body === 'string';
    const response = await fetch(url + route, {
      method,
      body: raw ? body : JSON.stringify(body),
      headers: { ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }), ...headers },
    });
    const text = await response.text();
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }
  return {
    sessionToken,
    request,
    get: (route, headers) => request('GET', route, undefined, headers),
    post: (route, body, headers) => request('POST', route, body, headers),
  };
}

export async function newUserOf(url, { pro = false } = {}) {
  const { body } = await clientOf(url).post('/auth/anonymous');
  const user = { ...clientOf(url, body.sessionToken), userId: body.userId };
  if (pro) await user.post('/purchases', { store: 'sandbox', plan: 'annual' });
  return user;
}

/** The real backend on a free port, with the test models and a hub that refuses everything. */
export async function startTestBackend(env = {}, { sandbox = true } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), 'translator-test-'));
  const hub = await startRefusingHub();
  const logged = [];
  const settings = {
    PORT: '0',
    DATA_DIR: dataDir,
    MODEL_DIR: TEST_MODEL_DIR,
    HF_ENDPOINT: hub.url,
  };
  const server = await startServer(
    readConfig({ ...settings, ...env }, { sandbox }),
    createLog((line) => logged.push(line)),
  );
  return {
    ...server,
    ...clientOf(server.url),
    logged,
    newUser: (options) => newUserOf(server.url, options),
    async close() {
      await server.close();
      hub.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
