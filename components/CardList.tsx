import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';

const Gap = () => <View style={styles.gap} />;

/** A long list of cards, of which only those in view are drawn. */
export function CardList<Item>(props: FlashListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // Otherwise a new first item, or a new search, would be scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  gap: { height: space.sm },
});
