import type { Context } from 'hono';
import type { Log } from '@/backend/log';
import { errorBody, toFailure } from '@/backend/middleware/errors';

const NDJSON = 'application/x-ndjson';

export const wantsParts = (c: Context): boolean => !!c.req.header('Accept')?.includes(NDJSON);

/**
 * Answers with JSON or, if asked, with `{part}` lines and then the whole reply. The stream opens
 * with the first part, so an earlier failure keeps its status; a later one is the last line.
 */
export async function replyInParts<Part>(
  c: Context,
  log: Log,
  work: (emit: (part: Part) => void) => Promise<object>,
): Promise<Response> {
  if (!wantsParts(c)) return c.json(await work(() => undefined));

  const { readable, writable } = new TextEncoderStream();
  const writer = writable.getWriter();
  // Writes fail once the client has left, and the request's signal already stops the work.
  const write = (line: object) => writer.write(`${JSON.stringify(line)}\n`).catch(() => undefined);

  return new Promise((resolve, reject) => {
    let opened = false;
    const send = (line: object) => {
      if (!opened) resolve(c.body(readable, 200, { 'Content-Type': NDJSON }));
      opened = true;
      void write(line);
    };
    void work((part) => send({ part }))
      .then(send, (error: Error) =>
        opened ? send(errorBody(toFailure(error, c.req.raw, log))) : reject(error),
      )
      .then(() => writer.close().catch(() => undefined));
  });
}
