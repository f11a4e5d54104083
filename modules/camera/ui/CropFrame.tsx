import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { radius, themedStyles, TOUCH_TARGET } from '@/lib/theme';
import type { Bounds, Size } from '../logic/geometry';
import { dragCrop } from '../logic/photo';
import { useT } from '../strings';

const CORNERS = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;
const SCREEN_READER_STEP = 0.1;

export interface Cropping {
  /** In shares of the photo's sides. */
  part: Bounds;
  onChange: Dispatch<SetStateAction<Bounds>>;
}

export function CropFrame({ part, onChange, size: { width, height } }: Cropping & { size: Size }) {
  const t = useT();
  const styles = useStyles();
  const drag = (edges: readonly (keyof Bounds)[]) =>
    Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onChange(({ changeX, changeY }) =>
        onChange((now) => dragCrop(now, edges, changeX / width, changeY / height)),
      );
  const frame = {
    left: part.left * width,
    top: part.top * height,
    right: (1 - part.right) * width,
    bottom: (1 - part.bottom) * height,
  };
  const shade = {
    borderLeftWidth: frame.left,
    borderTopWidth: frame.top,
    borderRightWidth: frame.right,
    borderBottomWidth: frame.bottom,
  };

  return (
    <>
      <View style={[StyleSheet.absoluteFill, styles.shade, shade]} />
      <GestureDetector gesture={drag(['left', 'top', 'right', 'bottom'])}>
        <View style={[styles.frame, frame]} />
      </GestureDetector>
      {(Object.keys(CORNERS) as (keyof typeof CORNERS)[]).map((corner) => {
        const [across, down] = CORNERS[corner];
        return (
          <GestureDetector key={corner} gesture={drag(CORNERS[corner])}>
            <View
              accessible
              role="slider"
              aria-label={t(`corner.${corner}`)}
              aria-valuenow={Math.round(100 * part[down])}
              accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
              onAccessibilityAction={({ nativeEvent }) => {
                const step =
                  nativeEvent.actionName === 'increment' ? SCREEN_READER_STEP : -SCREEN_READER_STEP;
                onChange(dragCrop(part, [down], 0, step));
              }}
              testID={`crop-${corner}`}
              style={[styles.handle, { left: part[across] * width, top: part[down] * height }]}
            >
              <View style={styles.knob} />
            </View>
          </GestureDetector>
        );
      })}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  shade: { borderColor: colors.scrim },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colors.white },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.action,
  },
}));
