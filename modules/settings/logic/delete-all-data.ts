import { reportError } from '@/lib/crash-reports';
import { showToast } from '@/lib/toast';
import { deleteAllPacks } from '@/modules/packs';
import { editText } from '@/modules/translator';
import { deleteAllChats } from '@/modules/tutor';
import { useBookmarks } from '@/state/bookmarks';
import { useHistory } from '@/state/history';
import { t } from '../strings';

export async function deleteAllData(): Promise<void> {
  editText('');
  try {
    await Promise.all([
      useHistory.clear(),
      useBookmarks.clear(),
      deleteAllChats(),
      deleteAllPacks(),
    ]);
    showToast(t('deleted'));
  } catch (error) {
    reportError(error);
    showToast(t('deleteFailed'));
  }
}
