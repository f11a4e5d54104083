import { useIsFocused, useSegments } from 'expo-router';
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
  const amongTabs = useSegments()[0] === '(tabs)';
  const visiting = useRef(false);

  useEffect(() => {
    // A screen that opens over this one, such as the paywall, does not end the visit.
    if (!focused && amongTabs) visiting.current = false;
    if (!focused || visiting.current || standing === 'unknown') return;
    visiting.current = true;
    if (standing === 'free') openPaywall(reason);
  }, [focused, amongTabs, standing, reason]);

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
