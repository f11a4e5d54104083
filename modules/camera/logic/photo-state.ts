import type { BlocksResult, Problem } from '@/modules/translation';
import type { Row } from './blocks';
import type { FileFault } from './image-file';
import type { Photo } from './photo';
import type { Translations } from './photo-text';
import type { Slot } from './slots';

export type Stage = 'opening' | 'reading' | 'translating';

export type Trouble =
  | Problem
  | { kind: 'bad-file'; fault: FileFault }
  | { kind: 'no-text' }
  /** The phone cannot read this script, or seems to have misread it. */
  | { kind: 'needs-backend'; doubtful: boolean };

export interface PhotoState {
  photo?: Photo;
  /** Undefined once nothing is under way. */
  stage?: Stage;
  /** The share of a model that the backend has downloaded. */
  preparing?: number;
  trouble?: Trouble;
  readByBackend: boolean;
  cropped: boolean;
  rows: Row[];
  slots: Slot[];
  translations: Translations;
  result?: BlocksResult;
}
