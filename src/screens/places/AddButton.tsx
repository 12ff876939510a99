import type { ReactNode } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SCREEN_MARGIN, SHADOWS, SIZES } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createStylesHook } from '../../hooks/useTheme';

/** The space that the list leaves below its last row. */
export const ADD_BUTTON_CLEARANCE = SIZES.floatingButton + 2 * SCREEN_MARGIN;

export function AddButton(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const columnInset = Math.max(0, (useSafeAreaFrame().width - SIZES.contentMaxWidth) / 2);
  return (
    <Touchable
      aria-label="Add a place"
      style={[styles.button, { right: columnInset + SCREEN_MARGIN }]}
      onPress={() => navigation.navigate('PlaceForm')}
    >
      <Icon name="add" size="xl" color="onAccent" isFixedSize />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    bottom: SCREEN_MARGIN,
    width: SIZES.floatingButton,
    height: SIZES.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.floating,
  },
}));
