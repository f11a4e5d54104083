import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { createRecordStore } from '@/lib/storage/record-store';
import { createSavedStore } from '@/lib/storage/saved-store';
import { useToast } from '@/lib/toast';
import { historyItemSchema } from '@/schemas/records';
import { historyItem } from '@/tests/factories/records';

const openHistory = (limit = 500) =>
  createRecordStore({ name: 'history', schema: historyItemSchema, limit });
const openCounter = (options = {}) =>
  createSavedStore({
    key: 'counter',
    schema: z.object({ count: z.int() }),
    initial: { count: 0 },
    ...options,
  });
const ids = (store) => store.getState().items.map(({ id }) => id);
const setAside = async () =>
  (
    await AsyncStorage.multiGet(
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('set-aside/')),
    )
  ).map(([, text]) => text);

beforeEach(() => AsyncStorage.clear());

test('a full history of long texts reopens whole, one small key per record', async () => {
  const counter = openCounter();
  await counter.loaded;
  counter.setState({ count: 7 });
  const history = openHistory();
  const long = { sourceText: 'あ'.repeat(5000), translatedText: '語'.repeat(5000) };
  for (let number = 0; number < 505; number++) await history.put(historyItem(number, long));

  const [reopened, counterAgain] = [openHistory(), openCounter()];
  await Promise.all([reopened.load(), counterAgain.loaded]);
  expect(reopened.getState().items).toHaveLength(500);
  expect(reopened.getState().items[0]).toEqual(historyItem(504, long));
  expect(ids(reopened).at(-1)).toBe('item-5');
  expect(await AsyncStorage.getAllKeys()).toHaveLength(501);
  expect(counterAgain.getState().count).toBe(7);
});

test('only the newest records are read when only they are asked for', async () => {
  for (const number of [2, 0, 3, 1]) await openHistory().put(historyItem(number));
  const history = openHistory();
  await history.load(2);
  expect(ids(history)).toEqual(['item-3', 'item-2']);
  expect(history.getState().complete).toBe(false);
});

test('a damaged record is set aside and the others open', async () => {
  for (const number of [0, 1]) await openHistory().put(historyItem(number));
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(key, '{"version":1,"val');
  const history = openHistory();
  await history.load();
  expect(ids(history)).toEqual(['item-1']);
  expect(await setAside()).toEqual(['{"version":1,"val']);
});

test('what is removed or cleared during a load does not come back', async () => {
  for (const number of [0, 1]) await openHistory().put(historyItem(number));
  const history = openHistory();
  await Promise.all([history.load(), history.remove([historyItem(1)])]);
  expect(ids(history)).toEqual(['item-0']);

  const cleared = openHistory();
  await Promise.all([cleared.load(), cleared.clear()]);
  expect(ids(cleared)).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test.each(['not json', '{"version":1,"value":{"count":"x"}}', '{"version":9,"value":{"count":1}}'])(
  'an unreadable store is kept aside, not overwritten: %s',
  async (text) => {
    await AsyncStorage.setItem('counter', text);
    const counter = openCounter();
    await counter.loaded;
    expect(counter.getState().count).toBe(0);
    counter.setState({ count: 1 });
    await counter.saved();
    expect(await setAside()).toEqual([text]);
  },
);

test('an older version opens through its migrations', async () => {
  await AsyncStorage.setItem('counter', '{"version":1,"value":{"used":4}}');
  const counter = openCounter({ migrations: [({ used }) => ({ count: used })] });
  await counter.loaded;
  expect(counter.getState()).toEqual({ count: 4 });
});

test('a full store says so, and later saves still work', async () => {
  const history = openHistory();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await history.put(historyItem(0));
  expect(useToast.getState().toast.message).toMatch(/could not be saved/);
  await history.put(historyItem(1));
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);
});
