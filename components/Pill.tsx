import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, statusColors, useColors } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export type PillTone = keyof typeof statusColors | 'pro' | 'neutral';

/** A status that cannot be tapped. */
export function Pill(props: ViewProps & { label: string; tone?: PillTone }) {
  const { label, tone = 'neutral', style, ...rest } = props;
  const colors = useColors();
  const { text, fill } = {
    ...statusColors,
    pro: { text: colors.pro, fill: colors.proTint },
    neutral: { text: colors.secondaryOnFill, fill: colors.fill },
  }[tone];
  return (
    <View {...rest} style={[styles.pill, { backgroundColor: fill }, style]}>
      <Text variant="caption" weight="semibold" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

export function Chip(
  props: TouchableProps & { label: string; selected?: boolean; icon?: IconName },
) {
  const { label, selected, icon, style, ...rest } = props;
  const colors = useColors();
  const ink = selected ? 'link' : 'secondaryOnFill';
  return (
    <Touchable {...rest} style={[styles.target, style]}>
      <View style={[styles.chip, { backgroundColor: selected ? colors.tint : colors.fill }]}>
        <Text variant="small" weight="medium" color={ink} style={styles.chipLabel}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={16} color={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: radius.medium, paddingHorizontal: 10, paddingVertical: space.xs },
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.bubble,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  chipLabel: { flexShrink: 1 },
});
