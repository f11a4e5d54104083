import AsyncStorage from '@react-native-async-storage/async-storage';

// Browsers have no keychain.
export const secrets = {
  read: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  write: (key: string, text: string): Promise<void> => AsyncStorage.setItem(key, text),
};
