import { openAccounts, type Accounts } from './accounts';
import type { Config } from './config';
import { createModelStore } from './engines/models';
import { createPacks } from './engines/packs';
import { createReader } from './engines/reading';
import { createTranslator } from './engines/translation';
import { createTutor } from './engines/tutor';
import type { Log } from './log';

export function createEngines(config: Config, log: Log) {
  const models = createModelStore({ config, log });
  const translator = createTranslator({ config, log, models });
  const reader = createReader({ config, log, models });
  const tutor = createTutor({ config, log, models, translator });
  const packs = createPacks({ config, log, models, translator });
  const managed = [translator, reader, tutor];
  async function closeEngines() {
    models.close();
    await Promise.all(managed.map((engines) => engines.close()));
  }
  return { translator, reader, tutor, packs, managed, closeEngines };
}

export type Services = ReturnType<typeof createEngines> & {
  config: Config;
  log: Log;
  accounts: Accounts;
};

export async function openServices(config: Config, log: Log): Promise<Services> {
  const engines = createEngines(config, log);
  // Loads the last-used model while the database opens.
  void engines.translator.warmUp();
  try {
    return { ...engines, config, log, accounts: await openAccounts({ config, log }) };
  } catch (error) {
    await engines.closeEngines();
    throw error;
  }
}
