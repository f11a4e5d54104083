import { Failure } from '@/backend/failure';

export const busy = () =>
  new Failure('busy', 'The server is busy. Try again in a moment.', { retryAfterSeconds: 2 });

export const translationFailed = () =>
  new Failure('translation_failed', 'This text could not be translated. Try rewording it.');
