import { StyleSheet, View } from 'react-native';
import { NoteCard } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import { SpeakButton } from '@/modules/speech';
import type { TutorMessage } from '@/schemas/tutor';
import { useT } from '../strings';

interface FeedbackProps {
  message: TutorMessage;
  lang: string;
}

export function Corrections({ message: { corrections, correctedText }, lang }: FeedbackProps) {
  const t = useT();
  if (corrections.length === 0) return null;
  return (
    <NoteCard
      icon="edit-3"
      tone="pro"
      title={t('corrections', { count: corrections.length })}
      testID="tutor-corrections"
    >
      {corrections.map(({ original, fix, note }, at) => (
        <View key={at}>
          <Text
            lang={lang}
            accessibilityLabel={t('change', { original, fix: fix || t('leaveOut') })}
          >
            <Text color="danger" style={styles.struck}>
              {original}
            </Text>
            {'  '}
            <Text color="success" weight="semibold">
              {fix || `(${t('leaveOut')})`}
            </Text>
          </Text>
          <Text variant="small" color="secondaryOnFill">
            {note}
          </Text>
        </View>
      ))}
      {!!correctedText && (
        <View style={styles.row}>
          <Text
            lang={lang}
            weight="semibold"
            selectable
            style={styles.fill}
            testID="tutor-corrected"
          >
            {correctedText}
          </Text>
          <SpeakButton text={correctedText} lang={lang} label={t('hearCorrected')} />
        </View>
      )}
    </NoteCard>
  );
}

const toneOf = (score: number) => (score >= 80 ? 'good' : score >= 60 ? 'warning' : 'bad');

export function PronunciationScore({ message, lang }: FeedbackProps) {
  const t = useT();
  const { pronunciationScore: score, unclearWords } = message;
  if (score === null) return null;
  return (
    <View style={styles.score} testID="tutor-pronunciation">
      <Pill label={t('score', { score })} tone={toneOf(score)} style={styles.end} />
      <Text variant="caption" color="secondaryOnFill" style={styles.explanation}>
        {t('scoreMeans')} {unclearWords.length > 0 && t('unclearWords')}
      </Text>
      <View style={[styles.row, styles.words]}>
        {unclearWords.map((word) => (
          <View key={word} style={styles.row}>
            <Text lang={lang} weight="medium">
              {word}
            </Text>
            <SpeakButton text={word} lang={lang} label={t('hearWord', { word })} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  score: { alignSelf: 'flex-end', maxWidth: '80%', gap: space.xs },
  end: { alignSelf: 'flex-end' },
  explanation: { textAlign: 'right' },
  words: { flexWrap: 'wrap', justifyContent: 'flex-end' },
});
