import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useTheme } from './useTheme';

// The window width, at 100% text size, that a text column needs to share its row with a picture.
const SIDE_BY_SIDE_MIN_WIDTH = 235;

/** Whether the text is so large for the window that it needs the whole width of its row. */
export function useIsStackedLayout(): boolean {
  const { width } = useSafeAreaFrame();
  const { textScale } = useTheme();
  return width < SIDE_BY_SIDE_MIN_WIDTH * textScale;
}
