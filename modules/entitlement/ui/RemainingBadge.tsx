import { StyleSheet } from 'react-native';
import { Pill } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { openPaywall } from '@/lib/navigation';
import { useUsage } from '../logic/allowance';
import { useStanding } from '../logic/standing';
import { useT } from '../strings';

const FEW_LEFT = 5;

export function RemainingBadge() {
  const t = useT();
  const { left, limit } = useUsage();
  const standing = useStanding();
  if (standing === 'unknown') return null;
  if (standing === 'pro') return <Pill label={t('pro')} tone="pro" testID="pro-badge" />;
  return (
    <Touchable
      aria-label={t('leftToday', { left, limit })}
      onPress={() => openPaywall(left ? 'settings' : 'limit')}
      style={styles.target}
      testID="free-remaining"
    >
      <Pill
        label={t('left', { left })}
        tone={left > FEW_LEFT ? 'good' : left ? 'warning' : 'bad'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { justifyContent: 'center' } });
