import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { TOUCH_TARGET } from '@/lib/theme';
import type { Point } from '@/schemas/recognition';
import {
  keepInView,
  toPhotoPoint,
  UNZOOMED,
  zoomAt,
  type Viewport,
  type Zoom,
} from '../logic/viewport';

const DOUBLE_TAP_ZOOM = 2.5;

interface ZoomViewProps {
  viewport: Viewport;
  /** Where the view goes whenever this changes, and comes back to on a double tap. */
  resting: Zoom;
  /** A point of the photo, and how far around it a thumb reaches, both in the photo's pixels. */
  onTap: (point: Point, reach: number) => void;
  /** Hears of the zoom only in steps, rounded up. */
  onZoom: (scale: number) => void;
  children: ReactNode;
}

/** Photo and plates are one layer under one transform, so no gesture can part them. */
export function ZoomView({ viewport, resting, onTap, onZoom, children }: ZoomViewProps) {
  const { fit } = viewport;
  const zoom = useSharedValue({ ...UNZOOMED });
  useEffect(() => zoom.set(withTiming({ ...resting })), [zoom, resting]);
  useAnimatedReaction(
    () => Math.ceil(zoom.get().scale),
    (step, before) => {
      if (step !== before) scheduleOnRN(onZoom, step);
    },
  );

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(zoomAt(zoom.get(), scaleChange, [focalX, focalY], viewport));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(keepInView({ scale, x: x + changeX / fit, y: y + changeY / fit }, viewport));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(TOUCH_TARGET)
    .onEnd(({ x, y }) => {
      const zoomedIn = zoom.get().scale > 1.1 * resting.scale;
      zoom.set(
        withTiming({
          ...(zoomedIn ? resting : zoomAt(zoom.get(), DOUBLE_TAP_ZOOM, [x, y], viewport)),
        }),
      );
    });
  const tap = Gesture.Tap()
    .maxDistance(10)
    .onEnd(({ x, y }) => {
      const reach = TOUCH_TARGET / 2 / (fit * zoom.get().scale);
      scheduleOnRN(onTap, toPhotoPoint([x, y], zoom.get(), viewport), reach);
    });

  const onWheel = ({ deltaY, clientX, clientY, currentTarget }: React.WheelEvent) => {
    const { left, top } = currentTarget.getBoundingClientRect();
    zoom.set(
      zoomAt(zoom.get(), Math.exp(-deltaY / 400), [clientX - left, clientY - top], viewport),
    );
  };

  const transform = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x * fit }, { translateY: y * fit }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}
    >
      <View collapsable={false} style={styles.view} {...(Platform.OS === 'web' && { onWheel })}>
        <Animated.View style={[viewport.fitted, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
