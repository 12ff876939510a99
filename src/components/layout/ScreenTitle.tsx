import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
}

/** The large heading of a tab. */
export function ScreenTitle({ title, subtitle }: ScreenTitleProps): ReactNode {
  return (
    <View style={styles.container}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.sm },
});
