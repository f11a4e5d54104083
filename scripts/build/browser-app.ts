import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { run } from '../commands';
import { buildPackWorker, buildServiceWorker } from './offline-support';

const OUTPUT = 'dist/web';
const STAMP = 'dist/web.stamp';
const SOURCES = ['app', 'assets', 'components', 'core', 'lib', 'modules', 'schemas', 'state'];
const SETTINGS = ['index.ts', 'app.config.ts', 'package-lock.json'];

const filesIn = (folder: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());

function sourceHash(): string {
  const hash = createHash('sha256');
  const files = [...SOURCES.flatMap(filesIn), ...SETTINGS.filter((file) => existsSync(file))];
  for (const file of files.filter((name) => !name.includes('/tests/')).sort()) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export async function buildBrowserApp(): Promise<void> {
  const hash = sourceHash();
  if (existsSync(OUTPUT) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === hash) return;
  console.log('Building the browser app');
  run('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT]);
  buildPackWorker(OUTPUT);
  buildServiceWorker(
    OUTPUT,
    filesIn(OUTPUT).filter((file) => !file.endsWith('.wasm')),
  );
  for (const file of filesIn(OUTPUT).filter((name) => /\.(m?js|css|ttf|wasm)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(STAMP, hash);
}
