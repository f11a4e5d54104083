import { PHRASES_FILE, phraseTableSchema } from '@/schemas/packs';
import { usePacks } from '../data/pack-store';
import { storage } from '../data/storage';

/** Each ready pack's everyday phrases, keyed by their English. A table that cannot be read is left out. */
export async function readPhraseTables() {
  await usePacks.loaded;
  const tables = await Promise.allSettled(
    Object.values(usePacks.getState().ready).flatMap(({ lang, basic, files }) =>
      files
        .filter(({ name }) => name === PHRASES_FILE)
        .map(async (file) => ({
          lang,
          basic,
          phrases: phraseTableSchema.parse(JSON.parse(await storage.readText(file))),
        })),
    ),
  );
  return tables.flatMap((table) => (table.status === 'fulfilled' ? [table.value] : []));
}
