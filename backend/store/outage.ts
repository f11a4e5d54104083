import { DrizzleQueryError } from 'drizzle-orm';
import { Failure } from '@/backend/failure';
import type { Log } from '@/backend/log';

// SQLSTATE classes for bad data and bad statements, which a retry cannot cure.
const OUR_FAULT = /^(22|42)/;

/** `busy`, if the database is down, full, or lost a race between two requests. */
export function outageOf(error: unknown, log: Log): Failure | undefined {
  if (!(error instanceof DrizzleQueryError)) return undefined;
  const cause: NodeJS.ErrnoException | undefined = error.cause;
  if (OUR_FAULT.test(cause?.code ?? '')) return undefined;
  log.info(`The database did not answer a query (${cause?.code ?? 'no connection'}).`);
  return new Failure('busy', 'The server is busy. Try again in a moment.', {
    retryAfterSeconds: 2,
  });
}
