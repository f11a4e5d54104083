import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Bubble } from '@/components/Bubble';
import { Card, NoteCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { labelOf } from '@/modules/languages';
import { BasicNotice, PreparingNotice, ProblemNotice, ResultCard } from '@/modules/results';
import { listenFailureMessage, SpeakButton } from '@/modules/speech';
import type { Recording } from '../logic/recording';
import { useT } from '../strings';

function Turns({ recording }: { recording: Recording }) {
  const { segments, partial, pair } = useStore(recording.state);
  const firstSpeaker = (segments[0]?.pair ?? pair).source;
  const turns = partial ? [...segments, { text: partial, pair }] : segments;
  return (
    <>
      {turns.map(({ text, pair: { source, target }, result }, index) => {
        const own = source === firstSpeaker;
        return (
          <Bubble key={index} own={own} testID="voice-turn">
            <Text variant="small" lang={source} color={own ? 'white' : 'secondary'}>
              {text}
            </Text>
            {result && (
              <Text variant="section" lang={target} color={own ? 'white' : 'text'}>
                {result.translatedText}
              </Text>
            )}
            {result && (
              <View style={styles.speak}>
                <SpeakButton text={result.translatedText} lang={target} onBlue={own} />
              </View>
            )}
          </Bubble>
        );
      })}
      {segments.some(({ result }) => result?.basic) && <BasicNotice />}
    </>
  );
}

function Dictation({ recording }: { recording: Recording }) {
  const { segments, partial, pair } = useStore(recording.state);
  const heard = [...segments.map(({ text }) => text), partial].join(' ').trim();
  const phrase = recording.phrase();
  if (!heard) return null;
  return (
    <>
      <Card>
        <Text variant="label">{labelOf(pair.source)}</Text>
        <Text lang={pair.source} testID="voice-transcript">
          {heard}
        </Text>
      </Card>
      {phrase && (
        <ResultCard
          phrase={phrase}
          historyId={recording.operation.historyId}
          offline={phrase.engine === 'offline'}
          testID="voice-output"
        />
      )}
    </>
  );
}

export function Transcript({ recording }: { recording: Recording }) {
  const t = useT();
  const { problem, preparing, failure, stoppedBy } = useStore(recording.state);
  return (
    <>
      {recording.conversation ? (
        <Turns recording={recording} />
      ) : (
        <Dictation recording={recording} />
      )}
      {preparing !== undefined && <PreparingNotice progress={preparing} />}
      {problem && (
        <ProblemNotice problem={problem} onRetry={() => void recording.translatePending()} />
      )}
      {failure && (
        <NoteCard
          role="alert"
          icon="mic-off"
          tone="danger"
          title={listenFailureMessage(failure)}
          testID="voice-failure"
        />
      )}
      {stoppedBy && <NoteCard role="status" icon="clock" title={t(stoppedBy)} />}
    </>
  );
}

const styles = StyleSheet.create({ speak: { alignSelf: 'flex-end' } });
