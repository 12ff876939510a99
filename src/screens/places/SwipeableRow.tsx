import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import type { ColorName } from '../../constants/colors';
import { MOTION_DURATION_MS, SPACING } from '../../constants/layout';
import { useTheme } from '../../hooks/useTheme';

const ACTIVATION_DISTANCE = 16;
const TRIGGER_DISTANCE = 96;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onTrigger: () => void;
}

interface SwipeableRowProps {
  /** A swipe triggers nothing if the list recycles the row for another item meanwhile. */
  itemId: string;
  /** Triggered by a swipe to the right. */
  leadingAction: SwipeAction;
  trailingAction: SwipeAction;
  children: (isSwiping: boolean) => ReactNode;
}

/** Releasing a long swipe triggers its action. The row never stays open, so it is safe to recycle. */
export function SwipeableRow({
  itemId,
  leadingAction,
  trailingAction,
  children,
}: SwipeableRowProps): ReactNode {
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const swipedItemId = useSharedValue('');
  const [direction, setDirection] = useState(0);
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useAnimatedReaction(
    () => Math.sign(offsetX.get()),
    (current, previous) => {
      if (current !== (previous ?? 0)) scheduleOnRN(setDirection, current);
    },
  );

  function triggerAction(translationX: number): void {
    if (translationX >= TRIGGER_DISTANCE) leadingAction.onTrigger();
    if (translationX <= -TRIGGER_DISTANCE) trailingAction.onTrigger();
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => swipedItemId.set(itemId))
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const isSameItem = swipedItemId.get() === itemId;
      if (isCompleted && isSameItem) scheduleOnRN(triggerAction, event.translationX);
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  const action = direction > 0 ? leadingAction : trailingAction;
  return (
    <View>
      {direction !== 0 && (
        <View
          aria-hidden
          style={[
            styles.action,
            direction < 0 && styles.trailing,
            { backgroundColor: colors[action.color] },
          ]}
        >
          <Icon name={action.icon} size="lg" color="surface" isFixedSize />
          <AppText variant="label" color="surface">
            {action.label}
          </AppText>
        </View>
      )}
      <GestureDetector gesture={panGesture} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: colors.surface }, rowStyle]}>
          {children(direction !== 0)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  trailing: { flexDirection: 'row-reverse' },
});
