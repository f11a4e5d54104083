import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { Pill } from '@/components/Pill';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { space } from '@/lib/theme';
import { ResultCard } from '@/modules/results';
import { SpeakButton } from '@/modules/speech';
import { AUTO } from '@/schemas/languages';
import { MAX_TEXT_CHARS } from '@/schemas/limits';
import type { Phrase } from '@/schemas/records';
import { rowText } from '../logic/blocks';
import type { Entry } from '../logic/entries';
import { useT } from '../strings';

export type Languages = Omit<Phrase, 'sourceText' | 'translatedText'>;

/** A source that was never detected leaves direction and glyph shapes to the system. */
export const printedLang = ({ sourceLang }: Languages) =>
  sourceLang === AUTO ? undefined : sourceLang;

interface BlockSheetProps {
  entry: Entry;
  languages: Languages;
  historyId: string | null;
  onCorrect: (text: string) => void;
  onRetry: () => void;
  onClose: () => void;
}

export function BlockSheet({
  entry,
  languages,
  historyId,
  onCorrect,
  onRetry,
  onClose,
}: BlockSheetProps) {
  const t = useT();
  const common = useCommon();
  const [draft, setDraft] = useState<string>();
  const [leaving, setLeaving] = useState(false);
  const { block, status, translation } = entry;
  const lang = printedLang(languages);

  if (draft !== undefined) {
    const text = draft.replace(/\s+/g, ' ').trim();
    const changed = text !== block.text;
    const submit = () => {
      if (changed) onCorrect(text);
      setDraft(undefined);
      setLeaving(false);
    };
    return (
      <Sheet
        title={t(leaving ? 'discardTitle' : 'correct')}
        onClose={changed && !leaving ? () => setLeaving(true) : onClose}
        testID="block-sheet"
      >
        <Field
          label={t('correctLabel')}
          value={draft}
          onChangeText={setDraft}
          error={text ? undefined : t('correctEmpty')}
          maxLength={MAX_TEXT_CHARS}
          multiline
          autoFocus
          autoCorrect={false}
          testID="correction"
        />
        <Button
          label={t('correctDone')}
          disabled={!text}
          onPress={submit}
          testID="correction-done"
        />
        {leaving && <Button kind="quiet" label={t('discard')} onPress={onClose} />}
      </Sheet>
    );
  }

  return (
    <Sheet title={t('translation')} onClose={onClose} testID="block-sheet">
      {translation && (
        <ResultCard
          phrase={{ ...languages, sourceText: block.text, translatedText: translation }}
          historyId={historyId}
          testID="block-translation"
        />
      )}
      {(status === 'waiting' || status === 'failed' || status === 'leftOut') && (
        <View style={styles.row}>
          <Pill tone={status === 'waiting' ? 'neutral' : 'warning'} label={t(`status.${status}`)} />
          {status === 'failed' && (
            <Button compact kind="tinted" label={common('retry')} onPress={onRetry} />
          )}
        </View>
      )}
      <Card style={styles.original}>
        <Text variant="label" color="secondary">
          {t('original')}
        </Text>
        <Text selectable lang={lang} variant="section" weight="regular" testID="block-original">
          {rowText(entry)}
        </Text>
        {block.kind === 'words' && (
          <View style={styles.row}>
            <Button
              compact
              kind="plain"
              icon="edit-2"
              label={t('correct')}
              onPress={() => setDraft(block.text)}
              testID="correct-block"
            />
            {lang && <SpeakButton text={block.text} lang={lang} />}
          </View>
        )}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  original: { paddingBottom: space.sm },
});
