import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PlaceRow } from '../../components/places/PlaceRow';
import { ThemeProvider } from '../../components/ThemeProvider';
import { RADIUS } from '../../constants/layout';
import { buildPlace, DEFAULT_PLACE_FIELDS } from '../../domain/place';
import { createStylesHook } from '../../hooks/useTheme';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const EXAMPLE_PLACE = buildPlace(
  NIL_UUID,
  {
    ...DEFAULT_PLACE_FIELDS,
    name: 'Corner Noodle Bar',
    category: 'restaurant',
    address: '12 Market Street',
  },
  new Date(0),
);

export function TextSizePreview({ textScale }: { textScale: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ThemeProvider textScale={textScale}>
        <PlaceRow place={EXAMPLE_PLACE} role="img" aria-label="Preview of a place at this size" />
      </ThemeProvider>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
