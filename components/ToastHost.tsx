import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { MAX_CONTENT_WIDTH, radius, shadows, space, themedStyles } from '@/lib/theme';
import { hideToast, useToast } from '@/lib/toast';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = { plain: 3_500, withAction: 10_000 };
const ABOVE_TAB_BAR = 72;

const useOpenSheets = create(() => 0);

/** A sheet covers the root's toasts, so it shows them itself while it is open. */
export function SheetToastHost() {
  useEffect(() => {
    useOpenSheets.setState((count) => count + 1);
    return () => useOpenSheets.setState((count) => count - 1);
  }, []);
  return <CurrentToast />;
}

export const ToastHost = () => (useOpenSheets() > 0 ? null : <CurrentToast />);

function CurrentToast() {
  const styles = useStyles();
  const { toast } = useToast();
  const bottom = useSafeAreaInsets().bottom + ABOVE_TAB_BAR;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => hideToast(toast),
      SHOWN_MS[toast.action ? 'withAction' : 'plain'],
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View pointerEvents="box-none" style={[styles.place, { bottom }]}>
      <View
        role="alert"
        testID="toast"
        pointerEvents={action ? 'auto' : 'none'}
        style={styles.toast}
      >
        <Text variant="small" color="card" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            testID="toast-action"
            style={styles.action}
            onPress={() => {
              hideToast(toast);
              action.onPress();
            }}
          >
            <Text variant="small" weight="bold" color="tint">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: MAX_CONTENT_WIDTH,
    borderRadius: radius.medium,
    backgroundColor: colors.text,
    boxShadow: shadows.card,
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { justifyContent: 'center', paddingHorizontal: space.lg },
}));
