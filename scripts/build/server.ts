import { existsSync, readdirSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import { scriptsIn } from '../commands';

export async function buildServer(): Promise<void> {
  const earlier = existsSync('dist') ? readdirSync('dist') : [];
  for (const name of earlier) if (name.endsWith('.js')) rmSync(`dist/${name}`);
  await build({
    entryPoints: ['backend/cli.ts', ...scriptsIn('backend/workers')],
    outbase: 'backend',
    outdir: 'dist',
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
  });
}
