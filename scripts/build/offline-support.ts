import { createHash } from 'node:crypto';
import { copyFileSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';
import { env } from 'onnxruntime-web/wasm';

const SOURCES = 'modules/packs/browser';

/** Workers are separate programs, which Expo's bundler would load with React Native in them. */
export function buildPackWorker(output: string): void {
  buildSync({
    entryPoints: [`${SOURCES}/pack-worker.web.ts`],
    outfile: `${output}/pack-worker.js`,
    format: 'esm',
    bundle: true,
    minify: true,
  });
  const wasm = fileURLToPath(import.meta.resolve('onnxruntime-web/ort-wasm-simd-threaded.wasm'));
  copyFileSync(wasm, `${output}/assets/onnxruntime-${env.versions.web}.wasm`);
}

/** It keeps `files` in the browser, so that the app opens with no network. */
export function buildServiceWorker(output: string, files: string[]): void {
  const entries = files.map((file) => ({
    url: `/${path.relative(output, file)}`,
    revision: createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16),
  }));
  buildSync({
    entryPoints: [`${SOURCES}/service-worker.web.ts`],
    outfile: `${output}/service-worker.js`,
    define: { APP_FILES: JSON.stringify(entries) },
    bundle: true,
    minify: true,
  });
}
