import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { Notice } from '../Notice';

/** A notice inside a `RowGroup`, below the row that it refers to. */
export function RowNotice(noticeProps: ComponentProps<typeof Notice>): ReactNode {
  return (
    <View style={styles.inset}>
      <Notice {...noticeProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
