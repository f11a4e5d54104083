import * as z from 'zod';
import { request } from '@/lib/api';
import { createSavedStore } from '@/lib/storage/saved-store';
import { featuresSchema } from '@/schemas/features';
import { languageSchema } from '@/schemas/translation';

const languagesSchema = z.array(languageSchema);

/** What the backend said it can do when it was last asked. Null until it has answered once. */
export const useCatalogue = createSavedStore({
  key: 'catalogue',
  schema: z.object({ languages: languagesSchema.nullable(), features: featuresSchema.nullable() }),
  initial: { languages: null, features: null },
});

/** Keeps the last answer when the backend gives none. */
export async function refreshCatalogue(): Promise<void> {
  await useCatalogue.loaded;
  await Promise.all([
    request('/languages', { reply: languagesSchema }),
    request('/features', { reply: featuresSchema }),
  ]).then(
    ([languages, features]) => useCatalogue.setState({ languages, features }),
    () => undefined,
  );
}
