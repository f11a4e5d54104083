import type * as z from 'zod';
import { reportError } from '@/lib/crash-reports';
import { common } from '@/lib/strings';
import { showToast } from '@/lib/toast';

export interface Format<Value> {
  schema: z.ZodType<Value>;
  /** Entry `n` turns version `n + 1` into the next. With none, the format is at version 1. */
  migrations?: ((value: unknown) => unknown)[];
}

/** What cannot be read is moved under this prefix, where nothing overwrites it. */
export const SET_ASIDE = 'set-aside/';

export const seal = <Value>({ migrations = [] }: Format<Value>, value: Value): string =>
  JSON.stringify({ version: migrations.length + 1, value });

/** Undefined for damaged text, and for a version that this release does not know. */
export function unseal<Value>({ schema, migrations = [] }: Format<Value>, text: string) {
  try {
    const { version, value } = JSON.parse(text) as { version: number; value: unknown };
    if (!(version >= 1 && version <= migrations.length + 1)) return undefined;
    return schema.parse(migrations.slice(version - 1).reduce((old, step) => step(old), value));
  } catch {
    return undefined;
  }
}

export function reportFailedSave(error: unknown): void {
  showToast(common('saveFailed'));
  reportError(error);
}
