import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { NoteCard } from '@/components/Card';
import { Input } from '@/components/Field';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { ApiError } from '@/lib/api';
import { openPaywall } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import { openSystemSettings } from '@/lib/system-settings';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/lib/theme';
import { listenFailureMessage } from '@/modules/speech';
import { countChars } from '@/schemas/limits';
import { MAX_TURN_CHARS, type TutorSession } from '@/schemas/tutor';
import { canSend, sendTurn, setDraft, useExchanges } from '../logic/conversation';
import { useDictation } from '../logic/use-dictation';
import { useT } from '../strings';

function FailedTurn({ failure, onRetry }: { failure: ApiError; onRetry: () => void }) {
  const t = useT();
  const common = useCommon();
  const downloading = failure.code === 'preparing';
  const title = downloading ? t('downloading') : failure.message;
  return (
    <NoteCard
      role="alert"
      icon={downloading ? 'download-cloud' : 'alert-circle'}
      tone={downloading ? 'link' : 'danger'}
      title={title}
      testID="tutor-failure"
    >
      {downloading && <ProgressBar progress={failure.details.progress ?? 0} label={title} />}
      <Button compact kind="tinted" label={common('retry')} onPress={onRetry} testID="retry" />
    </NoteCard>
  );
}

export function Composer({ session }: { session: TutorSession }) {
  const t = useT();
  const common = useCommon();
  const styles = useStyles();
  const { pending, failure } = useExchanges((all) => all[session.id]) ?? {};
  const dictation = useDictation(session);
  const listening = dictation.transcript !== undefined;
  const draft = pending?.typedAhead ?? session.draft;
  const count = countChars(draft);

  async function send() {
    await sendTurn(session.id);
    if (useExchanges.getState()[session.id]?.failure?.code === 'pro_required') openPaywall('tutor');
  }

  return (
    <View style={styles.composer}>
      {failure && <FailedTurn failure={failure} onRetry={() => void send()} />}
      {dictation.failure && (
        <NoteCard
          role="alert"
          icon="mic-off"
          tone="danger"
          title={listenFailureMessage(dictation.failure)}
        >
          {dictation.failure === 'denied' && (
            <Button
              compact
              kind="tinted"
              label={common('openSettings')}
              onPress={openSystemSettings}
            />
          )}
        </NoteCard>
      )}
      {listening && (
        <Text aria-live="polite" color="secondary" numberOfLines={3} ellipsizeMode="head">
          {dictation.transcript || t('listening')}
        </Text>
      )}
      {count > MAX_TURN_CHARS && (
        <Text role="alert" variant="small" color="danger">
          {t('tooLong', { count, limit: MAX_TURN_CHARS })}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          aria-label={t('message')}
          placeholder={t('message')}
          value={draft}
          onChangeText={(text) => {
            dictation.dismissFailure();
            setDraft(session.id, text);
          }}
          multiline
          // The phone's own corrections would hide the mistakes that the learner came to find.
          autoCorrect={false}
          style={styles.input}
          testID="tutor-input"
        />
        <IconButton
          round
          icon="mic"
          kind={listening ? 'danger' : 'tinted'}
          label={t(listening ? 'stopTalking' : 'holdToTalk')}
          {...dictation.handlers}
          testID="tutor-talk"
        />
        <IconButton
          round
          icon="send"
          kind="primary"
          label={t('send')}
          disabled={!!pending || !canSend(draft)}
          onPress={() => void send()}
          testID="tutor-send"
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  composer: {
    gap: space.sm,
    padding: space.md,
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
    borderRadius: radius.bubble,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
