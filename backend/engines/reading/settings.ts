import * as z from 'zod';

export const readerSettings = {
  TESSDATA_PREFIX: z
    .string()
    .default('/usr/share/tesseract-ocr/5/tessdata')
    .describe("Tesseract's language data, for reading photos"),
};
