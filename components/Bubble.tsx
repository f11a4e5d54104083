import { View, type ViewProps } from 'react-native';
import { radius, shadows, space, themedStyles } from '@/lib/theme';

/** A chat bubble. The user's own is blue, so its text is `white`. */
export function Bubble({ own, style, ...rest }: ViewProps & { own?: boolean }) {
  const styles = useStyles();
  return <View {...rest} style={[styles.bubble, own ? styles.own : styles.other, style]} />;
}

const useStyles = themedStyles((colors) => ({
  bubble: {
    maxWidth: '80%',
    borderRadius: radius.bubble,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xs,
    boxShadow: shadows.listCard,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.action, borderBottomRightRadius: 4 },
  other: { alignSelf: 'flex-start', backgroundColor: colors.card, borderBottomLeftRadius: 4 },
}));
