import { MODEL_FILES } from '@/core/decoder/model';
import { packFileName, type PackDirection, type PackManifest } from '@/schemas/packs';
import type { ModelFiles } from './types';

export function modelOf({ files }: PackManifest, direction: PackDirection): ModelFiles {
  const fileOf = (name: string) =>
    files.find((file) => file.name === packFileName(direction, name));
  return Object.fromEntries(MODEL_FILES.map((name) => [name, fileOf(name)])) as ModelFiles;
}
