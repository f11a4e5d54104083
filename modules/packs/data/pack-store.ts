import * as z from 'zod';
import { create } from 'zustand';
import { request } from '@/lib/api';
import { createSavedStore } from '@/lib/storage/saved-store';
import { packListingSchema, packManifestSchema } from '@/schemas/packs';

const listSchema = z.array(packListingSchema);

export const usePacks = createSavedStore({
  key: 'packs',
  schema: z.object({
    /** What the backend offered when it was last asked. Null until it has answered once. */
    offered: listSchema.nullable(),
    /** Whole and checked. */
    ready: z.record(z.string(), packManifestSchema),
    /** Begun and not finished; null before the manifest came. With no download running, it failed. */
    unfinished: z.record(z.string(), packManifestSchema.nullable()),
  }),
  initial: { offered: null, ready: {}, unfinished: {} },
});
export type SavedPacks = ReturnType<typeof usePacks.getState>;

export type PackProblem = 'connection' | 'storage' | 'appTooOld' | 'server' | 'crowded';

export type Activity =
  | { phase: 'waiting' | 'preparing' | 'downloading'; progress: number }
  | { phase: 'failed'; problem: PackProblem };

/** What has happened to each pack since the app opened. */
export const useActivity = create<Record<string, Activity | undefined>>(() => ({}));

export async function refreshPackList(): Promise<void> {
  await usePacks.loaded;
  usePacks.setState({ offered: await request('/packs', { reply: listSchema }) });
}
