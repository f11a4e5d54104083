import { z } from 'zod';

/** A runnable model is these four files, on the backend and in an offline pack alike. */
export const MODEL_FILES = [
  'model.json',
  'tokenizer.json',
  'encoder.onnx',
  'decoder.onnx',
] as const;
export type ModelFile = (typeof MODEL_FILES)[number];

/** Changes whenever the files, or the inputs and outputs of a built graph, do. */
export const MODEL_FORMAT = 1;

/** `model.json` */
export const modelCardSchema = z.object({
  format: z.literal(MODEL_FORMAT),
  architecture: z.enum(['t5', 'marian', 'm2m100']),
  graphs: z.enum(['built', 'stock']),
  layers: z.int(),
  heads: z.int(),
  headSize: z.int(),
  startToken: z.int(),
  endToken: z.int(),
  padToken: z.int(),
});
export type ModelCard = z.infer<typeof modelCardSchema>;
export type Architecture = ModelCard['architecture'];

/** Marian's table of positions ends here, and T5 was trained on no more. */
export const MAX_POSITIONS = 512;

/** In a built graph's `distances` input: the key at this place is not attended to. */
export const HIDDEN = -1;
/** Added to a score or logit, it rules that choice out. */
export const NEVER = -1e9;
