import * as z from 'zod';

export const ERROR_STATUS = {
  bad_request: 400,
  unsupported_language: 400,
  unreadable_image: 400,
  invalid_receipt: 400,
  unauthorized: 401,
  pro_required: 403,
  not_found: 404,
  owned_by_other: 409,
  too_large: 413,
  language_unclear: 422,
  daily_limit: 429,
  rate_limited: 429,
  internal: 500,
  translation_failed: 502,
  preparing: 503,
  busy: 503,
  model_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReplySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    /** With `preparing`: the share of the model that has arrived. */
    progress: z.number().min(0).max(1).optional(),
    /** With `unsupported_language`: the source that was detected. */
    detectedLang: z.string().optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
