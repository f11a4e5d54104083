import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/Choice';
import { SearchField } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import { AUTO, LANGUAGES } from '@/schemas/languages';
import { useCatalogue } from '@/state/catalogue';
import { ownLanguages } from '@/state/settings';
import { flagOf, labelOf, orderLanguages, searchLanguages } from '../logic/language-options';
import { useT } from '../strings';

interface LanguageListProps {
  selected: string;
  onSelect: (code: string) => void;
  /** A side offers what the backend translates on that side; a list of codes offers just those. */
  offer: 'source' | 'target' | 'all' | string[];
}

export function LanguageList({ selected, onSelect, offer }: LanguageListProps) {
  const t = useT();
  const [query, setQuery] = useState('');
  const [own] = useState(() => [selected, ...ownLanguages()]);
  const served = useCatalogue((catalogue) => catalogue.languages);

  const offered = useMemo(() => {
    const side = offer === 'source' ? 'asSource' : 'asTarget';
    const onSide = offer === 'all' ? undefined : served?.filter((language) => language[side]);
    const codes = Array.isArray(offer) ? offer : onSide?.map(({ code }) => code);
    return orderLanguages(
      LANGUAGES.filter(({ code }) => codes?.includes(code) ?? true),
      own,
    );
  }, [offer, served, own]);

  const searching = query.trim() !== '';
  const found = searching ? searchLanguages(offered, query) : offered;
  const rows =
    offer === 'source' && !searching ? [{ code: AUTO, nativeName: '' }, ...found] : found;
  const [unserved] = found.length === 0 ? searchLanguages([...LANGUAGES], query) : [];

  return (
    <View style={styles.list}>
      <SearchField
        label={t('search')}
        value={query}
        onChangeText={setQuery}
        testID="language-search"
      />
      <View role="radiogroup" style={styles.rows}>
        <FlashList
          data={rows}
          extraData={selected}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <Text color="secondary" centered>
              {unserved ? t('notOffered', { language: unserved.name }) : t('noMatch', { query })}
            </Text>
          }
          renderItem={({ item: { code, nativeName } }) => (
            <View style={styles.row}>
              <Choice
                label={labelOf(code)}
                description={nativeName}
                leading={
                  <Text variant="title" aria-hidden>
                    {flagOf(code)}
                  </Text>
                }
                selected={code === selected}
                onPress={() => onSelect(code)}
                testID={`language-${code}`}
              />
            </View>
          )}
        />
      </View>
    </View>
  );
}

export function LanguagePicker(props: LanguageListProps & { title: string; onClose: () => void }) {
  const { title, onClose, onSelect, ...rest } = props;
  const choose = (code: string) => {
    onClose();
    onSelect(code);
  };
  return (
    <Sheet title={title} onClose={onClose} scrolls={false} testID="language-picker">
      <LanguageList {...rest} onSelect={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: space.md, paddingHorizontal: space.lg },
  rows: { flex: 1 },
  row: { paddingBottom: space.sm },
});
