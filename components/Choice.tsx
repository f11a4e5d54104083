import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  testID?: string;
}

/** One of several options. The chosen one gets the tint, a blue border and a tick. */
export function Choice({ label, description, leading, selected, onPress, testID }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      testID={testID}
      style={[styles.choice, selected && styles.selected]}
    >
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
    </Touchable>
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
