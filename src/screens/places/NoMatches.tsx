import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import { SCREEN_MARGIN } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';

export function NoMatches(): ReactNode {
  const clearFilter = useAppStore('filter', (state) => state.clearFilter);
  const isStacked = useIsStackedLayout();
  return (
    <View style={{ paddingHorizontal: SCREEN_MARGIN }}>
      <StatusView
        icon={isStacked ? undefined : 'search'}
        title="No matches"
        message={isStacked ? undefined : 'None of your places fit this search and these filters.'}
      >
        <Button label="Clear filters" variant="outlined" onPress={clearFilter} />
      </StatusView>
    </View>
  );
}
