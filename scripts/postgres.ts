import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const DEBIAN = '/usr/lib/postgresql';
const NOBODY = 65_534;

/** A PostgreSQL server for a test or benchmark, on a socket in a temporary folder. */
export async function startPostgres() {
  const folder = mkdtempSync(path.join(tmpdir(), 'translator-pg-'));
  const debian = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((v) => `${DEBIAN}/${v}/bin`) : [];
  const env = { ...process.env, PATH: [...debian, process.env.PATH].join(':'), LC_ALL: 'C' };
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (owner.uid) chownSync(folder, NOBODY, NOBODY);
  const options = { ...owner, cwd: folder, env };
  execFileSync('initdb', ['-D', 'data', '-U', 'test', '-A', 'trust', '-E', 'UTF8', '-N'], options);

  let server: ChildProcess;
  const start = () =>
    new Promise<void>((resolve, reject) => {
      server = spawn('postgres', ['-D', 'data', '-k', folder, '-h', '', '-p', '5432'], options);
      let output = '';
      server.once('exit', () => reject(new Error(output)));
      server.stderr?.on('data', (text: Buffer) => {
        output += text.toString();
        if (output.includes('ready to accept connections')) resolve();
      });
    });

  /** Stops as a crash does: the next start recovers from the log. */
  async function crash() {
    if (server.kill('SIGQUIT')) await once(server, 'exit');
  }

  const url = `postgres://test@localhost:5432/postgres?host=${folder}`;
  async function connect() {
    const client = new pg.Client(url).on('error', () => undefined);
    await client.connect();
    return client;
  }

  await start();
  const close = () => crash().then(() => rmSync(folder, { recursive: true, force: true }));
  return { url, connect, start, crash, close };
}
