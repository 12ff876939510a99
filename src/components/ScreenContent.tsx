import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SCREEN_MARGIN, SIZES, SPACING } from '../constants/layout';

interface ScreenContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scrolling column. It keeps the focused field and its error above the keyboard. */
export function ScreenContent({ ref, children }: ScreenContentProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={SIZES.control}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.xxl }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  column: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
