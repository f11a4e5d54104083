import { startRefusingHub } from '@/backend/tests/support/refusing-hub';
import { startBuiltBackend } from '@/bench/backend';

/** One real backend, on the test models, for every browser test. */
export default async function startBackend() {
  const hub = await startRefusingHub();
  const backend = await startBuiltBackend({ HF_ENDPOINT: hub.url });
  // Loads the engines, so that no test pays for it.
  for (const target of ['es', 'fr']) {
    await backend.post('/translate', { source: 'auto', target, text: 'Good morning, my friend.' });
  }
  process.env.E2E_URL = backend.url;
  return async () => {
    await backend.close();
    hub.close();
  };
}
