import { useState } from 'react';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { PhraseDetail } from '@/modules/results';
import { countChars, MAX_NOTE_CHARS } from '@/schemas/limits';
import type { Bookmark } from '@/schemas/records';
import { useBookmarks } from '@/state/bookmarks';
import { useT } from '../strings';

export function BookmarkSheet({ bookmark, onClose }: { bookmark: Bookmark; onClose: () => void }) {
  const t = useT();
  const [note, setNote] = useState(bookmark.note);
  const counts = { length: countChars(note), limit: MAX_NOTE_CHARS };

  function edit(text: string) {
    setNote(text);
    void useBookmarks.put({ ...bookmark, note: [...text].slice(0, MAX_NOTE_CHARS).join('') });
  }

  return (
    <Sheet title={t('detail')} onClose={onClose} testID="phrase-detail">
      <PhraseDetail phrase={bookmark} historyId={bookmark.historyId} />
      <Field
        multiline
        label={t('note')}
        placeholder={t('notePlaceholder')}
        value={note}
        onChangeText={edit}
        hint={t('noteCount', counts)}
        error={counts.length > counts.limit ? t('noteTooLong', counts) : undefined}
        testID="phrase-note"
      />
    </Sheet>
  );
}
