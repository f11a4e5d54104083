import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, themedStyles } from '@/lib/theme';
import { BasicNotice, ResultActions } from '@/modules/results';
import type { Entry } from '../logic/entries';
import { photoTexts } from '../logic/photo-text';
import { useT } from '../strings';
import { printedLang, type Languages } from './BlockSheet';

interface AllTextProps {
  entries: Entry[];
  languages: Languages;
  historyId: string | null;
  onOpen: (id: string) => void;
  onClose: () => void;
}

function EntryRow({
  entry,
  languages,
  onOpen,
}: { entry: Entry } & Pick<AllTextProps, 'languages' | 'onOpen'>) {
  const t = useT();
  const styles = useStyles();
  const { block, prices, status, translation } = entry;
  const translated = status === 'translated';
  return (
    <Touchable onPress={() => onOpen(block.id)} style={styles.row} testID="text-row">
      <View style={styles.texts}>
        <Text weight="medium" lang={translated ? languages.targetLang : printedLang(languages)}>
          {translation ?? block.text}
        </Text>
        {translated && (
          <Text variant="small" color="secondary" lang={printedLang(languages)}>
            {block.text}
          </Text>
        )}
        {(status === 'failed' || status === 'leftOut') && (
          <Pill tone="warning" label={t(`status.${status}`)} style={styles.status} />
        )}
      </View>
      {prices.length > 0 && (
        <View style={styles.prices}>
          {prices.map(({ id, text }) => (
            <Text key={id} weight="semibold">
              {text}
            </Text>
          ))}
        </View>
      )}
    </Touchable>
  );
}

export function AllTextSheet({ entries, languages, historyId, onOpen, onClose }: AllTextProps) {
  const t = useT();
  const styles = useStyles();
  const texts = photoTexts(entries, ({ translation }) => translation);
  return (
    <Sheet title={t('allText')} onClose={onClose} scrolls={false} testID="all-text">
      <FlashList
        data={entries}
        keyExtractor={({ block }) => block.id}
        renderItem={({ item }) => <EntryRow entry={item} languages={languages} onOpen={onOpen} />}
      />
      <View style={styles.footer}>
        {languages.basic && <BasicNotice />}
        <ResultActions phrase={{ ...languages, ...texts }} historyId={historyId} />
      </View>
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: space.lg,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  texts: { flex: 1 },
  status: { alignSelf: 'flex-start' },
  prices: { alignItems: 'flex-end', maxWidth: '45%' },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
