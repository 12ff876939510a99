import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/layout/Card';
import { MasterReminderSwitch } from '../../components/reminders/MasterReminderSwitch';
import { CONTENT_COLUMN, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { usePositionRequest } from '../../hooks/usePositionRequest';

export function ReminderListHeader(): ReactNode {
  const hasPosition = useAppStore('position', (state) => state.position !== null);
  const { isPending, requestPosition } = usePositionRequest();
  return (
    <View style={styles.header}>
      <RowGroup>
        <MasterReminderSwitch />
      </RowGroup>
      <View style={styles.orderRow}>
        <AppText role="heading" variant="label" color="textMuted">
          {hasPosition ? 'Nearest first' : 'By country'}
        </AppText>
        {!hasPosition && (
          <Button
            label="Show nearest first"
            icon="locate"
            variant="text"
            isCompact
            isBusy={isPending}
            style={styles.orderButton}
            onPress={requestPosition}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
  },
  orderRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.xxs,
  },
  orderButton: { paddingHorizontal: 0 },
});
