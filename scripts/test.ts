import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import concurrently from 'concurrently';
import { QUIET_EXPO } from './commands';

function nodeTests(...folders: string[]): string {
  const files = folders.flatMap((folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.test.ts'))
      .map((name) => `${folder}/${name}`),
  );
  return `tsx --test --test-concurrency=2 --test-reporter=spec ${files.join(' ')}`;
}

const PREPARATION = { models: 'tsx scripts/test-models.ts', build: 'tsx scripts/build.ts' };

// Longest first, so that the last steps end together.
const STEPS = {
  backend: nodeTests('core/tests', 'backend/tests'),
  browser: 'playwright test',
  native: nodeTests('tests/native'),
  install: nodeTests('tests/install'),
  lint: 'eslint --max-warnings 0 .',
  app: 'jest --maxWorkers 2',
  types: 'tsc --project tsconfig.source.json',
};

/** Runs every command, also after a failure, and ends the program if one failed. */
async function runAll(commands: [name: string, command: string][], maxProcesses: number) {
  const { result } = concurrently(
    commands.map(([name, command]) => ({ name, command, env: QUIET_EXPO })),
    { maxProcesses },
  );
  const events = await result.catch((ended: Awaited<typeof result>) => ended);
  for (const { command, exitCode, timings } of events) {
    const outcome = exitCode === 0 ? 'passed' : 'FAILED';
    console.log(`${outcome} ${command.name} (${Math.round(timings.durationSeconds)} s)`);
  }
  if (events.some(({ exitCode }) => exitCode !== 0)) process.exit(1);
}

// npm test -- [step]...
const wanted = process.argv.slice(2);
const unknown = wanted.find((name) => !(name in STEPS));
if (unknown) throw new Error(`No step "${unknown}". Steps: ${Object.keys(STEPS).join(', ')}`);

await runAll(Object.entries(PREPARATION), 2);
await runAll(
  Object.entries(STEPS).filter(([name]) => wanted.length === 0 || wanted.includes(name)),
  Math.max(1, Math.min(4, availableParallelism() - 1)),
);
