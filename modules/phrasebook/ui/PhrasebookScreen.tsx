import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/Field';
import { SectionLabel } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import { AdBanner } from '@/modules/ads';
import type { Bookmark } from '@/schemas/records';
import { useBookmarks } from '@/state/bookmarks';
import { phrasebookEntries, prepareSearch } from '../logic/entries';
import { useT } from '../strings';
import { BookmarkRow } from './BookmarkRow';
import { BookmarkSheet } from './BookmarkSheet';

const AFTER_FIRST_DRAW_MS = 300;

export function PhrasebookScreen() {
  const t = useT();
  const { items, complete } = useBookmarks();
  const [query, setQuery] = useState('');
  const [openedId, setOpenedId] = useState<string | null>(null);
  const entries = useMemo(() => phrasebookEntries(items, query), [items, query]);
  const opened = openedId === null ? undefined : items.find(({ id }) => id === openedId);
  // Stable, so that typing redraws only the rows that changed.
  const renderEntry = useCallback(
    ({ item }: { item: string | Bookmark }) =>
      typeof item === 'string' ? (
        <SectionLabel>{item}</SectionLabel>
      ) : (
        <BookmarkRow bookmark={item} onOpen={({ id }) => setOpenedId(id)} />
      ),
    [],
  );

  useEffect(() => void useBookmarks.load(), []);
  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(items), AFTER_FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, [items]);

  return (
    <Screen tab title={t('title')} scrolls={false} footer={<AdBanner />}>
      {complete && items.length === 0 && (
        <EmptyState icon="bookmark" title={t('empty')} testID="phrasebook-empty" />
      )}
      {items.length > 0 && (
        <>
          <View style={styles.search}>
            <SearchField
              label={t('search')}
              value={query}
              onChangeText={setQuery}
              testID="phrase-search"
            />
          </View>
          <CardList
            data={entries}
            keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
            getItemType={(entry) => typeof entry}
            ListEmptyComponent={
              <Text color="secondary" centered>
                {t('noMatch', { query })}
              </Text>
            }
            renderItem={renderEntry}
          />
        </>
      )}
      {opened && <BookmarkSheet bookmark={opened} onClose={() => setOpenedId(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
