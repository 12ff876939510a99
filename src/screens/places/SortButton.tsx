import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { OptionRow } from '../../components/rows/OptionRow';
import { Spinner } from '../../components/Spinner';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import type { SortOrder } from '../../domain/list/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import { usePositionRequest } from '../../hooks/usePositionRequest';

const SORT_ORDERS: SortOrder[] = ['country', 'nearest', 'newest'];

const SORT_OPTIONS: Record<SortOrder, { title: string; subtitle: string; icon: IconName }> = {
  country: { title: 'By country', subtitle: 'A to Z', icon: 'flag-outline' },
  nearest: { title: 'Nearest', subtitle: 'Uses your location', icon: 'navigate-outline' },
  newest: { title: 'Newest', subtitle: 'Last added first', icon: 'time-outline' },
};

export function SortButton(): ReactNode {
  const sortOrder = useAppStore('filter', (state) => state.sortOrder);
  const setSortOrder = useAppStore('filter', (state) => state.setSortOrder);
  const { isPending, requestPosition } = usePositionRequest();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { title } = SORT_OPTIONS[sortOrder];

  async function selectSortOrder(order: SortOrder): Promise<void> {
    setIsSheetOpen(false);
    if (order === 'nearest' && (await requestPosition()) === null) return;
    setSortOrder(order);
  }

  return (
    <>
      <Touchable
        aria-label={`Sort: ${title}`}
        aria-busy={isPending}
        disabled={isPending}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        {isPending ? <Spinner /> : <Icon name="swap-vertical" size="sm" color="textMuted" />}
        <AppText variant="label" weight="medium" color="textMuted">
          {isPending ? 'Finding you…' : title}
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Sort places" onClose={() => setIsSheetOpen(false)}>
          <RowGroup role="radiogroup">
            {SORT_ORDERS.map((order) => (
              <OptionRow
                key={order}
                {...SORT_OPTIONS[order]}
                isSelected={order === sortOrder}
                onPress={() => selectSortOrder(order)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + SPACING.xxs },
});
