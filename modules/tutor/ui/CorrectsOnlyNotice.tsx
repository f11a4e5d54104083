import { NoteCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { useCatalogue } from '@/state/catalogue';
import { useT } from '../strings';

export function CorrectsOnlyNotice() {
  const t = useT();
  const converses = useCatalogue(({ features }) => features?.tutorConverses);
  if (converses !== false) return null;
  return (
    <NoteCard icon="info" title={t('correctsOnly')} testID="tutor-corrects-only">
      <Text variant="small" color="secondaryOnFill">
        {t('correctsOnlyBody')}
      </Text>
    </NoteCard>
  );
}
