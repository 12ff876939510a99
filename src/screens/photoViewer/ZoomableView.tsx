import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../constants/layout';
import { clampZoom, INITIAL_ZOOM, scaleZoom, toggleZoom, type Zoom, type ZoomLayout } from './zoom';

const DISMISS_DISTANCE = 120;
// A flick counts as the distance that it would cover in this time.
const FLICK_PROJECTION_S = 0.15;
const TAP_MAX_DISTANCE = 24;

interface ZoomableViewProps {
  layout: ZoomLayout;
  onDismiss: () => void;
  children: ReactNode;
}

/** Pinch or double-tap zooms. A drag pans when zoomed in, and otherwise dismisses vertically. */
export function ZoomableView({ layout, onDismiss, children }: ZoomableViewProps): ReactNode {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const isDismissing = useSharedValue(false);

  function animateZoom(target: Zoom): void {
    'worklet';
    zoom.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
  }

  const pinch = Gesture.Pinch()
    .onStart(() => isDismissing.set(false))
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, layout.viewport));
    })
    .onEnd(() => animateZoom(clampZoom(zoom.get(), layout)));

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isDismissing.set(numberOfPointers === 1 && zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = zoom.get();
      const draggedZoom = { scale, x: x + changeX, y: y + changeY };
      zoom.set(scale > 1 ? clampZoom(draggedZoom, layout) : draggedZoom);
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const distance = Math.abs(translationY + velocityY * FLICK_PROJECTION_S);
      if (isCompleted && isDismissing.get() && distance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else animateZoom(clampZoom(zoom.get(), layout));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onEnd(({ x, y }) => animateZoom(toggleZoom(zoom.get(), { x, y }, layout)));

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The detector's view is not transformed, so events arrive in viewport coordinates.
  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
