import { useEffect, useState, type ReactNode } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommon } from '@/lib/strings';
import { MAX_CONTENT_WIDTH, radius, shadows, space, themedStyles } from '@/lib/theme';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { SheetToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  /** False for a list that scrolls by itself; the sheet then takes the full height. */
  scrolls?: boolean;
  children: ReactNode;
  testID?: string;
}

/** A bottom sheet, open for as long as it is rendered. */
export function Sheet({ title, onClose, actions, scrolls = true, children, testID }: SheetProps) {
  const styles = useStyles();
  const common = useCommon();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(80));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    Animated.timing(translateY, { toValue: 0, duration: 200, useNativeDriver }).start();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.wide }]}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Animated.View
          testID={testID}
          style={[
            styles.sheet,
            !scrolls && styles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="section" style={styles.fill}>
              {title}
            </Text>
            {actions}
            <IconButton
              icon="x"
              size={24}
              label={common('close')}
              onPress={onClose}
              testID="sheet-close"
            />
          </View>
          {scrolls ? (
            <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <SheetToastHost />
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  body: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet(props: ConfirmProps) {
  const { title, body, confirmLabel, destructive = true, onConfirm, onClose } = props;
  const common = useCommon();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{body}</Text>
      <Button
        kind={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        testID="confirm"
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button kind="quiet" label={common('cancel')} onPress={onClose} />
    </Sheet>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.bubble,
    borderTopRightRadius: radius.bubble,
    backgroundColor: colors.page,
    boxShadow: shadows.dialog,
  },
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.xl },
  content: { padding: space.lg, paddingTop: space.xs, gap: space.md },
}));
