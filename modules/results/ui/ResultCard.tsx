import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { space } from '@/lib/theme';
import { labelOf } from '@/modules/languages';
import { useT } from '../strings';
import { ResultActions, type PhraseProps } from './ResultActions';

const FADE_MS = 250;
/** A short phrase is set large enough to show across a table. */
const LARGE_UP_TO_CHARS = 120;

export function BasicNotice() {
  return (
    <Pill tone="warning" label={useT()('basic')} style={styles.notice} testID="basic-notice" />
  );
}

interface ResultCardProps extends PhraseProps {
  offline?: boolean;
  /** A newer result is on its way. */
  outdated?: boolean;
  testID?: string;
}

export function ResultCard({ phrase, historyId, offline, outdated, testID }: ResultCardProps) {
  const t = useT();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver }).start();
  }, [opacity]);

  const { translatedText, targetLang, basic } = phrase;
  return (
    <Animated.View style={{ opacity }}>
      <Card style={styles.card} aria-busy={outdated}>
        <View style={styles.head}>
          <Text variant="label" color="link" style={styles.language}>
            {labelOf(targetLang)}
          </Text>
          {offline && <Pill label={t('offline')} testID="offline-result" />}
        </View>
        <Text
          selectable
          aria-live="polite"
          lang={targetLang}
          variant={translatedText.length <= LARGE_UP_TO_CHARS ? 'barTitle' : 'body'}
          weight="medium"
          color={outdated ? 'secondary' : 'text'}
          testID={testID}
        >
          {translatedText}
        </Text>
        {basic && <BasicNotice />}
        <ResultActions phrase={phrase} historyId={historyId} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.sm },
  head: { flexDirection: 'row', alignItems: 'center' },
  language: { flex: 1 },
  notice: { alignSelf: 'flex-start' },
});
