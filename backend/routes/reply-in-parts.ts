import type { Context } from 'hono';
import type { Log } from '@/backend/log';
import { errorBody, toFailure } from '@/backend/middleware/errors';

const NDJSON = 'application/x-ndjson';
/** Loading an engine, or one slow sentence, can take longer than the app waits in silence. */
const HEARTBEAT_MS = 5_000;
/** Work that gives no part for this long may hang, so the app is left to time out. */
const USUAL_PATIENCE_MS = 30_000;

export const wantsParts = (c: Context): boolean => !!c.req.header('Accept')?.includes(NDJSON);

/**
 * Answers with JSON or, if asked, with `{part}` lines and then the whole reply. The stream opens
 * with the first part or heartbeat, so an earlier failure keeps its status; a later one is the
 * last line.
 */
export async function replyInParts<Part>(
  c: Context,
  log: Log,
  work: (emit: (part: Part) => void) => Promise<object>,
  patienceMs = USUAL_PATIENCE_MS,
): Promise<Response> {
  if (!wantsParts(c)) return c.json(await work(() => undefined));

  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();

  return new Promise((resolve, reject) => {
    let opened = false;
    let quietMs = 0;
    function write(text: string) {
      if (!opened) resolve(c.body(readable, 200, { 'Content-Type': NDJSON }));
      opened = true;
      // Writes fail once the client has left, and the request's signal already stops the work.
      writer.write(text).catch(() => undefined);
    }
    function send(line: object) {
      quietMs = 0;
      write(`${JSON.stringify(line)}\n`);
    }
    // A space, which the parser of the next line skips.
    const heartbeat = setInterval(() => {
      quietMs += HEARTBEAT_MS;
      if (quietMs <= patienceMs) write(' ');
    }, HEARTBEAT_MS);

    void work((part) => send({ part }))
      .finally(() => clearInterval(heartbeat))
      .then(send, (error: Error) =>
        opened ? send(errorBody(toFailure(error, c.req.raw, log))) : reject(error),
      )
      .then(() => writer.close().catch(() => undefined));
  });
}
