import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';

/** Returns a function that opens Places without its filter, which could hide added places. */
export function useShowAllPlaces(): () => void {
  const navigation = useAppNavigation();
  const clearFilter = useAppStore('filter', (state) => state.clearFilter);

  return () => {
    clearFilter();
    navigation.popTo('Tabs', { screen: 'Places' });
  };
}
