import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Bubble } from '@/components/Bubble';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space, useColors } from '@/lib/theme';
import { SpeakButton } from '@/modules/speech';
import type { TutorMessage } from '@/schemas/tutor';
import { useT } from '../strings';
import { Corrections, PronunciationScore } from './Feedback';

interface MessageRowProps {
  message: TutorMessage;
  lang: string;
  /** Still on its way. */
  pending: boolean;
  /** No reply follows it, so silence about mistakes would look like no answer. */
  unanswered: boolean;
}

function TutorSays({ message: { text }, lang, pending }: MessageRowProps) {
  const t = useT();
  const colors = useColors();
  return (
    <View style={[styles.message, styles.tutor]}>
      <Bubble testID={pending ? 'tutor-pending' : 'tutor-reply'}>
        {text ? (
          <Text lang={lang} selectable>
            {text}
          </Text>
        ) : (
          <ActivityIndicator color={colors.link} aria-label={t('thinking')} />
        )}
      </Bubble>
      {!pending && <SpeakButton text={text} lang={lang} />}
    </View>
  );
}

function LearnerSays({ message, lang, pending, unanswered }: MessageRowProps) {
  const t = useT();
  const isFaultless = !pending && !message.unchecked && message.corrections.length === 0;
  return (
    <View style={styles.message}>
      <Bubble own testID="tutor-said">
        <Text lang={lang} color="white" selectable>
          {message.text}
        </Text>
      </Bubble>
      <PronunciationScore message={message} lang={lang} />
      <Corrections message={message} lang={lang} />
      {message.unchecked && <Pill label={t('unchecked')} style={styles.end} />}
      {isFaultless && unanswered && <Pill label={t('noMistakes')} tone="good" style={styles.end} />}
    </View>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  return props.message.role === 'tutor' ? <TutorSays {...props} /> : <LearnerSays {...props} />;
});

const styles = StyleSheet.create({
  message: { gap: space.sm, paddingVertical: space.sm },
  tutor: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  end: { alignSelf: 'flex-end' },
});
