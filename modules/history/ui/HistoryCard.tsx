import { IconButton } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { common } from '@/lib/strings';
import { showToast } from '@/lib/toast';
import { pairLabel } from '@/modules/languages';
import { BookmarkButton, PhraseCard, PhraseDetail } from '@/modules/results';
import type { HistoryItem } from '@/schemas/records';
import { deleteHistoryItem, saveHistoryItem } from '@/state/history';
import { t, useT } from '../strings';

const MODE_ICONS = { text: 'edit-3', voice: 'mic', photo: 'camera', keyboard: 'type' } as const;
const timeFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** With no-break spaces, so that it wraps as a whole. */
const timeOf = ({ createdAt }: HistoryItem) =>
  timeFormat.format(new Date(createdAt)).replace(/ /g, '\u00a0');

function remove(item: HistoryItem) {
  void deleteHistoryItem(item);
  showToast(t('deleted'), { label: common('undo'), onPress: () => void saveHistoryItem(item) });
}

function DeleteButton({ onPress }: { onPress: () => void }) {
  return (
    <IconButton
      icon="trash-2"
      label={useT()('deleteItem')}
      onPress={onPress}
      testID="history-delete"
    />
  );
}

export function HistoryCard(props: {
  item: HistoryItem;
  onOpen: (item: HistoryItem) => void;
  brief?: boolean;
}) {
  const { item, onOpen, brief } = props;
  const pair = pairLabel(item.sourceLang, item.targetLang);
  return (
    <PhraseCard
      phrase={item}
      icon={MODE_ICONS[item.mode]}
      caption={brief ? pair : `${pair} · ${timeOf(item)}`}
      onPress={() => onOpen(item)}
      testID={brief ? 'recent-item' : 'history-item'}
      actions={
        <>
          <BookmarkButton phrase={item} historyId={item.id} testID="history-bookmark" />
          {!brief && <DeleteButton onPress={() => remove(item)} />}
        </>
      }
    />
  );
}

export function HistorySheet({ item, onClose }: { item: HistoryItem; onClose: () => void }) {
  const t = useT();
  const onDelete = () => {
    onClose();
    remove(item);
  };
  return (
    <Sheet
      title={t(item.mode)}
      onClose={onClose}
      actions={<DeleteButton onPress={onDelete} />}
      testID="history-detail"
    >
      <PhraseDetail phrase={item} historyId={item.id} />
    </Sheet>
  );
}
