import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, shadows, space, themedStyles } from '@/lib/theme';
import { Icon, type IconName } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  icon?: IconName;
  /** An emoji, in the icon's place. */
  flag?: string;
  description?: string;
  value?: string;
  destructive?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Drawn under the texts. */
  children?: ReactNode;
  /** From 0 to 1, as a bar at the bottom. */
  progress?: number;
  onPress?: () => void;
  /** Makes the whole row a switch. */
  checked?: boolean;
  testID?: string;
}

export function Row(props: RowProps) {
  const { label, icon, flag, description, value, destructive, progress } = props;
  const { trailing, onPress, checked, testID } = props;
  const styles = useStyles();
  const isSwitch = checked !== undefined;
  const content = (
    <>
      {icon && (
        <View style={styles.tile}>
          <Icon name={icon} color={destructive ? 'danger' : 'secondaryOnFill'} />
        </View>
      )}
      {!!flag && (
        <View style={styles.tile} aria-hidden>
          <Text variant="barTitle">{flag}</Text>
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="medium" color={destructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {!!description && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
        {!!value && (
          <Text variant="small" color="pro">
            {value}
          </Text>
        )}
        {props.children}
        {progress !== undefined && (
          <View style={styles.progress}>
            <ProgressBar progress={progress} label={label} />
          </View>
        )}
      </View>
      {isSwitch ? (
        <View style={[styles.track, checked && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        (trailing ?? (onPress && <Icon name="chevron-right" />))
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={isSwitch ? 'switch' : 'button'}
      aria-checked={checked}
      onPress={onPress}
      testID={testID}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

export function SectionLabel({ children }: { children: string }) {
  return (
    <Text
      role="heading"
      variant="small"
      weight="semibold"
      color="secondary"
      style={useStyles().label}
    >
      {children}
    </Text>
  );
}

/** Rows on one card, under an uppercase label. */
export function RowGroup({ label, children }: { label?: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {!!label && <SectionLabel>{label}</SectionLabel>}
      <View style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radius.small,
    backgroundColor: colors.fill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1 },
  progress: { marginTop: space.sm },
  track: { width: 48, padding: 2, borderRadius: radius.full, backgroundColor: colors.muted },
  trackOn: { backgroundColor: colors.success, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.white },
  label: { textTransform: 'uppercase', letterSpacing: 0.5, paddingHorizontal: space.xs },
  section: { gap: space.sm },
  group: { backgroundColor: colors.card, borderRadius: radius.medium, boxShadow: shadows.listCard },
  divider: { height: 1, backgroundColor: colors.divider },
}));
