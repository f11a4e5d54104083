import * as z from 'zod';
import { createSavedStore } from '@/lib/storage/saved-store';
import type { PairChoice } from '@/modules/translation';
import { AUTO } from '@/schemas/languages';
import { useSettings } from '@/state/settings';

/** People type from their own language and photograph into it, so the camera keeps its own pair. */
export const useSavedPair = createSavedStore({
  key: 'camera-pair',
  schema: z.object({ source: z.string(), target: z.string().nullable() }),
  initial: { source: AUTO, target: null },
});

export function cameraPair(): PairChoice {
  const { source, target } = useSavedPair.getState();
  return { source, target: target ?? useSettings.getState().nativeLang };
}

export function useCameraPair(): PairChoice {
  const { source, target } = useSavedPair();
  const nativeLang = useSettings((settings) => settings.nativeLang);
  return { source, target: target ?? nativeLang };
}
