import { AUTO } from '@/schemas/languages';

export type OfflinePlan =
  | { kind: 'ready'; source: string; confidence: number }
  | { kind: 'unclear' }
  /** `needs-pack` offers the download; `needs-connection` is for a language with no pack. */
  | { kind: 'needs-pack' | 'needs-connection'; lang: string };

export interface OfflineEngine {
  /** Resolves "auto" among the ready packs, and says whether they cover the pair. */
  plan(request: {
    source: string;
    target: string;
    text: string;
    hints: string[];
  }): Promise<OfflinePlan>;
  translate(
    text: string,
    pair: { source: string; target: string },
    signal: AbortSignal,
  ): Promise<{ text: string; basic?: boolean }>;
}

export const offlineEngine: OfflineEngine = {
  plan: ({ source, target }) =>
    Promise.resolve({ kind: 'needs-connection', lang: source === AUTO ? target : source }),
  translate: () => Promise.reject(new Error('No pack is installed.')),
};

export const deleteAllPacks = (): Promise<void> => Promise.resolve();
