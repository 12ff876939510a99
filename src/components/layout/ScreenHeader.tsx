import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

/** Replaces the native header, which ignores the app's text scale. */
export function ScreenHeader({ title }: { title: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <AppText role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN - SPACING.md,
  },
  title: { flex: 1, marginRight: SIZES.touchTarget },
});
