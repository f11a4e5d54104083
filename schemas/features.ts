import * as z from 'zod';

/** What this backend can do, so that no screen promises more. */
export const featuresSchema = z.object({
  languageCount: z.int(),
  tutorConverses: z.boolean(),
  /** Languages in which the tutor corrects. */
  tutorLanguages: z.array(z.string()),
  sandbox: z.boolean(),
});
export type Features = z.infer<typeof featuresSchema>;
