import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import type { Category } from '../../constants/categories';
import { SIZES } from '../../constants/layout';
import { useAppNavigation } from '../../hooks/useAppNavigation';

// Part of the preceding chip stays visible, which shows that the row scrolls.
const LEADING_INSET = SIZES.touchTarget;

interface ChipScrolling {
  scrollViewRef: RefObject<ScrollView | null>;
  handleChipLayout: (category: Category, offsetX: number) => void;
}

/** Scrolls a row of chips to `selectedCategory` when it was selected on the other tab. */
export function useChipScrolling(selectedCategory: Category | undefined): ChipScrolling {
  const navigation = useAppNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<Category, number>());

  function scrollToSelection(): void {
    const offsetX = selectedCategory && offsetsRef.current.get(selectedCategory);
    if (offsetX) scrollViewRef.current?.scrollTo({ x: offsetX - LEADING_INSET, animated: false });
  }

  function handleChipLayout(category: Category, offsetX: number): void {
    offsetsRef.current.set(category, offsetX);
    if (category === selectedCategory) scrollToSelection();
  }

  const handleSelectionChange = useEffectEvent(() => {
    if (!navigation.isFocused()) scrollToSelection();
  });
  useEffect(() => handleSelectionChange(), [selectedCategory]);

  return { scrollViewRef, handleChipLayout };
}
