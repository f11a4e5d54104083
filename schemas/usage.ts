import * as z from 'zod';

export const usageSchema = z.object({
  count: z.int().min(0),
  /** Null for Pro. */
  limit: z.int().nullable(),
  resetsAt: z.iso.datetime(),
});
export type Usage = z.infer<typeof usageSchema>;

export const operationIdSchema = z.guid();

/** Minutes east of UTC. */
export const utcOffsetSchema = z.coerce.number<string>().int().min(-720).max(840);

export const usageReportSchema = z.object({
  /** The local day on which they were made. Those of an earlier day are not counted. */
  day: z.iso.date(),
  operationIds: z.array(operationIdSchema).max(1_000),
});
export type UsageReport = z.infer<typeof usageReportSchema>;
