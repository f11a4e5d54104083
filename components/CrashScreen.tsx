import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { reportError } from '@/lib/crash-reports';
import { useCommon } from '@/lib/strings';
import { useColors } from '@/lib/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const common = useCommon();
  useEffect(() => reportError(error), [error]);
  return (
    <View style={{ flex: 1, backgroundColor: useColors().page }}>
      <EmptyState
        icon="alert-triangle"
        tone="amber"
        title={common('crashTitle')}
        body={common('crashBody')}
      >
        <Button label={common('retry')} onPress={() => void retry()} />
      </EmptyState>
    </View>
  );
}
