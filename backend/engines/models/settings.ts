import * as z from 'zod';

export const modelSettings = {
  HF_ENDPOINT: z
    .url({ protocol: /^https?$/ })
    .transform((url) => url.replace(/\/+$/, ''))
    .default('https://huggingface.co')
    .describe('The model hub, or a mirror of it'),
  HUB_WAIT_MS: z.coerce
    .number()
    .int()
    .min(1)
    .max(60_000)
    .default(3_000)
    .describe('How long a request waits for the hub; a download may be silent ten times as long'),
  MODEL_MEMORY_MB: z.coerce
    .number()
    .int()
    .positive()
    .default(3_000)
    .describe('Memory for loaded models, without the tutor'),
};
