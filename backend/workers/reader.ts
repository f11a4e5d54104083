import { openPaddle, type Paddle } from '@/backend/engines/reading/paddle';
import { readPhoto } from '@/backend/engines/reading/read-photo';
import { openTesseract, type TesseractPool } from '@/backend/engines/reading/tesseract';
import type { ReadRequest } from '@/backend/engines/reading/types';
import { serveCalls } from '@/backend/engines/worker-host';
import type { Recognition } from '@/schemas/recognition';

let paddle: Paddle | undefined;
let tesseract: TesseractPool | undefined;

serveCalls<ReadRequest, Recognition, Recognition>(
  async ({ image, lang, data, paddle: folders }, { signal }, emit) => {
    const engines = {
      paddle: folders && (paddle ??= await openPaddle(folders)),
      tesseract: (tesseract ??= openTesseract(data)),
      installed: data.names,
    };
    return readPhoto(image, lang, engines, signal, emit);
  },
);
