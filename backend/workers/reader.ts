import { openPaddle, type Paddle } from '@/backend/engines/reading/paddle';
import { readPhoto } from '@/backend/engines/reading/read-photo';
import { openTesseract, type TesseractPool } from '@/backend/engines/reading/tesseract';
import type { ReadRequest } from '@/backend/engines/reading/types';
import { serveCalls } from '@/backend/engines/worker-host';

let paddle: Paddle | undefined;
let tesseract: TesseractPool | undefined;

serveCalls(async ({ image, lang, data, paddle: folders }: ReadRequest, { signal }) => {
  const engines = {
    paddle: folders && (paddle ??= await openPaddle(folders)),
    tesseract: (tesseract ??= openTesseract(data)),
    installed: data.names,
  };
  return readPhoto(image, lang, engines, signal);
});
