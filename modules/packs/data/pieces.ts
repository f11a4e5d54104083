import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { ApiError, backendUrl } from '@/lib/api';
import { SILENCE_TIMEOUT_MS } from '@/schemas/limits';
import { PIECE_BYTES, type PackFile } from '@/schemas/packs';
import { storage } from './storage';

export interface Piece {
  file: PackFile;
  index: number;
  size: number;
}

export const piecesOf = (files: PackFile[]): Piece[] =>
  files.flatMap((file) =>
    file.pieces.map((_, index) => ({
      file,
      index,
      size: Math.min(PIECE_BYTES, file.size - index * PIECE_BYTES),
    })),
  );

async function matches({ file, index, size }: Piece, bytes?: Uint8Array<ArrayBuffer>) {
  if (bytes?.length !== size) return false;
  const sum = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return (
    file.pieces[index] === Array.from(sum, (byte) => byte.toString(16).padStart(2, '0')).join('')
  );
}

export const isStored = async (piece: Piece): Promise<boolean> =>
  matches(piece, await storage.readPiece(piece.file, piece.index));

/** Rejects unless exactly this piece arrives, so a cut reply or a sign-in page is never kept. */
export async function fetchPiece(lang: string, piece: Piece, signal: AbortSignal) {
  const start = piece.file.offset + piece.index * PIECE_BYTES;
  const controller = new AbortController();
  const abort = () => controller.abort();
  let silence = setTimeout(abort, SILENCE_TIMEOUT_MS);
  signal.addEventListener('abort', abort);
  try {
    if (signal.aborted) throw ApiError.local('cancelled');
    const response = await fetch(`${backendUrl}/packs/${lang}`, {
      headers: { Range: `bytes=${start}-${start + piece.size - 1}` },
      credentials: 'omit',
      signal: controller.signal,
    });
    if (response.status === 429) throw new ApiError('rate_limited', response.statusText);
    if (response.status !== 206 || !response.body) throw ApiError.local('offline');
    const bytes = new Uint8Array(piece.size);
    const reader = response.body.getReader();
    let filled = 0;
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(silence);
      silence = setTimeout(abort, SILENCE_TIMEOUT_MS);
      bytes.set(chunk.value, filled);
      filled += chunk.value.length;
    }
    if (!(await matches(piece, bytes))) throw ApiError.local('offline');
    return bytes;
  } finally {
    clearTimeout(silence);
    signal.removeEventListener('abort', abort);
    abort();
  }
}
