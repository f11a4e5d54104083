import type { ErrorHandler } from 'hono';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';
import { outageOf } from '@/backend/store/outage';
import { ERROR_STATUS, type ErrorReply } from '@/schemas/errors';

export function toFailure(error: unknown, request: Request, log: Log): Failure {
  if (error instanceof Failure) return error;
  const outage = outageOf(error, log);
  if (outage) return outage;
  if (request.signal.aborted) return new Failure('bad_request', 'The connection was closed.');
  log.fault(`${request.method} ${new URL(request.url).pathname}`, error);
  return new Failure('internal', 'Something went wrong on the server. Try again.');
}

export function errorBody({ code, message, details }: Failure): ErrorReply {
  const { retryAfterSeconds: _, ...fields } = details;
  return { error: { code, message, ...fields } };
}

export const replyWithError =
  (log: Log): ErrorHandler =>
  (error, c) => {
    const failure = toFailure(error, c.req.raw, log);
    const { retryAfterSeconds } = failure.details;
    if (retryAfterSeconds) c.header('Retry-After', String(Math.ceil(retryAfterSeconds)));
    return c.json(errorBody(failure), ERROR_STATUS[failure.code]);
  };
