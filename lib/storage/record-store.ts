import { create } from 'zustand';
import { reportError } from '@/lib/crash-reports';
import { reportFailedSave, seal, SET_ASIDE, unseal, type Format } from './envelope';
import { recordStorage } from './record-storage';

interface Dated {
  id: string;
  createdAt: string;
}

const newestFirst = (a: Dated, b: Dated) =>
  Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt);

/**
 * A zustand list, newest first, stored one key per record and read only when a screen asks.
 * A record's `id` and `createdAt` make its key, so they never change.
 */
export function createRecordStore<Item extends Dated>(
  options: Format<Item> & { name: string; limit?: number },
) {
  const { name, limit = Infinity } = options;
  const prefix = `${name}/`;
  const keyOf = (item: Dated) => `${prefix}${item.createdAt}/${item.id}`;
  const idOf = (key: string) => key.slice(key.lastIndexOf('/') + 1);
  const storedKeys = async () => (await recordStorage.keys(prefix)).sort().reverse();

  /** `complete` once every stored record is in `items`. */
  const useStore = create(() => ({ items: [] as Item[], complete: false }));
  const items = () => useStore.getState().items;
  const removedIds = new Set<string>();
  let clearings = 0;

  // Storage sees changes in the order that they were made.
  let queue = Promise.resolve();
  const enqueue = (work: () => Promise<void>, onError = reportFailedSave) =>
    (queue = queue.then(work).catch(onError));

  async function read(keys: string[]): Promise<Item[]> {
    const texts = keys.length ? await recordStorage.read(keys) : [];
    const found: Item[] = [];
    for (const [index, key] of keys.entries()) {
      const text = texts[index];
      if (text === undefined) continue;
      const item = unseal(options, text);
      if (item) found.push(item);
      else await setAside(key, text).catch(reportError);
    }
    return found;
  }

  async function setAside(key: string, text: string) {
    await recordStorage.write(SET_ASIDE + key, text);
    await recordStorage.remove([key]);
  }

  /** Reads the newest `count` records, or all of them. */
  function load(count = Infinity): Promise<void> {
    const clearingsBefore = clearings;
    return enqueue(async () => {
      if (useStore.getState().complete) return;
      const keys = await storedKeys();
      const heldIds = () => new Set([...items().map(({ id }) => id), ...removedIds]);
      const heldBefore = heldIds();
      const found = await read(keys.slice(0, count).filter((key) => !heldBefore.has(idOf(key))));
      if (clearings !== clearingsBefore) return;
      const held = heldIds();
      const merged = [...items(), ...found.filter(({ id }) => !held.has(id))].sort(newestFirst);
      useStore.setState({ items: merged.slice(0, limit), complete: keys.length <= count });
    }, reportError);
  }

  function put(item: Item): Promise<void> {
    const others = items().filter(({ id }) => id !== item.id);
    const mayExceedLimit = limit < Infinity && others.length === items().length;
    removedIds.delete(item.id);
    useStore.setState({ items: [item, ...others].sort(newestFirst).slice(0, limit) });
    return enqueue(async () => {
      await recordStorage.write(keyOf(item), seal(options, item));
      const surplus = mayExceedLimit ? (await storedKeys()).slice(limit) : [];
      if (surplus.length) await recordStorage.remove(surplus);
    });
  }

  function remove(gone: Item[]): Promise<void> {
    for (const { id } of gone) removedIds.add(id);
    useStore.setState({ items: items().filter(({ id }) => !removedIds.has(id)) });
    return enqueue(async () => {
      if (gone.length) await recordStorage.remove(gone.map(keyOf));
    });
  }

  function clear(): Promise<void> {
    clearings++;
    useStore.setState({ items: [], complete: true });
    return enqueue(async () => {
      const keys = [...(await storedKeys()), ...(await recordStorage.keys(SET_ASIDE + prefix))];
      if (keys.length) await recordStorage.remove(keys);
    });
  }

  return Object.assign(useStore, { load, put, remove, clear });
}
