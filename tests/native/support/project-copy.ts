import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { execute, projectFiles, scratchFolder } from './compiled';

const OWN_SETTINGS = /^(APP_|APPLE_|BACKEND_URL|BUILD_NUMBER|WITHOUT_ML_KIT)/;

/** Runs one of the project's tools, with none of this machine's build settings. */
export function runTool(cwd, [tool, ...args], settings = {}) {
  const tools = path.resolve('node_modules/.bin');
  const inherited = Object.entries(process.env).filter(([name]) => !OWN_SETTINGS.test(name));
  const env = {
    ...Object.fromEntries(inherited),
    PATH: `${tools}${path.delimiter}${process.env.PATH}`,
    ...{ EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', CI: '1' },
    ...settings,
  };
  return execute([tool, args], { cwd, env });
}

/** A copy of the project for prebuild to write in. */
export function copyProject(settings = {}, extraFiles = {}) {
  const root = scratchFolder();
  for (const file of projectFiles()) cpSync(file, path.join(root, file));
  for (const [file, text] of Object.entries(extraFiles)) writeFileSync(path.join(root, file), text);
  symlinkSync(path.resolve('node_modules'), path.join(root, 'node_modules'));

  const run = (...command) => runTool(root, command, settings);
  const json = async (...command) => JSON.parse((await run(...command, '--json')).stdout);
  const autolinking = (list, platform) => json('expo-modules-autolinking', list, '-p', platform);
  return {
    prebuild: () => run('tsx', 'scripts/phone-projects.ts'),
    read: (file) => readFileSync(path.join(root, file), 'utf8'),
    config: () => json('expo', 'config', '--type', 'public'),
    libraries: async (platform) =>
      (await autolinking('react-native-config', platform)).dependencies,
    modules: async (platform) => (await autolinking('resolve', platform)).modules,
  };
}
