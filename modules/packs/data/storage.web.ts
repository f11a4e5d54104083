import { createStore, delMany, get, getMany, keys, set } from 'idb-keyval';
import type { PackFile } from '@/schemas/packs';
import type { PackStorage } from './types';

type Key = [sha256: string, piece: number];
type Piece = Uint8Array<ArrayBuffer>;

const database = createStore('translator-ai-tutor-packs', 'pieces');

export async function readWhole({ sha256, pieces }: PackFile): Promise<Blob> {
  const wanted = pieces.map((_, index): Key => [sha256, index]);
  return new Blob((await getMany<Piece>(wanted, database)).map((piece) => piece ?? ''));
}

export const storage: PackStorage = {
  readPiece: ({ sha256 }, index) => get<Piece>([sha256, index], database),
  writePiece: ({ sha256 }, index, bytes) => set([sha256, index], bytes, database),
  readText: async (file) => (await readWhole(file)).text(),
  async removeAllBut(kept) {
    const unwanted = (await keys<Key>(database)).filter(([sha256]) => !kept.has(sha256));
    await delMany(unwanted, database);
  },
};
