import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { nowIso } from '@/lib/clock';
import { reportError } from '@/lib/crash-reports';
import { reportFailedSave, seal, SET_ASIDE, unseal, type Format } from './envelope';

/**
 * A zustand store kept under one key. Await `loaded` before reading or changing it, and `saved()`
 * where the next step must not outrun the write.
 */
export function createSavedStore<State extends object>(
  options: Format<State> & { key: string; initial: State },
) {
  const { key, initial } = options;
  const useStore = create<State>(() => initial);
  let writing = Promise.resolve();

  async function load() {
    const text = await AsyncStorage.getItem(key);
    if (text !== null) {
      const stored = unseal(options, text);
      if (stored) useStore.setState(stored, true);
      else {
        await AsyncStorage.setItem(`${SET_ASIDE}${key}/${nowIso()}`, text);
        await AsyncStorage.removeItem(key);
      }
    }
    // Not reached after a failed read, so defaults never replace what could not be read.
    useStore.subscribe((state) => {
      writing = AsyncStorage.setItem(key, seal(options, state)).catch(reportFailedSave);
    });
  }

  return Object.assign(useStore, { loaded: load().catch(reportError), saved: () => writing });
}
