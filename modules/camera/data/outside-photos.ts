import { getPendingResultAsync } from 'expo-image-picker';
import { reportError } from '@/lib/crash-reports';
import { discardLeftovers } from './photo-files';

/** Android may end the app's activity while its gallery is open, and keeps the pick for later. */
export function watchOutsidePhotos(onPhoto: (uri: string) => void): () => void {
  let watching = true;
  getPendingResultAsync()
    .then((pending) => {
      const uri = pending && 'assets' in pending ? pending.assets?.[0]?.uri : undefined;
      if (!uri) discardLeftovers();
      else if (watching) onPhoto(uri);
    })
    .catch(reportError);
  return () => (watching = false);
}
