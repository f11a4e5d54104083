import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/Sheet';
import type { HistoryItem } from '@/schemas/records';
import { clearHistory, useHistory } from '@/state/history';
import { useT } from '../strings';
import { HistoryCard, HistorySheet } from './HistoryCard';

/** Read first, so that the list shows before a full history has been read. */
const FIRST_PAGE = 20;

export function HistoryScreen() {
  const t = useT();
  const { items, complete } = useHistory();
  const [opened, setOpened] = useState<HistoryItem | null>(null);
  const [confirming, setConfirming] = useState(false);
  useEffect(() => void useHistory.load(FIRST_PAGE).then(() => useHistory.load()), []);

  const clearAll = (
    <Button
      compact
      kind="plain"
      label={t('clearAll')}
      onPress={() => setConfirming(true)}
      testID="clear-history"
    />
  );
  return (
    <Screen title={t('title')} scrolls={false} actions={items.length > 0 && clearAll}>
      {complete && items.length === 0 ? (
        <EmptyState icon="clock" title={t('empty')} testID="history-empty" />
      ) : (
        <CardList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <HistoryCard item={item} onOpen={setOpened} />}
        />
      )}
      {opened && <HistorySheet item={opened} onClose={() => setOpened(null)} />}
      {confirming && (
        <ConfirmSheet
          title={t('clearTitle')}
          body={t('clearBody')}
          confirmLabel={t('clearAll')}
          onConfirm={() => void clearHistory()}
          onClose={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}
