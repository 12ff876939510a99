import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { SwitchIndicator } from '../../components/rows/SwitchIndicator';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';

export function VisitedFilter(): ReactNode {
  const showVisited = useAppStore('filter', (state) => state.filter.showVisited);
  const updateFilter = useAppStore('filter', (state) => state.updateFilter);
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role="switch"
      aria-label="Show visited"
      aria-checked={showVisited}
      style={[styles.toggle, isStacked && styles.fullWidth]}
      onPress={() => updateFilter({ showVisited: !showVisited })}
    >
      <AppText variant="label" weight="medium" color="textMuted">
        Show visited
      </AppText>
      <SwitchIndicator isOn={showVisited} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fullWidth: { width: '100%', justifyContent: 'space-between' },
});
