import * as z from 'zod';

export const identitySchema = z.object({ userId: z.string(), sessionToken: z.string() });
export type Identity = z.infer<typeof identitySchema>;
