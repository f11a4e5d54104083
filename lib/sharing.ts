import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';
import { common } from './strings';
import { showToast } from './toast';

export async function copyText(text: string): Promise<void> {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(common(copied ? 'copied' : 'copyFailed'));
}

/** Copies instead where there is no share sheet, as in most desktop browsers. */
export async function shareText(text: string): Promise<void> {
  try {
    await Share.share({ message: text });
  } catch (error) {
    const dismissed = error instanceof Error && error.name === 'AbortError';
    if (!dismissed) await copyText(text);
  }
}
