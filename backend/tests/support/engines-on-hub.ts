import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { readConfig } from '@/backend/config';
import { createLog } from '@/backend/log';
import { packagePath } from '@/backend/paths';
import { createEngines } from '@/backend/services';

const standIn = (name) => packagePath('backend/tests/neural/fixtures', name);

/** Tiny trained models, under the names of the defaults that they stand in for. */
export const STAND_INS = {
  'Xenova/opus-mt-en-es': standIn('opus-mt-en-es'),
  'Xenova/opus-mt-es-en': standIn('opus-mt-es-en'),
  'Xenova/m2m100_418M': standIn('m2m100'),
};

export function scratchFolder(t) {
  const folder = mkdtempSync(path.join(tmpdir(), 'translator-models-'));
  t.after(() => rmSync(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** The backend's engines with no server around them, on an empty model folder unless one is given. */
export function startEngines(t, hub, env = {}) {
  const logged = [];
  let engines;
  t.after(async () => {
    await engines.closeEngines();
    hub.close();
  });
  const folder = scratchFolder(t);
  const settings = {
    HF_ENDPOINT: hub.url,
    HUB_WAIT_MS: '30000',
    MODEL_DIR: folder,
    DATA_DIR: folder,
    ...env,
  };
  const config = readConfig(settings, { sandbox: false });
  engines = createEngines(
    config,
    createLog((line) => logged.push(line)),
  );
  return { ...engines, config, logged };
}

/** Repeats a call, as the app does, for as long as it is answered with `preparing`. */
export async function whenPrepared(call) {
  for (let tries = 0; ; tries++) {
    try {
      return await call();
    } catch (error) {
      if (error.code !== 'preparing' || tries > 2_400) throw error;
      await sleep(50);
    }
  }
}
