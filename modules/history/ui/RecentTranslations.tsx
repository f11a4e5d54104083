import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import type { HistoryItem } from '@/schemas/records';
import { useHistory } from '@/state/history';
import { useT } from '../strings';
import { HistoryCard, HistorySheet } from './HistoryCard';

const SHOWN = 3;

export function RecentTranslations({ exceptId }: { exceptId?: string | null }) {
  const t = useT();
  const { items } = useHistory();
  const [opened, setOpened] = useState<HistoryItem | null>(null);
  useEffect(() => void useHistory.load(SHOWN + 1), [items.length]);

  const recent = items.filter(({ id }) => id !== exceptId).slice(0, SHOWN);
  return (
    <View style={styles.list}>
      <View style={styles.head}>
        <Text role="heading" variant="label" style={styles.title}>
          {t('recent')}
        </Text>
        <Button
          compact
          kind="plain"
          label={t('seeAll')}
          onPress={() => router.push('/history')}
          testID="open-history"
        />
      </View>
      {recent.length === 0 && (
        <Text variant="small" color="secondary">
          {t(items.length === 0 ? 'empty' : 'noEarlier')}
        </Text>
      )}
      {recent.map((item) => (
        <HistoryCard key={item.id} item={item} onOpen={setOpened} brief />
      ))}
      {opened && <HistorySheet item={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
