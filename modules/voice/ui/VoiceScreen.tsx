import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { openSystemSettings } from '@/lib/system-settings';
import { space } from '@/lib/theme';
import { RemainingBadge } from '@/modules/entitlement';
import { labelOf, LanguageBar } from '@/modules/languages';
import { listenFailureMessage } from '@/modules/speech';
import type { PairChoice } from '@/modules/translation';
import { AUTO } from '@/schemas/languages';
import { useCatalogue } from '@/state/catalogue';
import { firstTargetFor, useSettings } from '@/state/settings';
import { Recording } from '../logic/recording';
import { useT } from '../strings';
import { MicButton } from './MicButton';
import { Transcript } from './Transcript';

/** A recogniser must be told the language, so "auto" becomes the user's own. */
function spokenPair(): PairChoice {
  const { sourceLang, targetLang, nativeLang } = useSettings.getState();
  const source = sourceLang === AUTO ? nativeLang : sourceLang;
  return { source, target: source === targetLang ? firstTargetFor(source) : targetLang };
}

export function VoiceScreen() {
  const [recording, setRecording] = useState<Recording | null>(null);
  const [pair, setPair] = useState(spokenPair);
  const [conversation, setConversation] = useState(false);

  // The tap that opened the screen was on a microphone, so it starts by listening.
  useEffect(() => {
    const timer = setTimeout(() => setRecording(new Recording(spokenPair(), false)));
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => () => recording?.stop(), [recording]);
  useEffect(() => () => recording?.operation.leave(), [recording]);

  if (!recording) return null;
  function change(next: { pair: PairChoice; conversation: boolean }) {
    setPair(next.pair);
    setConversation(next.conversation);
    recording?.stop();
  }
  return (
    <Session
      recording={recording}
      pair={pair}
      conversation={conversation}
      onChange={change}
      onStart={() => setRecording(new Recording(pair, conversation))}
    />
  );
}

interface SessionProps {
  recording: Recording;
  pair: PairChoice;
  conversation: boolean;
  onChange: (next: { pair: PairChoice; conversation: boolean }) => void;
  onStart: () => void;
}

function Session({ recording, pair, conversation, onChange, onStart }: SessionProps) {
  const t = useT();
  const common = useCommon();
  const { phase, pair: turn, failure } = useStore(recording.state);
  const served = useCatalogue(({ languages }) => languages);
  const sources = served?.filter(({ asSource }) => asSource).map(({ code }) => code);
  const listening = phase === 'listening';

  if (failure === 'denied') {
    return (
      <Screen title={t('title')} scrolls={false}>
        <EmptyState
          icon="mic-off"
          title={t('deniedTitle')}
          body={listenFailureMessage(failure)}
          testID="microphone-denied"
        >
          <Button
            label={common('openSettings')}
            onPress={openSystemSettings}
            testID="open-system-settings"
          />
          <Button kind="plain" label={common('retry')} onPress={onStart} />
        </EmptyState>
      </Screen>
    );
  }

  const status = {
    listening: t('listening', { language: labelOf(turn.source) }),
    finishing: t('finishing'),
    ended: t('prompt', { language: labelOf(pair.source) }),
  }[phase];
  const controls = (
    <View style={styles.controls}>
      {listening && conversation && (
        <Button
          compact
          kind="tinted"
          icon="repeat"
          label={t('nextSpeaker', { language: labelOf(turn.target) })}
          onPress={() => recording.endTurn()}
          testID="voice-next-speaker"
        />
      )}
      <Text role="status" color="secondary" centered testID="voice-status">
        {status}
      </Text>
      <MicButton
        listening={listening}
        disabled={phase === 'finishing'}
        onPress={listening ? () => recording.stop() : onStart}
      />
    </View>
  );
  return (
    <Screen title={t('title')} actions={<RemainingBadge />} footer={controls} followsEnd>
      <LanguageBar
        {...pair}
        sources={sources ?? [pair.source]}
        onChange={(next) => onChange({ pair: next, conversation })}
      />
      <RowGroup>
        <Row
          label={t('conversation')}
          description={t('conversationHint')}
          checked={conversation}
          onPress={() => onChange({ pair, conversation: !conversation })}
          testID="voice-conversation"
        />
      </RowGroup>
      <Transcript recording={recording} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.md, padding: space.lg },
});
