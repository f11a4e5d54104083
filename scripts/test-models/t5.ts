import { readConfig } from '@/backend/config';
import { createModelStore } from '@/backend/engines/models';
import { T5_SMALL } from '@/backend/engines/models/registry';
import { createCheckedModels } from '@/backend/engines/translation/checked-models';
import { createLog } from '@/backend/log';

// Downloaded, built and checked here, so that no test waits for that.
const config = readConfig({ ...process.env, MODEL_DIR: '.test-models' }, { sandbox: false });
const log = createLog(console.log);
const models = createModelStore({ config, log });
const checked = createCheckedModels({ config, log, models });
try {
  await checked.fetch(T5_SMALL);
} finally {
  checked.close();
  models.close();
}
