import { readdirSync } from 'node:fs';
import { attempt, run } from './commands';

const nodeTests = ['core/tests', 'backend/tests', 'tests/native', 'tests/install'].flatMap(
  (folder) =>
    readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.test.ts'))
      .map((name) => `${folder}/${name}`),
);

const STEPS: [name: string, command: string, ...args: string[]][] = [
  ['lint', 'eslint', '--max-warnings', '0', '.'],
  ['types', 'tsc', '--project', 'tsconfig.source.json'],
  ['app', 'jest', '--maxWorkers', '2'],
  ['backend', 'tsx', '--test', '--test-concurrency=2', '--test-reporter=spec', ...nodeTests],
  ['browser', 'playwright', 'test'],
];

// npm test -- [lint|types|app|backend|browser]...
const wanted = process.argv.slice(2);
run('tsx', ['scripts/test-models.ts']);
run('tsx', ['scripts/build.ts']);

const failed = STEPS.filter(([name, command, ...args]) => {
  if (wanted.length > 0 && !wanted.includes(name)) return false;
  console.log(`\n== ${name}`);
  return !attempt(command, args);
});
if (failed.length > 0) {
  console.error(`\nFailed: ${failed.map(([name]) => name).join(', ')}`);
  process.exitCode = 1;
}
