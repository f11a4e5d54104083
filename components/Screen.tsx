import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { useCommon } from '@/lib/strings';
import { MAX_CONTENT_WIDTH, space, themedStyles } from '@/lib/theme';
import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Text } from './Text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has the gear and sits above the tab bar; any other screen has a back button. */
  tab?: boolean;
  actions?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Keeps the end of growing content in view. */
  followsEnd?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
  testID?: string;
}

export function Screen(props: ScreenProps) {
  const { title, tab, actions, scrolls = true, footer, onBack = goBack, children, testID } = props;
  const scroller = useRef<ScrollView>(null);
  const styles = useStyles();
  const common = useCommon();
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={testID}>
      <View style={[styles.bar, sides, { paddingTop: insets.top }]}>
        <View style={[styles.header, tab && styles.tabHeader]}>
          {!tab && (
            <IconButton
              icon="arrow-left"
              size={24}
              label={common('back')}
              onPress={onBack}
              testID="back"
            />
          )}
          <View style={styles.fill}>
            <Text role="heading" variant="barTitle" numberOfLines={1}>
              {title}
            </Text>
            {!!props.subtitle && (
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {props.subtitle}
              </Text>
            )}
          </View>
          {actions}
          {tab && (
            <IconButton
              icon="settings"
              size={24}
              label={common('settings')}
              onPress={() => router.push('/settings')}
              testID="open-settings"
            />
          )}
        </View>
      </View>
      <View style={[styles.body, sides, { paddingBottom: tab ? 0 : insets.bottom }]}>
        <OfflineBanner />
        {scrolls ? (
          <ScrollView
            ref={scroller}
            onContentSizeChange={() => props.followsEnd && scroller.current?.scrollToEnd()}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => {
  const column = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' } as const;
  return {
    page: { flex: 1, backgroundColor: colors.page },
    bar: { backgroundColor: colors.bar, borderBottomWidth: 1, borderBottomColor: colors.divider },
    header: {
      ...column,
      minHeight: 56,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.sm,
    },
    tabHeader: { paddingLeft: space.lg },
    body: { ...column, flex: 1 },
    content: { flexGrow: 1, padding: space.lg, gap: space.lg },
    fill: { flex: 1 },
  };
});
