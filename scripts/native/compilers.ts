import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

const HOME =
  process.env.NATIVE_COMPILERS_DIR ?? path.join(homedir(), '.cache/translator-ai-tutor/compilers');

/** A conda environment. */
export const KOTLIN_HOME = path.join(HOME, 'kotlin');
/** A Debian 13 system, since Debian 12 has no Swift. */
export const SWIFT_ROOT = path.join(HOME, 'swift');

/** Written last, so that an interrupted install does not count. */
export const readyMark = (folder: string): string => `${folder}.ready`;
export const isInstalled = (folder: string): boolean => existsSync(readyMark(folder));

export type Command = [program: string, args: string[]];

export const withKotlin = (...command: string[]): Command => [
  'env',
  [`CONDA_PREFIX=${KOTLIN_HOME}`, `PATH=${KOTLIN_HOME}/bin:${process.env.PATH}`, ...command],
];

/** What the command mounts is seen by it alone and goes with it, even if it is killed. */
export const withPrivateMounts = (...command: string[]): Command => [
  'unshare',
  ['--mount', '--propagation', 'private', ...command],
];

/** Runs in `folder`, a path inside the Swift system. */
export const withSwift = (folder: string, ...command: string[]): Command =>
  withPrivateMounts(
    ...[`--root=${SWIFT_ROOT}`, `--wd=${folder}`, '--mount-proc'],
    ...['env', '-i', 'PATH=/usr/bin', 'HOME=/root', ...command],
  );
