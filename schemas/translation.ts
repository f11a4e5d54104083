import * as z from 'zod';
import { MAX_PHOTO_BLOCKS } from './limits';
import { operationIdSchema, usageSchema } from './usage';

export const languageTagSchema = z.string().min(2).max(35);
const hintsSchema = z.array(languageTagSchema).max(10).optional();

export const languageSchema = z.object({
  code: z.string(),
  name: z.string(),
  supportsSpeech: z.boolean(),
  supportsOcr: z.boolean(),
  offlineAvailable: z.boolean(),
  /** Some engines work one way only. */
  asSource: z.boolean(),
  asTarget: z.boolean(),
});
export type Language = z.infer<typeof languageSchema>;

export const detectRequestSchema = z.object({ text: z.string(), hints: hintsSchema });

export const detectionSchema = z.object({
  detectedLang: z.string().nullable(),
  confidence: z.number().min(0).max(1),
});
export type Detection = z.infer<typeof detectionSchema>;

const pairFields = { source: languageTagSchema, target: languageTagSchema, hints: hintsSchema };

const outcomeSchema = detectionSchema.extend({
  engine: z.enum(['online', 'ai']),
  basic: z.literal(true).optional(),
  /** The text was already in the target language or had no words, and cost nothing. */
  unchanged: z.literal(true).optional(),
});
export type TranslationOutcome = z.infer<typeof outcomeSchema>;

export const translateRequestSchema = z.object({
  ...pairFields,
  text: z.string().refine((text) => text.trim() !== '', 'There is no text to translate'),
  operationId: operationIdSchema.optional(),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const translateReplySchema = outcomeSchema.extend({ text: z.string(), usage: usageSchema });
export type TranslateReply = z.infer<typeof translateReplySchema>;

/** Streamed while a text is translated: how many of its sentences are done. */
export const translatePartSchema = z.object({ done: z.int() });
export type TranslatePart = z.infer<typeof translatePartSchema>;

export const blockSchema = z.object({ id: z.string().min(1).max(64), text: z.string() });
export type TextBlock = z.infer<typeof blockSchema>;

export const blocksRequestSchema = z.object({
  ...pairFields,
  operationId: operationIdSchema.optional(),
  /** Translated roughly in this order, so the most prominent go first. */
  blocks: z
    .array(blockSchema)
    .min(1)
    .max(MAX_PHOTO_BLOCKS)
    .refine((blocks) => new Set(blocks.map(({ id }) => id)).size === blocks.length, {
      message: 'Block ids must be unique',
    }),
});
export type BlocksRequest = z.infer<typeof blocksRequestSchema>;

/** Also the streamed part. A block already in the target language comes back `unchanged`. */
export const translatedBlockSchema = blockSchema.extend({ unchanged: z.literal(true).optional() });
export type TranslatedBlock = z.infer<typeof translatedBlockSchema>;

export const blocksReplySchema = outcomeSchema.extend({
  blocks: z.array(translatedBlockSchema),
  usage: usageSchema,
});
export type BlocksReply = z.infer<typeof blocksReplySchema>;
