import path from 'node:path';
import { fileURLToPath } from 'node:url';

// This file runs from backend/ or, bundled, from dist/. Both sit in the package and hold workers/.
const thisFile = fileURLToPath(import.meta.url);

export const packagePath = (...parts: string[]): string =>
  path.join(path.dirname(thisFile), '..', ...parts);

export const workerPath = (name: string): string =>
  path.join(path.dirname(thisFile), 'workers', name + path.extname(thisFile));
