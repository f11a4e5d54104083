import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const PLATFORMS = ['linux/x64', 'linux/arm64', `${process.platform}/${process.arch}`];

/** True for the folders above a wanted platform's binaries, and for all that is not a binary. */
function isWanted(file: string): boolean {
  const [top, , ...platform] = file.split(path.sep);
  if (top !== 'bin') return top !== 'script' && top !== 'node_modules';
  return PLATFORMS.some((wanted) => wanted.startsWith(platform.slice(0, 2).join('/')));
}

function copyPackage(from: string, name: string): void {
  const to = `dist/node_modules/${name}`;
  const manifest = (folder: string) => readFileSync(`${folder}/package.json`, 'utf8');
  if (existsSync(`${to}/package.json`) && manifest(to) === manifest(from)) return;
  rmSync(to, { recursive: true, force: true });
  cpSync(from, to, { recursive: true, filter: (file) => isWanted(path.relative(from, file)) });
}

/**
 * As a dependency, onnxruntime-node fetches CUDA libraries from outside npm when it is installed,
 * and fails the install where it cannot. The backend uses the CPU only, so it carries those files.
 */
export function shipOnnxRuntime(): void {
  const runtime = 'node_modules/onnxruntime-node';
  const common = createRequire(path.resolve(runtime, 'package.json')).resolve('onnxruntime-common');
  copyPackage(runtime, 'onnxruntime-node');
  copyPackage(path.resolve(common, '../../..'), 'onnxruntime-common');
}
