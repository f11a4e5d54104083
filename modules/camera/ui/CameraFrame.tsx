import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/Button';
import { useCommon } from '@/lib/strings';
import { MAX_CONTENT_WIDTH, space, themedStyles } from '@/lib/theme';
import { LanguageBar } from '@/modules/languages';
import { useCameraPair, useSavedPair } from '../data/camera-pair';

interface CameraFrameProps {
  onBack: () => void;
  detected?: string | null;
  /** Fills the screen, under the bars. */
  backdrop?: ReactNode;
  children?: ReactNode;
  footer?: ReactNode;
}

/** The dark page of both the viewfinder and the result, with the language bar at its top. */
export function CameraFrame({ onBack, detected, backdrop, children, footer }: CameraFrameProps) {
  const styles = useStyles();
  const common = useCommon();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page} testID="camera">
      <StatusBar style="light" />
      {backdrop}
      <View
        style={[
          styles.over,
          { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={[styles.column, styles.header]}>
          <IconButton
            icon="arrow-left"
            size={24}
            round
            kind="quietOnGradient"
            label={common('back')}
            onPress={onBack}
            style={styles.back}
            testID="back"
          />
          <View style={styles.languages}>
            <LanguageBar
              {...useCameraPair()}
              detected={detected}
              onChange={useSavedPair.setState}
            />
          </View>
        </View>
        <View style={styles.over}>{children}</View>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.camera },
  over: { flex: 1, pointerEvents: 'box-none' },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  back: { backgroundColor: colors.scrim },
  languages: { flex: 1 },
  footer: { gap: space.sm, padding: space.sm },
}));
