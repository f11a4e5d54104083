import { homedir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { accountSettings } from './accounts/settings';
import { modelSettings } from './engines/models/settings';
import { readerSettings } from './engines/reading/settings';
import { tutorSettings } from './engines/tutor/settings';

const home = path.join(homedir(), '.translator-ai-tutor');

/** Keys are environment variables; `--help` prints their descriptions. */
export const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1').describe('Address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787).describe('Port to listen on'),
  DATA_DIR: z.string().default(path.join(home, 'data')).describe('Embedded database and keys'),
  MODEL_DIR: z.string().default(path.join(home, 'models')).describe('Downloaded models'),
  ...accountSettings,
  ...modelSettings,
  ...readerSettings,
  ...tutorSettings,
});

export type Config = z.infer<typeof settingsSchema> & { sandbox: boolean };

export function readConfig(env: NodeJS.ProcessEnv, flags: { sandbox: boolean }): Config {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) throw new Error(`Invalid settings:\n${z.prettifyError(parsed.error)}`);
  return { ...parsed.data, ...flags };
}
