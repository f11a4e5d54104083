import type { ErrorCode, ErrorReply } from '@/schemas/errors';

export type FailureDetails = Omit<ErrorReply['error'], 'code' | 'message'> & {
  retryAfterSeconds?: number;
};

/** An error of the HTTP contract. Its message is shown to the user. */
export class Failure extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: FailureDetails = {},
  ) {
    super(message);
  }
}
