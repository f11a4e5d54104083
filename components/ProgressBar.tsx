import { View } from 'react-native';
import { radius, themedStyles } from '@/lib/theme';

export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.full, backgroundColor: colors.fill, overflow: 'hidden' },
  bar: { height: 8, backgroundColor: colors.success },
}));
