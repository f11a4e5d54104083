import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { showToast } from '@/lib/toast';
import { languageName } from '@/schemas/languages';
import { speak, stopSpeaking, useSpeaking } from '../logic/speak';
import { loadVoices, useVoices, voicesFor } from '../logic/voices';
import { useT } from '../strings';

export function SpeakButton(props: {
  text: string;
  lang: string;
  label?: string;
  /** Inside the user's own chat bubble. */
  onBlue?: boolean;
  testID?: string;
}) {
  const { text, lang, label, onBlue, testID = 'speak' } = props;
  const t = useT();
  const { voices } = useVoices();
  const speaking = useSpeaking(({ current }) => current?.text === text);
  useEffect(() => void loadVoices(), []);

  const noVoice = t('noVoice', { language: languageName(lang) });
  const explain = () => void showToast(noVoice);
  async function toggle() {
    if (speaking) await stopSpeaking();
    else if (!(await speak(text, lang))) explain();
  }

  if (voices && voicesFor(lang, voices).length === 0) {
    // A disabled button takes no touches, so its wrapper shows the tooltip.
    return (
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={explain}
        onHoverIn={explain}
        testID={`${testID}-tooltip`}
      >
        <View pointerEvents="none">
          <IconButton
            icon="volume-x"
            kind={onBlue ? 'quietOnGradient' : 'quiet'}
            label={noVoice}
            disabled
            testID={testID}
          />
        </View>
      </Pressable>
    );
  }
  return (
    <IconButton
      icon={speaking ? 'square' : 'volume-2'}
      kind={speaking ? 'tinted' : onBlue ? 'quietOnGradient' : 'plain'}
      label={speaking ? t('stop') : (label ?? t('speak'))}
      onPress={() => void toggle()}
      testID={testID}
    />
  );
}
