import type { ComponentProps } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useCommon } from '@/lib/strings';
import { radius, space, themedStyles, TOUCH_TARGET, useColors } from '@/lib/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Text, textStyle } from './Text';

// A phone's field grows by itself.
const GROWS_WITH_TEXT = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

/** Bare text entry in the theme's type and colours. */
export function Input({ style, ...rest }: TextInputProps & { ref?: React.Ref<TextInput> }) {
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={useColors().muted}
      {...rest}
      style={[styles.input, rest.multiline && GROWS_WITH_TEXT, style]}
    />
  );
}

export function Field(
  props: ComponentProps<typeof Input> & { label: string; error?: string; hint?: string },
) {
  const { label, error, hint, style, ...rest } = props;
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="small" weight="semibold">
        {label}
      </Text>
      <Input aria-label={label} {...rest} style={[styles.box, !!error && styles.invalid, style]} />
      {!!(error ?? hint) && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          color={error ? 'danger' : 'secondary'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

export function SearchField(props: {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  testID?: string;
}) {
  const { label, ...rest } = props;
  const styles = useStyles();
  const common = useCommon();
  return (
    <View style={styles.search}>
      <Icon name="search" color="muted" />
      <Input
        {...rest}
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.searchInput}
      />
      {rest.value !== '' && (
        <IconButton icon="x" label={common('clear')} onPress={() => rest.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => {
  const frame = {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.medium,
    backgroundColor: colors.card,
  };
  return {
    input: { ...textStyle('body'), color: colors.text, minHeight: TOUCH_TARGET },
    field: { gap: space.xs },
    box: { ...frame, paddingHorizontal: space.lg, paddingVertical: space.md },
    invalid: { borderColor: colors.danger },
    search: {
      ...frame,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.md,
    },
    searchInput: { flex: 1, minWidth: 0, outlineWidth: 0, outlineStyle: 'solid' },
  };
});
