import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { openPaywall } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import { useStanding } from '../logic/standing';
import { useT } from '../strings';

interface ProGateProps {
  reason: 'tutor' | 'keyboard';
  children: ReactNode;
}

/** A free user gets the paywall once for each visit, and a locked page behind it. */
export function ProGate({ reason, children }: ProGateProps) {
  const t = useT();
  const common = useCommon();
  const standing = useStanding();
  const focused = useIsFocused();
  const navigation = useNavigation();
  const visitedAt = useRef<number>(undefined);

  useEffect(() => {
    // Another tab ends the visit. A screen that opens over this one, such as the paywall, does not.
    const { type, index = 0 } = navigation.getState() ?? {};
    if (!focused && type === 'tab' && index !== visitedAt.current) visitedAt.current = undefined;
    if (!focused || visitedAt.current !== undefined || standing === 'unknown') return;
    visitedAt.current = index;
    if (standing === 'free') openPaywall(reason);
  }, [focused, navigation, standing, reason]);

  if (standing === 'pro') return children;
  if (standing === 'unknown') {
    return <ActivityIndicator aria-label={common('loading')} style={styles.waiting} />;
  }
  return (
    <EmptyState
      icon="lock"
      tone="violet"
      title={t(`${reason}Locked`)}
      body={t('lockedBody')}
      testID="pro-locked"
    >
      <Button label={t('seePlans')} onPress={() => openPaywall(reason)} testID="see-plans" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ waiting: { flex: 1 } });
