import { launchImageLibraryAsync } from 'expo-image-picker';
import { showToast } from '@/lib/toast';
import { t } from '../strings';

/** The system's picker needs no permission. Undefined if nothing was picked. */
export async function pickPhoto(): Promise<string | undefined> {
  try {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri;
  } catch {
    showToast(`${t('badFile')}. ${t('fault.notImage')}`);
    return undefined;
  }
}
