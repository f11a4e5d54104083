import * as Clipboard from 'expo-clipboard';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Input } from '@/components/Field';
import { Chip } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { space, useColors } from '@/lib/theme';
import { showToast } from '@/lib/toast';
import { labelOf, LanguagePicker } from '@/modules/languages';
import { SpeakButton } from '@/modules/speech';
import { AUTO, isRightToLeft } from '@/schemas/languages';
import { countChars, MAX_TEXT_CHARS } from '@/schemas/limits';
import { useSettings } from '@/state/settings';
import { chooseSource, editText, UNCLEAR, useTyping } from '../logic/typing';
import { t, useT } from '../strings';
import { onPaste } from './paste-event';

async function pasteFromClipboard() {
  const text = await Clipboard.getStringAsync().catch(() => '');
  if (text.trim()) editText(text, { pasted: true });
  else showToast(t('nothingToPaste'));
}

function DetectedChip({ detected }: { detected: string }) {
  const t = useT();
  const [picking, setPicking] = useState(false);
  const unclear = detected === UNCLEAR;
  return (
    <>
      <Chip
        selected={!unclear}
        icon="chevron-down"
        label={unclear ? t('unclear') : labelOf(detected)}
        aria-label={unclear ? undefined : t('detected', { language: labelOf(detected) })}
        onPress={() => setPicking(true)}
        testID="detected-language"
      />
      {picking && (
        <LanguagePicker
          title={t('chooseSource')}
          offer="source"
          selected={unclear ? AUTO : detected}
          onSelect={chooseSource}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

export function InputCard() {
  const t = useT();
  const common = useCommon();
  const colors = useColors();
  const { text, detected, working } = useTyping();
  const source = useSettings((settings) => settings.sourceLang);
  const input = useRef<TextInput>(null);
  const pasted = useRef(false);
  useEffect(
    () => (input.current ? onPaste(input.current, () => (pasted.current = true)) : undefined),
    [],
  );

  const length = countChars(text);
  const excess = length - MAX_TEXT_CHARS;
  const lang = source !== AUTO ? source : detected === UNCLEAR ? null : detected;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.start}>
          {source === AUTO && detected ? (
            <DetectedChip detected={detected} />
          ) : (
            <Text variant="label">{t('inputTitle')}</Text>
          )}
        </View>
        {lang && text.trim() !== '' && (
          <SpeakButton text={text} lang={lang} label={t('speakSource')} testID="speak-source" />
        )}
        {text === '' ? (
          <IconButton
            icon="clipboard"
            kind="plain"
            label={t('paste')}
            onPress={() => void pasteFromClipboard()}
            testID="paste"
          />
        ) : (
          <IconButton
            icon="x"
            label={common('clear')}
            onPress={() => editText('')}
            testID="clear-input"
          />
        )}
      </View>
      <Input
        ref={input}
        multiline
        value={text}
        onChangeText={(changed) => {
          editText(changed, { pasted: pasted.current });
          pasted.current = false;
        }}
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        testID="translate-input"
        style={[styles.input, !!lang && isRightToLeft(lang) && styles.rightToLeft]}
      />
      {excess > 0 && (
        <Text role="alert" variant="small" color="danger">
          {t('tooLong', { count: excess })}
        </Text>
      )}
      <View style={[styles.row, styles.footer]}>
        <View style={styles.start}>
          <Text variant="caption" color={excess > 0 ? 'danger' : 'muted'} testID="character-count">
            {t('counter', {
              length: length.toLocaleString(),
              limit: MAX_TEXT_CHARS.toLocaleString(),
            })}
          </Text>
          {working && (
            <ActivityIndicator size="small" color={colors.link} aria-label={t('translating')} />
          )}
        </View>
        <IconButton
          icon="mic"
          kind="tinted"
          label={t('voice')}
          onPress={() => router.push('/voice')}
          testID="open-voice"
        />
        <IconButton
          icon="camera"
          kind="primary"
          label={t('camera')}
          onPress={() => router.push('/camera')}
          testID="open-camera"
          style={styles.camera}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, paddingBottom: space.md, gap: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  start: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: {
    fontSize: 18,
    lineHeight: 26,
    minHeight: 84,
    maxHeight: 182,
    padding: 0,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  rightToLeft: { textAlign: 'right' },
  footer: { gap: space.sm },
  camera: { width: 72 },
});
