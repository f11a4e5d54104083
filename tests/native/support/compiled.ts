import { execFile, execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import {
  isInstalled,
  KOTLIN_HOME,
  SWIFT_ROOT,
  withKotlin,
  withSwift,
} from '@/scripts/native/compilers';

const skipWithout = (name, folder) =>
  !isInstalled(folder) &&
  `no ${name} compiler; install it with: npx tsx scripts/native-compilers.ts`;
export const noKotlin = skipWithout('Kotlin', KOTLIN_HOME);
export const noSwift = skipWithout('Swift', SWIFT_ROOT);

export function execute([program, args], { input = '', ...options } = {}) {
  const running = promisify(execFile)(program, args, { maxBuffer: 2 ** 28, ...options });
  running.child.stdin.on('error', () => {}).end(input);
  return running;
}

/** The project's own files, committed or not. */
export const projectFiles = (...patterns) =>
  execFileSync('git', ['ls-files', '-zco', '--exclude-standard', '--', ...patterns])
    .toString()
    .split('\0')
    .filter((file) => existsSync(file));

export function scratchFolder(parent = tmpdir()) {
  const folder = mkdtempSync(path.join(parent, 'translator-native-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Copies files into the Swift system, which sees nothing outside itself. */
export function swiftWorkspace(files) {
  const folder = scratchFolder(path.join(SWIFT_ROOT, 'tmp'));
  for (const file of files) cpSync(file, path.join(folder, file));
  const inside = `/${path.relative(SWIFT_ROOT, folder)}`;
  return { folder, command: (...command) => withSwift(inside, ...command) };
}

export const kotlinc = (...args) => withKotlin('kotlinc', '-language-version', '2.1', ...args);

/** Plays each list of steps on a new keyboard, and gives the state after every step. */
const playerOf = (driver) => async (scripts) => {
  const toLine = (step) =>
    Object.entries(step)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
  const lines = scripts.flatMap((steps) => [{ do: 'restart' }, ...steps]).map(toLine);
  const { stdout } = await execute(driver, { input: lines.join('\n') });
  const states = stdout.split('\n').map((line) => Object.fromEntries(new URLSearchParams(line)));
  return scripts.map((steps) => states.splice(0, steps.length + 1).slice(1));
};

export async function compileKotlinKeyboard() {
  const jar = path.join(scratchFolder(), 'driver.jar');
  const sources = projectFiles('modules/keyboard/android/*/core/*.kt', 'tests/native/support/*.kt');
  await execute(kotlinc(...sources, '-include-runtime', '-d', jar));
  return { play: playerOf(withKotlin('java', '-jar', jar)) };
}

export async function compileSwiftKeyboard() {
  const sources = projectFiles(
    'targets/keyboard/core',
    'targets/keyboard/services',
    'tests/native/support/*.swift',
  );
  const { folder, command } = swiftWorkspace(sources);
  await execute(command('swiftc', '-swift-version', '5', ...sources, '-o', 'driver'));
  return { folder, play: playerOf(command('./driver')) };
}
