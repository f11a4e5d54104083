import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { packagePath } from '@/backend/paths';
import { startRefusingHub } from '@/backend/tests/support/refusing-hub';
import { clientOf, newUserOf, TEST_MODEL_DIR } from '@/backend/tests/support/test-backend';

const execute = promisify(execFile);
// `npm test` hands this project's npm settings down, and a user's shell has none of them.
const shell = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|config_(local_prefix|engine_strict|allow_scripts))/.test(name),
  ),
);

function photoOf(text) {
  const fontfile = packagePath(
    'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  );
  return sharp({ text: { text, font: 'Inter 48', fontfile, rgba: true } })
    .flatten({ background: 'white' })
    .extend({ top: 120, bottom: 120, left: 80, right: 80, background: 'white' })
    .jpeg()
    .toBuffer();
}

describe('the packed package, installed in an empty folder', () => {
  let folder, command, hub, server, exited, url;

  before(async () => {
    folder = await mkdtemp(path.join(tmpdir(), 'translator-install-'));
    command = path.join(folder, 'node_modules/.bin/translator-ai-tutor');
    const npm = (cwd, ...args) => execute('npm', args, { cwd, env: shell });
    // `npm test` has built dist/ already.
    const pack = ['pack', '--ignore-scripts', '--json', '--pack-destination', folder];
    const [{ filename }] = JSON.parse((await npm(packagePath(), ...pack)).stdout);
    await writeFile(path.join(folder, 'package.json'), '{}');
    await npm(folder, 'install', '--prefer-offline', '--no-audit', `./${filename}`);

    hub = await startRefusingHub();
    const settings = {
      PORT: '0',
      DATA_DIR: 'data',
      MODEL_DIR: TEST_MODEL_DIR,
      HF_ENDPOINT: hub.url,
    };
    server = spawn(command, ['serve'], {
      cwd: folder,
      env: { ...shell, ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    exited = once(server, 'exit');
    url = await new Promise((resolve, reject) => {
      server.once('exit', () => reject(new Error('The backend stopped.')));
      createInterface(server.stdout).on('line', (line) => {
        const address = / is at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    });
  });

  after(async () => {
    server?.kill();
    await exited;
    hub?.close();
    await rm(folder, { recursive: true, force: true });
  });

  test('lists its commands and settings', async () => {
    const { stdout } = await execute(command, ['--help'], { cwd: folder, env: shell });
    for (const word of ['serve', 'models', 'PORT', 'MODEL_DIR']) assert.ok(stdout.includes(word));
  });

  test('refuses a bad setting and names it', async () => {
    const started = execute(command, ['serve'], { cwd: folder, env: { ...shell, PORT: 'eighty' } });
    await assert.rejects(started, { code: 1, stderr: /Invalid settings[^]*PORT/ });
  });

  test('serves the browser app and its script', async () => {
    const page = await clientOf(url).get('/', { Accept: 'text/html' });
    const script = await clientOf(url).get(/<script src="([^"]+)"/.exec(page.body)[1]);
    assert.equal(script.status, 200);
    assert.match(script.headers.get('Content-Type'), /javascript/);
  });

  test('gives no free Pro without --sandbox', async () => {
    const user = await newUserOf(url);
    const { status } = await user.post('/purchases', { store: 'sandbox', plan: 'annual' });
    assert.ok(status >= 400 && status < 500, `status ${status}`);
  });

  test('translates a sentence', async () => {
    const user = await newUserOf(url);
    const request = { source: 'en', target: 'de', text: 'The house is wonderful.' };
    const { body } = await user.post('/translate', request);
    assert.match(JSON.stringify(body), /Haus/);
  });

  test('reads and translates a photo', async () => {
    const user = await newUserOf(url);
    const read = await user.post('/recognize?lang=en', await photoOf('The water is cold.'));
    assert.equal(read.status, 200, JSON.stringify(read.body));
    const blocks = read.body.lines.map(({ text }, index) => ({ id: `${index}`, text }));
    const { body } = await user.post('/translate/blocks', { source: 'en', target: 'de', blocks });
    assert.match(JSON.stringify(body), /Wasser/);
  });

  test('shuts down cleanly on SIGTERM', async () => {
    server.kill('SIGTERM');
    assert.deepEqual(await exited, [0, null]);
  });
});
