import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { BORDER_WIDTH, RADIUS, SHADOWS, SIZES } from '../../constants/layout';
import {
  getTrackFraction,
  getValueAtFraction,
  snapToStep,
  type SliderRange,
} from '../../domain/sliderRange';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';

const THUMB_SIZE = 28;
const TRACK_HEIGHT = 6;
const DRAGGED_THUMB_SCALE = 1.15;
// The direction in which the finger first travels this far decides between dragging and scrolling.
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 8;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends SliderRange {
  label: string;
  value: number;
  /** What a screen reader speaks for `value`, with its unit. */
  valueText: string;
  /** Called at every step of a drag, and for a tap or a screen reader's adjustment. */
  onChange: (value: number) => void;
  /** Called once with the final value of a drag, tap or adjustment. */
  onChangeEnd?: (value: number) => void;
}

export function Slider({
  label,
  value,
  valueText,
  onChange,
  onChangeEnd,
  ...range
}: SliderProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const [width, setWidth] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  const thumbPosition = `${getTrackFraction(value, range) * 100}%` as const;

  function getValueAtOffset(x: number): number {
    return getValueAtFraction((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), range);
  }

  function changeValue(nextValue: number): void {
    if (nextValue === value) return;
    haptics.playSelection();
    onChange(nextValue);
  }

  function commitValue(finalValue: number): void {
    if (finalValue !== value) haptics.playSelection();
    // `value` can be a render behind a fast drag, so the final value is always reported.
    onChange(finalValue);
    onChangeEnd?.(finalValue);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitValue(snapToStep(value + direction * range.step, range));
  }

  const dragGesture = Gesture.Pan()
    .withTestId(`${label} drag`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onStart(() => setIsDragging(true))
    .onUpdate(({ x }) => changeValue(getValueAtOffset(x)))
    .onEnd(({ x }, isReleased) => {
      setIsDragging(false);
      // A gesture that the system cancels has no reliable position.
      commitValue(isReleased ? getValueAtOffset(x) : value);
    });

  const tapGesture = Gesture.Tap()
    .withTestId(`${label} tap`)
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(({ x }) => commitValue(getValueAtOffset(x)));

  return (
    <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
      <View
        accessible
        // iOS derives the adjustable trait from this prop only, not from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: thumbPosition }]} />
          <View style={[styles.thumb, isDragging && styles.dragged, { left: thumbPosition }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { justifyContent: 'center', borderRadius: RADIUS.round, backgroundColor: colors.track },
  fill: { height: TRACK_HEIGHT, borderRadius: RADIUS.round, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.track,
    backgroundColor: colors.white,
    boxShadow: SHADOWS.raised,
  },
  dragged: { transform: [{ scale: DRAGGED_THUMB_SCALE }], boxShadow: SHADOWS.floating },
}));
