import AsyncStorage from '@react-native-async-storage/async-storage';

export const recordStorage = {
  keys: async (prefix: string): Promise<string[]> =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  async read(keys: string[]): Promise<(string | undefined)[]> {
    const texts = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => texts.get(key) ?? undefined);
  },
  write: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
  remove: (keys: string[]): Promise<void> => AsyncStorage.multiRemove(keys),
};
