import { View } from 'react-native';
import { useIsOnline } from '@/lib/connection';
import { useCommon } from '@/lib/strings';
import { radius, space, themedStyles } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const styles = useStyles();
  const common = useCommon();
  if (useIsOnline()) return null;
  return (
    <View role="status" testID="offline-banner" style={styles.banner}>
      <Icon name="wifi-off" size={16} color="onAmber" />
      <Text variant="small" weight="medium" color="onAmber" style={styles.text}>
        {common('offline')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
    backgroundColor: colors.amber,
  },
  text: { flex: 1 },
}));
