import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const LARGE_FILE = /\.(onnx|safetensors|gguf|bin)$/;

const filesIn = (folder) =>
  Object.fromEntries(
    readdirSync(folder, { recursive: true })
      .filter((name) => statSync(path.join(folder, name)).isFile())
      .map((name) => [name, readFileSync(path.join(folder, name))]),
  );

function entryOf([name, bytes]) {
  const size = bytes.length;
  const oid = createHash('sha1').update(`blob ${size}\0`).update(bytes).digest('hex');
  const lfs = { oid: createHash('sha256').update(bytes).digest('hex'), size, pointerSize: 134 };
  return { type: 'file', path: name, size, oid, ...(LARGE_FILE.test(name) && { lfs }) };
}

/**
 * A model hub on loopback. `repos` maps a model's name to a folder, or to `{file: bytes}`; other
 * names get 404. Set `hub.intercept = (call, response) => true` to answer a call another way.
 */
export async function startTestHub(repos = {}) {
  const server = createServer((request, response) => {
    const { pathname } = new URL(request.url, hub.url);
    const [, repo, file] =
      /^\/api\/models\/(.+)\/tree\/main$/.exec(pathname) ??
      /^\/(.+)\/resolve\/main\/(.+)$/.exec(pathname) ??
      [];
    const files = typeof repos[repo] === 'string' ? filesIn(repos[repo]) : repos[repo];
    const bytes = files?.[file];
    const call = { repo, file, bytes, range: request.headers.range };
    hub.calls.push({ repo, file, range: call.range });
    if (hub.intercept?.(call, response)) return;
    if (!files || (file && !bytes)) return void response.writeHead(404).end();
    if (!file) {
      response.setHeader('Content-Type', 'application/json');
      return void response.end(JSON.stringify(Object.entries(files).map(entryOf)));
    }
    const [, from = 0, to] = /(\d+)-(\d*)/.exec(call.range ?? '') ?? [];
    response.writeHead(call.range ? 206 : 200).end(bytes.subarray(+from, to ? +to + 1 : undefined));
  });
  await once(server.unref().listen(0, '127.0.0.1'), 'listening');
  const hub = {
    url: `http://127.0.0.1:${server.address().port}`,
    calls: [],
    intercept: undefined,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
  return hub;
}
