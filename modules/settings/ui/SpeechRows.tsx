import { useEffect, useState } from 'react';
import { Choice } from '@/components/Choice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { labelOf } from '@/modules/languages';
import { chosenVoice, loadVoices, speak, useVoices, voicesFor } from '@/modules/speech';
import { findLanguage } from '@/schemas/languages';
import { useSettings } from '@/state/settings';
import { useT } from '../strings';

const RATES = [0.5, 0.75, 1, 1.25, 1.5];

export function SpeechRows() {
  const t = useT();
  const { targetLang, speechRate, autoSpeak, voices: chosen } = useSettings();
  const voices = voicesFor(targetLang, useVoices().voices);
  const voice = chosenVoice(targetLang);
  const [open, setOpen] = useState<'voice' | 'speed' | null>(null);
  useEffect(() => void loadVoices(), []);

  const voiceLabel = t('voice', { language: labelOf(targetLang) });
  const rateLabel = (rate: number) => (rate === 1 ? t('normalRate') : t('rate', { rate }));
  const playSample = () => void speak(findLanguage(targetLang)?.nativeName ?? '', targetLang);
  return (
    <>
      <RowGroup label={t('speech')}>
        <Row
          icon="user"
          label={voiceLabel}
          value={voice?.name}
          description={voice ? undefined : t('noVoice')}
          onPress={voice && (() => setOpen('voice'))}
          testID="setting-voice"
        />
        <Row
          icon="fast-forward"
          label={t('speed')}
          value={rateLabel(speechRate)}
          onPress={() => setOpen('speed')}
          testID="setting-speed"
        />
        <Row
          icon="volume-2"
          label={t('autoSpeak')}
          description={t('autoSpeakHint')}
          checked={autoSpeak}
          onPress={() => useSettings.setState({ autoSpeak: !autoSpeak })}
          testID="setting-auto-speak"
        />
      </RowGroup>
      {open === 'voice' && (
        <Sheet title={voiceLabel} onClose={() => setOpen(null)}>
          {voices.map(({ identifier, name, language }) => (
            <Choice
              key={identifier}
              label={name}
              description={language}
              selected={identifier === voice?.identifier}
              onPress={() => {
                useSettings.setState({ voices: { ...chosen, [targetLang]: identifier } });
                playSample();
              }}
            />
          ))}
        </Sheet>
      )}
      {open === 'speed' && (
        <Sheet title={t('speed')} onClose={() => setOpen(null)}>
          {RATES.map((rate) => (
            <Choice
              key={rate}
              label={rateLabel(rate)}
              selected={rate === speechRate}
              onPress={() => {
                useSettings.setState({ speechRate: rate });
                playSample();
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
