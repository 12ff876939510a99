import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToastConfigParams } from 'react-native-toast-message';

import {
  BORDER_WIDTH,
  RADIUS,
  SCREEN_MARGIN,
  SHADOWS,
  SIZES,
  SPACING,
} from '../../constants/layout';
import type { ToastAction } from '../../hooks/toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

// Clears the tab bar and the add button.
const BOTTOM_OFFSET = 148;
// Clears the tab bar only: any higher, a tall toast would cover the middle of the screen.
const LARGE_TEXT_BOTTOM_OFFSET = 88;

export type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

export function ToastCard({
  type,
  text1: title,
  text2: message,
  props: { action },
  isVisible,
  hide,
}: ToastCardProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const bottomOffset = useTheme().isLargeText ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const keyboardHeight = useKeyboardState((state) => state.height);
  const marginBottom = Math.max(useSafeAreaInsets().bottom + bottomOffset, keyboardHeight);
  const isError = type === 'error';
  useAnnouncement(isVisible ? [title, message].filter(Boolean).join('. ') : null);
  if (!title) return null;

  // A hidden toast stays mounted off screen.
  return (
    <View aria-hidden={!isVisible} style={[styles.margin, { marginBottom }]}>
      <View style={[styles.card, isStacked && styles.stacked]}>
        {!isStacked && (
          <Icon
            name={isError ? 'alert-circle' : 'checkmark-circle'}
            color={isError ? 'danger' : 'success'}
          />
        )}
        <View style={[styles.texts, isStacked ? styles.stackedTexts : styles.rowTexts]}>
          <AppText role="alert" variant="label">
            {title}
          </AppText>
          {message ? (
            <AppText variant="caption" color="textMuted">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && (
          <Button
            label={action.label}
            variant="text"
            isCompact
            // The toast's swipe responder would cancel a tap that moves by more than 2 points.
            cancelable={false}
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  margin: { width: '100%', maxWidth: SIZES.dialogMaxWidth, paddingHorizontal: SCREEN_MARGIN },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.md,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.track,
    backgroundColor: colors.fieldFill,
    boxShadow: SHADOWS.floating,
  },
  stacked: { flexWrap: 'wrap' },
  texts: { paddingVertical: SPACING.md },
  rowTexts: { flex: 1 },
  // Yoga gives a row's only flexible child a basis of 0, so its text would not cause a wrap.
  stackedTexts: { width: '100%' },
  action: { marginLeft: 'auto', marginRight: -SPACING.md },
}));
