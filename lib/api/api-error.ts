import { defineStrings } from '@/lib/i18n';
import type { ErrorCode, ErrorReply } from '@/schemas/errors';

const { t } = defineStrings('api', {
  offline: 'No connection to the server.',
  timeout: 'The server took too long to answer.',
  cancelled: 'Cancelled.',
});

type LocalCode = 'offline' | 'timeout' | 'cancelled';

/** A call that failed. Its message can be shown as it is. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | LocalCode,
    message: string,
    readonly details: Omit<ErrorReply['error'], 'code' | 'message'> = {},
  ) {
    super(message);
  }

  static local = (code: LocalCode): ApiError => new ApiError(code, t(code));

  /** The backend gave no answer, as opposed to a refusal. */
  get unanswered(): boolean {
    return this.code === 'offline' || this.code === 'timeout';
  }
}
