import type * as z from 'zod';
import { utcOffset } from '@/lib/clock';
import { useConnection } from '@/lib/connection';
import { errorReplySchema } from '@/schemas/errors';
import { SILENCE_TIMEOUT_MS } from '@/schemas/limits';
import { ApiError } from './api-error';
import { backendUrl } from './backend-url';

export interface Call<Reply, Part = never> {
  /** GET without a body and POST with one, unless given. */
  method?: 'GET' | 'POST' | 'DELETE';
  /** Sent as JSON, or as it is if it is bytes. */
  body?: object | Uint8Array<ArrayBuffer>;
  reply: z.ZodType<Reply>;
  /** Asks for a stream. Each part restarts the timeout. */
  parts?: { schema: z.ZodType<Part>; onPart: (part: Part) => void };
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** One HTTP call, with the token given. Throws only `ApiError`. */
export async function request<Reply, Part>(
  path: string,
  call: Call<Reply, Part>,
  token?: string,
): Promise<Reply> {
  const { body, signal, timeoutMs = SILENCE_TIMEOUT_MS } = call;
  if (signal?.aborted) throw ApiError.local('cancelled');
  if (!useConnection.getState().hasNetwork) throw ApiError.local('offline');

  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);
  const heard = () => {
    clearTimeout(timer);
    timer = setTimeout(abort, timeoutMs);
  };
  signal?.addEventListener('abort', abort);

  try {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(backendUrl + path, {
      method: call.method ?? (body ? 'POST' : 'GET'),
      body: isBytes ? body : JSON.stringify(body),
      headers: {
        Accept: call.parts ? 'application/x-ndjson' : 'application/json',
        'X-Utc-Offset': String(utcOffset()),
        ...(body && { 'Content-Type': isBytes ? 'application/octet-stream' : 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      // Only the token identifies a user.
      credentials: 'omit',
      signal: controller.signal,
    });
    const last = await readLines(response, call, heard);
    const refusal = errorReplySchema.safeParse(last).data?.error;
    if (refusal) throw new ApiError(refusal.code, refusal.message, refusal);
    const reply = call.reply.parse(last);
    noteBackend(true);
    return reply;
  } catch (error) {
    if (signal?.aborted) throw ApiError.local('cancelled');
    if (controller.signal.aborted) throw ApiError.local('timeout');
    // Anything but the contract, such as a Wi-Fi sign-in page, means that no backend answered.
    noteBackend(error instanceof ApiError);
    throw error instanceof ApiError ? error : ApiError.local('offline');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

function noteBackend(backendAnswers: boolean): void {
  if (useConnection.getState().backendAnswers !== backendAnswers) {
    useConnection.setState({ backendAnswers });
  }
}

/** Hands over each streamed part, and returns the closing value. */
async function readLines<Part>(
  response: Response,
  { parts }: Call<unknown, Part>,
  heard: () => void,
): Promise<unknown> {
  if (!parts || !response.ok || !response.body) return response.json();
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  let last: unknown;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    heard();
    const lines = (unfinished + decoder.decode(chunk.value, { stream: true })).split('\n');
    unfinished = lines.pop() ?? '';
    for (const line of lines) {
      const value = JSON.parse(line) as { part?: unknown };
      if (value.part === undefined) last = value;
      else parts.onPart(parts.schema.parse(value.part));
    }
  }
  return unfinished ? JSON.parse(unfinished) : last;
}
