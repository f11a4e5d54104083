import { createStore, delMany, promisifyRequest, set } from 'idb-keyval';

// A browser's AsyncStorage holds 5 MB, which a full history would take from the settings.
const database = createStore('translator-ai-tutor', 'records');

export const recordStorage = {
  keys: (prefix: string): Promise<string[]> =>
    database('readonly', (store) => {
      const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
      return promisifyRequest(store.getAllKeys(range)) as Promise<string[]>;
    }),
  // One range request is many times faster than a request for each key.
  read: (keys: string[]): Promise<(string | undefined)[]> =>
    database('readonly', async (store) => {
      const sorted = [...keys].sort();
      const range = IDBKeyRange.bound(sorted[0], sorted.at(-1));
      const [found, texts] = await Promise.all([
        promisifyRequest(store.getAllKeys(range)),
        promisifyRequest<string[]>(store.getAll(range)),
      ]);
      const byKey = new Map(found.map((key, index) => [key, texts[index]]));
      return keys.map((key) => byKey.get(key));
    }),
  write: (key: string, text: string): Promise<void> => set(key, text, database),
  remove: (keys: string[]): Promise<void> => delMany(keys, database),
};
