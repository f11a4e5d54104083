import * as z from 'zod';

export const usageSchema = z.object({
  count: z.int().min(0),
  /** Null for Pro. */
  limit: z.int().nullable(),
  resetsAt: z.iso.datetime(),
});
export type Usage = z.infer<typeof usageSchema>;

export const operationIdSchema = z.guid();
