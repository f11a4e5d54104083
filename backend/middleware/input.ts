import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';
import { Failure } from '@/backend/failure';
import { AUTO, findLanguage } from '@/schemas/languages';
import { countChars } from '@/schemas/limits';

export const limitBody = (maxSize: number) =>
  bodyLimit({
    maxSize,
    onError() {
      throw new Failure('too_large', `The request is larger than ${maxSize / 1_000_000} MB.`);
    },
  });

export function parseInput<Shape extends z.ZodType>(schema: Shape, input: unknown) {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message));
  throw new Failure('bad_request', problems.join('; '));
}

export async function readJson<Shape extends z.ZodType>(c: Context, schema: Shape) {
  const body: unknown = await c.req.json().catch((error: unknown) => {
    if (error instanceof SyntaxError) throw new Failure('bad_request', 'The body is not JSON.');
    throw error;
  });
  return parseInput(schema, body);
}

/** The language list's code for a tag such as `pt-BR`. */
export function knownLanguage(tag: string): string {
  const language = findLanguage(tag);
  if (!language) throw new Failure('unsupported_language', `"${tag}" is not a known language.`);
  return language.code;
}

export const knownLanguageOrAuto = (tag: string): string =>
  tag.toLowerCase() === AUTO ? AUTO : knownLanguage(tag);

export function limitChars(texts: string[], max: number): void {
  const length = texts.reduce((sum, text) => sum + countChars(text), 0);
  if (length > max) {
    throw new Failure('too_large', `The text has ${length} characters; the limit is ${max}.`);
  }
}
