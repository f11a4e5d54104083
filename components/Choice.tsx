import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChoiceProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  testID?: string;
}

/** The frame of one of several options. The chosen one gets the tint and a blue border. */
export function ChoiceCard({ selected, style, ...rest }: TouchableProps & { selected: boolean }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      {...rest}
      style={[styles.choice, style, selected && styles.selected]}
    />
  );
}

export function Choice({ label, description, leading, selected, onPress, testID }: ChoiceProps) {
  const styles = useStyles();
  return (
    <ChoiceCard selected={selected} onPress={onPress} testID={testID}>
      {leading}
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {!!description && (
          <Text variant="small" color="secondaryOnFill" style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      {selected && <Icon name="check" color="link" />}
    </ChoiceCard>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    minHeight: 56,
    borderRadius: radius.medium,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.link, backgroundColor: colors.tint },
  texts: { flex: 1 },
  description: { textAlign: 'left' },
}));
