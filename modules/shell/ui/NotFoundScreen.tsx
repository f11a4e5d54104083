import { router } from 'expo-router';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useCommon } from '@/lib/strings';

export function NotFoundScreen() {
  const common = useCommon();
  return (
    <EmptyState icon="compass" title={common('notFoundTitle')}>
      <Button label={common('notFoundAction')} onPress={() => router.replace('/')} />
    </EmptyState>
  );
}
