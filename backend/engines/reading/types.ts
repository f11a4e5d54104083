import type { Job } from '@/backend/engines/job';
import type { ManagedEngines } from '@/backend/engines/models/types';
import type { Recognition } from '@/schemas/recognition';
import type { TesseractData } from './alphabets';

export interface Reader extends ManagedEngines {
  /** The languages whose script an engine in reach reads. */
  languages(): Promise<Set<string>>;
  /** `lang` is a code of the language list, or `auto`. */
  read(
    image: Uint8Array,
    lang: string,
    job: Job,
    onPart?: (part: Recognition) => void,
  ): Promise<Recognition>;
}

export interface ReadRequest {
  image: Uint8Array;
  lang: string;
  data: TesseractData;
  /** The models' folders. Without them tesseract.js reads alone. */
  paddle?: { detector: string; recognizer: string };
}
