import { useFlashListContext } from '@shopify/flash-list';
import type { ComponentProps, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

interface ListCellProps extends ComponentProps<typeof View> {
  index: number;
}

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after the data has
 * shrunk, and FlashList's handler then throws for the removed `index`, which ends a release build.
 */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactNode {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent): void {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
