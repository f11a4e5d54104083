#!/usr/bin/env node
import { Command } from 'commander';
import { findLanguage } from '@/schemas/languages';
import { readConfig, settingsSchema } from './config';
import type { ManagedEngines } from './engines/models/types';
import { createLog } from './log';
import { startServer } from './server';
import { createEngines } from './services';

const print = (line: string) => void process.stdout.write(`${line}\n`);
const log = createLog(print);

async function serve({ sandbox = false }: { sandbox?: boolean }) {
  const server = await startServer(readConfig(process.env, { sandbox }), log);
  print(`Translator AI Tutor is at ${server.url}${sandbox ? ' (sandbox store)' : ''}`);
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (closing ??= server.close().then(() => process.exit())));
  }
}

async function forEachJob(run: (engines: ManagedEngines) => Promise<void>) {
  const { managed, closeEngines } = createEngines(readConfig(process.env, { sandbox: false }), log);
  try {
    for (const engines of managed) await run(engines);
  } finally {
    await closeEngines();
  }
}

async function fetchModels(tags: string[]) {
  const languages = tags
    .flatMap((tag) => tag.split(',').filter(Boolean))
    .map(
      (tag) =>
        findLanguage(tag)?.code ??
        program.error(`"${tag}" is not a known language code, such as es or pt-BR.`),
    );
  await forEachJob((engines) => engines.fetchModels(languages));
}

const checkModels = () =>
  forEachJob(async (engines) => {
    for (const { engine, state, detail } of await engines.check()) {
      print(`${state.padEnd(15)} ${engine}${detail ? `: ${detail}` : ''}`);
      if (state === 'failed') process.exitCode = 1;
    }
  });

function settingsHelp(): string {
  const rows = Object.entries(settingsSchema.shape).map(([name, schema]) => {
    const fallback: unknown = schema.safeParse(undefined).data;
    const suffix = fallback === undefined ? '' : ` (default: ${JSON.stringify(fallback)})`;
    return `  ${name.padEnd(26)} ${schema.description ?? ''}${suffix}`;
  });
  return `\nSettings (environment variables):\n${rows.join('\n')}`;
}

const program = new Command('translator-ai-tutor')
  .description('The backend and browser build of Translator AI Tutor')
  .addHelpText('afterAll', settingsHelp);
program
  .command('serve')
  .description('serve the API and the browser app')
  .option('--sandbox', 'accept free test purchases; never use it in production')
  .action(serve);
const models = program.command('models').description('download and check models');
models
  .command('fetch <languages...>')
  .description('download the models for these codes (es fr) ahead of time')
  .action(fetchModels);
models
  .command('check')
  .description('list each engine and whether it passes its check')
  .action(checkModels);

await program.parseAsync().catch((error: Error) => program.error(error.message));
