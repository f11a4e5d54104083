import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { useColors } from '@/lib/theme';

const LoadedScreen = lazy(() => import('./ui/CameraScreen'));

/** The camera's code is loaded when it is opened, not with the first screen. */
export function CameraScreen() {
  return (
    <Suspense fallback={<View style={{ flex: 1, backgroundColor: useColors().camera }} />}>
      <LoadedScreen />
    </Suspense>
  );
}
