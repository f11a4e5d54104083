import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space, useColors } from '@/lib/theme';

export interface Tool {
  icon: IconName;
  label: string;
  onPress: () => void;
  testID: string;
  disabled?: boolean;
  active?: boolean;
}

export function Toolbar({ tools }: { tools: Tool[] }) {
  const colors = useColors();
  return (
    <View style={styles.bar}>
      {tools.map(({ icon, label, active, ...rest }) => (
        <Touchable
          key={rest.testID}
          {...rest}
          style={[styles.tool, active && { backgroundColor: colors.action }]}
        >
          <Icon name={icon} size={22} color="white" />
          <Text
            variant="caption"
            weight="medium"
            color="white"
            centered
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tool: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.medium,
  },
});
