import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, shadows, space, useColors, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  primary: { fill: 'action', ink: 'white' },
  tinted: { fill: 'tint', ink: 'link' },
  plain: { fill: null, ink: 'link' },
  quiet: { fill: null, ink: 'secondary' },
  danger: { fill: 'dangerFill', ink: 'white' },
  onGradient: { fill: 'white', ink: 'action' },
  quietOnGradient: { fill: null, ink: 'white' },
} as const satisfies Record<string, { fill: ColorName | null; ink: ColorName }>;

interface ButtonProps extends TouchableProps {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  compact?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, kind = 'primary', icon, busy, compact, disabled, style, ...rest } = props;
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact ? styles.compact : styles.full,
        fill && { backgroundColor: colors[fill] },
        kind === 'primary' && !compact && styles.raised,
        kind === 'onGradient' && styles.pill,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={colors[ink]} aria-hidden />}
      {icon && !busy && <Icon name={icon} color={ink} size={compact ? 16 : 20} />}
      <Text
        variant={compact ? 'small' : 'label'}
        weight="semibold"
        color={ink}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  kind?: keyof typeof KINDS;
  round?: boolean;
  size?: number;
}

export function IconButton(props: IconButtonProps) {
  const { icon, label, kind = 'quiet', round, size, style, ...rest } = props;
  const colors = useColors();
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[
        styles.button,
        fill && { backgroundColor: colors[fill] },
        round && styles.pill,
        style,
      ]}
    >
      <Icon name={icon} color={ink} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.medium,
  },
  full: { minHeight: 52, paddingHorizontal: space.xl, paddingVertical: space.md },
  compact: { paddingHorizontal: space.md, paddingVertical: space.xs, borderRadius: radius.small },
  raised: { boxShadow: shadows.button },
  pill: { borderRadius: radius.full },
  label: { flexShrink: 1 },
});
