import { spawn } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import getPort from 'get-port';
import { LANGUAGE_TOOL_HOME } from './language-tool-home';

const IDLE_MS = 60 * 60_000;
const START_MS = 120_000;
// Without the cache it builds a language's rules anew for every request.
const PROPERTIES =
  'pipelineCaching=true\nmaxPipelinePoolSize=8\npipelineExpireTimeInSeconds=3600\n';
// Its input closes when the backend ends, however that happens, and takes the server with it.
const UNTIL_INPUT_CLOSES = 'exec 3<&0; (read -r _ <&3; kill -9 $$) >/dev/null & exec java "$@"';

/** A LanguageTool server on loopback. It starts on first need and stops after an idle hour. */
export function createLanguageToolProcess() {
  let running: { url: Promise<string>; stop: AbortController } | undefined;
  const idle = setTimeout(stop, IDLE_MS).unref();

  async function start(stopping: AbortController): Promise<string> {
    const folder = await mkdtemp(path.join(tmpdir(), 'languagetool-'));
    const config = path.join(folder, 'server.properties');
    await writeFile(config, PROPERTIES);
    const port = await getPort();
    const java = [
      '-Xmx2g',
      '-XX:+UseSerialGC',
      // The optimising compiler doubles the work of a start, and short turns gain nothing from it.
      '-XX:TieredStopAtLevel=1',
      '-XX:+ExitOnOutOfMemoryError',
      '-cp',
      path.join(LANGUAGE_TOOL_HOME, '*'),
    ];
    const server = ['org.languagetool.server.HTTPServer', '--port', `${port}`, '--config', config];
    const child = spawn('sh', ['-c', UNTIL_INPUT_CLOSES, 'sh', ...java, ...server], {
      // Its log can quote the text checked, so it is read for the first line only.
      stdio: ['pipe', 'pipe', 'ignore'],
      signal: stopping.signal,
      killSignal: 'SIGKILL',
    });
    const tooSlow = setTimeout(() => stopping.abort(), START_MS);
    return new Promise<string>((resolve, reject) => {
      const ended = () => {
        if (running?.stop === stopping) running = undefined;
        reject(new Error('LanguageTool did not start; it needs Java 17 or later.'));
      };
      child.on('error', ended).on('exit', ended);
      createInterface(child.stdout).on('line', (line) => {
        if (line.includes('Server started')) resolve(`http://localhost:${port}`);
      });
    }).finally(() => {
      clearTimeout(tooSlow);
      return rm(folder, { recursive: true });
    });
  }

  function stop() {
    running?.stop.abort();
    running = undefined;
  }

  function url(): Promise<string> {
    idle.refresh();
    const stopping = new AbortController();
    return (running ??= { url: start(stopping), stop: stopping }).url;
  }
  return { url, stop };
}
