import * as SecureStore from 'expo-secure-store';

export const secrets = {
  read: (key: string): Promise<string | null> => SecureStore.getItemAsync(key),
  write: (key: string, text: string): Promise<void> =>
    SecureStore.setItemAsync(key, text, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK }),
};
