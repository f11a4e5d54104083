import type { Job } from '@/backend/engines/job';
import type { ManagedEngines } from '@/backend/engines/models/types';
import type { Recognition } from '@/schemas/recognition';

export interface Reader extends ManagedEngines {
  /** The languages whose script an engine in reach reads. */
  languages(): Promise<Set<string>>;
  /** `lang` is a code of the language list, or `auto`. */
  read(image: Uint8Array, lang: string, job: Job): Promise<Recognition>;
}
