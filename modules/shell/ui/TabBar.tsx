import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useCommon } from '@/lib/strings';
import { useColors } from '@/lib/theme';

const BAR_HEIGHT = 58;
const inkOf = (focused: boolean) => (focused ? 'success' : 'muted');

const tab = (id: string, title: string, icon: IconName) => ({
  title,
  tabBarButtonTestID: `tab-${id}`,
  tabBarIcon: ({ focused }: { focused: boolean }) => (
    <Icon name={icon} size={24} color={inkOf(focused)} />
  ),
  tabBarLabel: ({ focused }: { focused: boolean }) => (
    <Text variant="caption" weight="medium" color={inkOf(focused)} maxFontSizeMultiplier={1.2}>
      {title}
    </Text>
  ),
});

export function TabBar() {
  const common = useCommon();
  const colors = useColors();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height, backgroundColor: colors.bar, borderColor: colors.divider },
      }}
    >
      <Tabs.Screen name="index" options={tab('translate', common('tabTranslate'), 'globe')} />
      <Tabs.Screen
        name="phrasebook"
        options={tab('phrasebook', common('tabPhrasebook'), 'book-open')}
      />
      <Tabs.Screen name="tutor" options={tab('tutor', common('tabTutor'), 'message-circle')} />
    </Tabs>
  );
}
