import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { discColors, radius, useColors, type ColorName } from '@/lib/theme';

export type IconName = keyof typeof Feather.glyphMap;

/** Decorative: the control around it carries the label. */
export function Icon(props: { name: IconName; size?: number; color?: ColorName }) {
  const { name, size = 20, color = 'secondary' } = props;
  return <Feather name={name} size={size} color={useColors()[color]} aria-hidden />;
}

export function Disc(props: { icon: IconName; tone?: keyof typeof discColors; size?: number }) {
  const { icon, tone = 'blue', size = 120 } = props;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: discColors[tone] }]}>
      <Icon name={icon} size={Math.round(size / 2)} color="white" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
});
