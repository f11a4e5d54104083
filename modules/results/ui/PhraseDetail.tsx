import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { labelOf } from '@/modules/languages';
import type { PhraseProps } from './ResultActions';
import { ResultCard } from './ResultCard';

/** A saved translation in full, under its original. */
export function PhraseDetail({ phrase, historyId }: PhraseProps) {
  return (
    <>
      <Card>
        <Text variant="label">{labelOf(phrase.sourceLang)}</Text>
        <Text selectable lang={phrase.sourceLang}>
          {phrase.sourceText}
        </Text>
      </Card>
      <ResultCard phrase={phrase} historyId={historyId} testID="saved-translation" />
    </>
  );
}
