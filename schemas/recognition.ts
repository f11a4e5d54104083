import * as z from 'zod';

const pointSchema = z.tuple([z.number(), z.number()]);
export type Point = z.infer<typeof pointSchema>;

export const recognizedLineSchema = z.object({
  text: z.string(),
  /**
   * Pixels of the image after EXIF orientation, before `rotation`. Clockwise from the corner that
   * is the line's top left once its glyphs stand upright; a vertical line is taller than wide.
   */
  corners: z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]),
});
export type RecognizedLine = z.infer<typeof recognizedLineSchema>;

export const recognitionSchema = z.object({
  width: z.int(),
  height: z.int(),
  /** The further clockwise turn that makes the text upright. */
  rotation: z.literal([0, 90, 180, 270]),
  lines: z.array(recognizedLineSchema),
});
export type Recognition = z.infer<typeof recognitionSchema>;

export const MAX_IMAGE_BYTES = 25_000_000;
export const MAX_IMAGE_PIXELS = 210_000_000;
