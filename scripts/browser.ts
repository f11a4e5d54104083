import { spawnSync } from 'node:child_process';

/** `CHROMIUM_PATH`, or the Chromium on the PATH. Undefined lets Playwright use its own. */
export const findChromium = (): string | undefined =>
  process.env.CHROMIUM_PATH ||
  spawnSync('sh', ['-c', 'command -v chromium'], { encoding: 'utf8' }).stdout.trim() ||
  undefined;

export const browserLaunchOptions = (args: string[] = []) => ({
  executablePath: findChromium(),
  args: ['--disable-quic', ...args],
});
