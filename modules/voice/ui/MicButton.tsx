import { useEffect, useState } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button';
import { useT } from '../strings';

export function MicButton(props: { listening: boolean; disabled?: boolean; onPress: () => void }) {
  const { listening, ...rest } = props;
  const t = useT();
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!listening) return;
    const to = (toValue: number) =>
      Animated.timing(scale, { toValue, duration: 600, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([to(1.12), to(1)]));
    pulse.start();
    return () => pulse.reset();
  }, [listening, scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <IconButton
        {...rest}
        round
        size={28}
        icon={listening ? 'square' : 'mic'}
        kind={listening ? 'danger' : 'primary'}
        label={t(listening ? 'stop' : 'start')}
        testID="voice-mic"
        style={styles.button}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ button: { width: 64, height: 64 } });
