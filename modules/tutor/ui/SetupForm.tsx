import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Field } from '@/components/Field';
import { Chip } from '@/components/Pill';
import { Row, RowGroup, SectionLabel } from '@/components/Row';
import { space } from '@/lib/theme';
import { flagOf, LanguagePicker } from '@/modules/languages';
import { languageName } from '@/schemas/languages';
import { LEVELS, MAX_TOPIC_CHARS, type Level, type TutorSession } from '@/schemas/tutor';
import { useCatalogue } from '@/state/catalogue';
import { useSettings } from '@/state/settings';
import { prepareTutor } from '../logic/conversation';
import { useT } from '../strings';

const TOPICS = ['topicTravel', 'topicFood', 'topicWork', 'topicHobbies'] as const;

export type ChatChoice = Pick<TutorSession, 'lang' | 'level' | 'topic'>;

export function SetupForm({
  last,
  onStart,
}: {
  last?: TutorSession;
  onStart: (choice: ChatChoice) => void;
}) {
  const t = useT();
  const features = useCatalogue((catalogue) => catalogue.features);
  const { nativeLang, targetLang, recentLangs } = useSettings();
  const [chosen, setChosen] = useState<{ lang?: string; level?: Level }>({});
  const [topic, setTopic] = useState('');
  const [picking, setPicking] = useState(false);

  const offered = features?.tutorLanguages;
  const foreign = [targetLang, ...recentLangs].filter((code) => code !== nativeLang);
  const lang = [chosen.lang, last?.lang, ...foreign].find(
    (code) => code && (offered?.includes(code) ?? true),
  );
  const level = chosen.level ?? last?.level ?? 'beginner';
  useEffect(() => {
    if (lang) prepareTutor(lang);
  }, [lang]);

  return (
    <View style={styles.form} testID="tutor-setup">
      <RowGroup label={t('language')}>
        <Row
          flag={lang && flagOf(lang)}
          label={lang ? languageName(lang) : t('chooseLanguage')}
          onPress={() => setPicking(true)}
          testID="tutor-language"
        />
      </RowGroup>
      <View style={styles.group}>
        <SectionLabel>{t('level')}</SectionLabel>
        <View role="radiogroup" aria-label={t('level')} style={styles.group}>
          {LEVELS.map((one) => (
            <Choice
              key={one}
              label={t(one)}
              description={t(`${one}Hint`)}
              selected={one === level}
              onPress={() => setChosen({ ...chosen, level: one })}
              testID={`tutor-level-${one}`}
            />
          ))}
        </View>
      </View>
      {features?.tutorConverses !== false && (
        <View>
          <Field
            label={t('topic')}
            placeholder={t('topicPlaceholder')}
            value={topic}
            onChangeText={setTopic}
            maxLength={MAX_TOPIC_CHARS}
            testID="tutor-topic"
          />
          <View style={styles.chips}>
            {TOPICS.map((key) => t(key)).map((label) => (
              <Chip
                key={label}
                label={label}
                selected={label === topic}
                onPress={() => setTopic(label === topic ? '' : label)}
              />
            ))}
          </View>
        </View>
      )}
      <Button
        label={t('start')}
        onPress={() =>
          lang ? onStart({ lang, level, topic: topic.trim() || null }) : setPicking(true)
        }
        testID="tutor-start"
      />
      {picking && (
        <LanguagePicker
          title={t('chooseLanguage')}
          selected={lang ?? targetLang}
          offer={offered ?? 'all'}
          onSelect={(code) => setChosen({ ...chosen, lang: code })}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.lg },
  group: { gap: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: space.xs },
});
