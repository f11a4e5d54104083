import type { ModelFile } from '@/core/decoder/model';
import type { PackFile } from '@/schemas/packs';

/** Files are kept under their SHA-256, so packs share what is equal and a new one overwrites nothing. */
export interface PackStorage {
  readPiece(file: PackFile, index: number): Promise<Uint8Array<ArrayBuffer> | undefined>;
  writePiece(file: PackFile, index: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readText(file: PackFile): Promise<string>;
  removeAllBut(kept: Set<string>): Promise<void>;
}

export type ModelFiles = Record<ModelFile, PackFile>;

export interface SentenceTask {
  model: ModelFiles;
  sentence: string;
  pair: { source: string; target: string };
}

/** Runs a pack's model on this platform's ONNX Runtime. */
export interface Runtime {
  /** Gets whatever else the runtime needs to work with no network. */
  prepare(): Promise<void>;
  translate(task: SentenceTask, signal: AbortSignal): Promise<string>;
}
