import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewport } from '../domain/map/camera';
import { useIsStackedLayout } from './useIsStackedLayout';
import { useTheme } from './useTheme';

// Sizes at 100% text. The margins include room for a pin.
const NAVIGATION_BAR_HEIGHT = 56;
const MARGINS = { top: 150, right: 96, bottom: 160, left: 40 };
const STACKED_CALLOUT_MARGIN = 250;
const BUTTON_COLUMN_MIN_WINDOW_HEIGHT = 600;

/** Text makes up about a third of the height of a control. */
function useControlScale(): number {
  return (2 + useTheme().textScale) / 3;
}

/** Whether the window is too short for a column of buttons between the search field and a card. */
export function useIsMapCompact(): boolean {
  return useSafeAreaFrame().height < BUTTON_COLUMN_MIN_WINDOW_HEIGHT * useControlScale();
}

/** Estimates a full-screen map's viewport, because its first camera is needed before layout. */
export function useMapViewport(): MapViewport {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const controlScale = useControlScale();

  return {
    width,
    height: height - insets.bottom - NAVIGATION_BAR_HEIGHT * controlScale,
    padding: {
      ...MARGINS,
      top: insets.top + MARGINS.top * controlScale,
      bottom: MARGINS.bottom * controlScale,
    },
  };
}

/** The viewport while a place is selected. A stacked card has the name above the other lines. */
export function useCalloutViewport(): MapViewport {
  const viewport = useMapViewport();
  const bottom = STACKED_CALLOUT_MARGIN * useControlScale();
  return useIsStackedLayout()
    ? { ...viewport, padding: { ...viewport.padding, bottom } }
    : viewport;
}
