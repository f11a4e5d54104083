import { readFileSync, writeFileSync } from 'node:fs';
import { run } from './commands';

// Prebuild moves Expo and React Native into `dependencies`, which the installed backend would then
// pull in. It also cannot update a project that already has the keyboard, hence `--clean`.
const manifest = readFileSync('package.json');
try {
  run('expo', ['prebuild', '--clean', '--no-install', ...process.argv.slice(2)]);
} finally {
  writeFileSync('package.json', manifest);
}
