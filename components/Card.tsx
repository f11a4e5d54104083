import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, shadows, space, themedStyles, useColors, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Card({ style, ...rest }: ViewProps) {
  return <View {...rest} style={[useStyles().card, style]} />;
}

interface NoteCardProps extends ViewProps {
  icon: IconName;
  title: string;
  tone?: ColorName;
  children?: ReactNode;
}

/** A striped card for a notice, a correction or a step. */
export function NoteCard({ icon, title, tone = 'link', children, style, ...rest }: NoteCardProps) {
  const styles = useStyles();
  return (
    <View {...rest} style={[styles.note, { borderLeftColor: useColors()[tone] }, style]}>
      <View style={styles.noteHead}>
        <Icon name={icon} color={tone} />
        <Text variant="small" weight="semibold" style={styles.noteTitle}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.large,
    padding: space.lg,
    gap: space.sm,
    boxShadow: shadows.card,
  },
  note: {
    backgroundColor: colors.card,
    borderRadius: radius.medium,
    borderLeftWidth: 4,
    padding: space.md,
    gap: space.sm,
    boxShadow: shadows.listCard,
  },
  noteHead: { flexDirection: 'row', gap: space.sm },
  noteTitle: { flex: 1 },
}));
