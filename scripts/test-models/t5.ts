import { readConfig } from '@/backend/config';
import { createModelStore } from '@/backend/engines/models';
import { T5_SMALL } from '@/backend/engines/models/registry';
import { runnableFiles } from '@/backend/engines/neural';
import { createLog } from '@/backend/log';

const config = readConfig({ ...process.env, MODEL_DIR: '.test-models' }, { sandbox: false });
const models = createModelStore({ config, log: createLog(console.log) });
await runnableFiles({ dir: await models.fetch(T5_SMALL), architecture: 't5' });
models.close();
