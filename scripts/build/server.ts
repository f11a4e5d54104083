import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { scriptsIn } from '../commands';
import { shipOnnxRuntime } from './onnx-runtime';

export async function buildServer(): Promise<void> {
  const { outputFiles } = await build({
    entryPoints: ['backend/cli.ts', ...scriptsIn('backend/workers')],
    outbase: 'backend',
    outdir: 'dist',
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    write: false,
  });

  // Unchanged files are left alone: a backend that is running starts its workers from them.
  mkdirSync('dist/workers', { recursive: true });
  for (const { path: file, text } of outputFiles) {
    if (existsSync(file) && readFileSync(file, 'utf8') === text) continue;
    writeFileSync(file, text, { mode: text.startsWith('#!') ? 0o755 : 0o644 });
  }
  const current = new Set(outputFiles.map((file) => file.path));
  for (const name of readdirSync('dist')) {
    if (name.endsWith('.js') && !current.has(path.resolve('dist', name))) rmSync(`dist/${name}`);
  }
  shipOnnxRuntime();
}
