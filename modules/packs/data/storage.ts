import { Directory, File, Paths, type FileHandle } from 'expo-file-system';
import { PIECE_BYTES, type PackFile } from '@/schemas/packs';
import type { PackStorage } from './types';

const folder = () => new Directory(Paths.document, 'packs');
export const storedFile = ({ sha256 }: PackFile) => new File(folder(), sha256);

function atPiece<Result>(file: File, index: number, work: (handle: FileHandle) => Result): Result {
  const handle = file.open();
  try {
    handle.offset = index * PIECE_BYTES;
    return work(handle);
  } finally {
    handle.close();
  }
}

export const storage: PackStorage = {
  async readPiece(file, index) {
    const stored = storedFile(file);
    if (!stored.exists) return undefined;
    return atPiece(stored, index, (handle) => handle.readBytes(PIECE_BYTES));
  },
  async writePiece(file, index, bytes) {
    const stored = storedFile(file);
    if (!stored.exists) stored.create({ intermediates: true });
    atPiece(stored, index, (handle) => handle.writeBytes(bytes));
  },
  readText: (file) => storedFile(file).text(),
  async removeAllBut(kept) {
    if (!folder().exists) return;
    for (const entry of folder().list()) if (!kept.has(entry.name)) entry.delete();
  },
};
