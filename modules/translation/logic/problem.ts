import { ApiError } from '@/lib/api';
import { reportError } from '@/lib/crash-reports';

/** Why there is no result. None of these costs a translation. */
export type Problem =
  | { kind: 'limit' }
  | { kind: 'unclear' }
  | { kind: 'unsupported'; message: string; detectedLang?: string }
  | { kind: 'needs-pack' | 'needs-connection'; lang: string }
  | { kind: 'refused'; message: string }
  /** Worth a retry. */
  | { kind: 'failed'; message?: string };

export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.kind);
  }
}

export function toProblem(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (!(error instanceof ApiError)) {
    reportError(error);
    return { kind: 'failed' };
  }
  const { code, message, details } = error;
  if (code === 'daily_limit') return { kind: 'limit' };
  if (code === 'language_unclear') return { kind: 'unclear' };
  if (code === 'unsupported_language') {
    return { kind: 'unsupported', message, detectedLang: details.detectedLang };
  }
  const permanent = ['bad_request', 'too_large', 'unreadable_image'].includes(code);
  return { kind: permanent ? 'refused' : 'failed', message };
}
