import { useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BORDER_WIDTH,
  CONTENT_COLUMN,
  SCREEN_MARGIN,
  SIZES,
  SPACING,
} from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

interface ScreenContentProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** A screen's scrolling column. It keeps the focused field and its error above the keyboard. */
export function ScreenContent({ ref, children }: ScreenContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <>
      <View style={[styles.divider, isScrolled && styles.visibleDivider]} />
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={SIZES.control}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      >
        <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.xxl }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  divider: { height: BORDER_WIDTH },
  visibleDivider: { backgroundColor: colors.border },
  scrollContent: { flexGrow: 1 },
  column: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
