import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Pair } from '@/backend/engines/translation/types';

export interface Mode extends Pair {
  file: string;
}

const MODE_FOLDERS = ['/usr/share/apertium/modes', '/usr/local/share/apertium/modes'];

/** Apertium's name for each direction that we use if it is installed. */
const MODE_NAMES: [name: string, source: string, target: string][] = [
  ['eng-spa', 'en', 'es'],
  ['spa-eng', 'es', 'en'],
  ['fr-es', 'fr', 'es'],
  ['es-fr', 'es', 'fr'],
  ['ita-spa', 'it', 'es'],
  ['spa-ita', 'es', 'it'],
  ['pt-es', 'pt', 'es'],
  ['es-pt_BR', 'es', 'pt'],
];

export const installedModes = (folders = MODE_FOLDERS): Mode[] =>
  MODE_NAMES.flatMap(([name, source, target]) => {
    const file = folders.map((folder) => path.join(folder, `${name}.mode`)).find(existsSync);
    return file ? { source, target, file } : [];
  });

/** Each pair's modes in order: one, or two through another language. */
export function chainsOf(modes: Mode[]): (Pair & { modes: Mode[] })[] {
  const direct = modes.map((mode) => ({ source: mode.source, target: mode.target, modes: [mode] }));
  const indirect = modes.flatMap((first) =>
    modes
      .filter(({ source, target }) => source === first.target && target !== first.source)
      .map((second) => ({ source: first.source, target: second.target, modes: [first, second] })),
  );
  return [...direct, ...indirect].filter(
    (chain, at, all) =>
      all.findIndex(({ source, target }) => source === chain.source && target === chain.target) ===
      at,
  );
}
