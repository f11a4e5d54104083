import { Button } from '@/components/Button';
import { NoteCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { MINUTE_MS } from '@/core/usage';
import { openPaywall } from '@/lib/navigation';
import { useUsage } from '../logic/allowance';
import { useNow } from '../logic/standing';
import { useT } from '../strings';

/** When the next free translations come, as a sentence. */
export function useResetSentence(): string {
  const t = useT();
  const { limit, resetsAt } = useUsage();
  const total = Math.ceil((Date.parse(resetsAt) - useNow()) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const wait = t(hours ? 'hoursAndMinutes' : 'minutes', { hours, minutes });
  // After a flight west, the day in use ends later than the coming midnight.
  return t(hours < 24 ? 'resetsAtMidnight' : 'resetsLater', { limit, wait });
}

export function LimitNotice() {
  const t = useT();
  const { limit } = useUsage();
  return (
    <NoteCard
      role="alert"
      icon="clock"
      tone="pro"
      title={t('limitTitle', { limit })}
      testID="limit-notice"
    >
      <Text variant="small" color="secondary">
        {useResetSentence()}
      </Text>
      <Button
        compact
        label={t('goUnlimited')}
        onPress={() => openPaywall('limit')}
        testID="limit-upgrade"
      />
    </NoteCard>
  );
}
