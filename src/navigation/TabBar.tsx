import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { TabList } from '../components/TabList';
import { Touchable } from '../components/Touchable';
import { BORDER_WIDTH, CONTENT_COLUMN, ICON_SIZES, SPACING } from '../constants/layout';
import { createStylesHook, useTheme } from '../hooks/useTheme';
import type { TabParams } from '../types/routes';

const TAB_ICONS = { Places: 'bookmark', Map: 'map', Settings: 'settings' } as const;

/** Replaces the library's bar, whose fixed height clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  // The icons grow at half the rate of the labels, to leave the screen to the content.
  const iconSize = Math.round((ICON_SIZES.lg * (1 + useTheme().textScale)) / 2);

  function selectTab(route: { key: string; name: string; params?: object }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabList style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icon = TAB_ICONS[route.name as keyof TabParams];
          const color = isSelected ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              style={styles.tab}
              onPress={() => selectTab(route)}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={iconSize}
                color={color}
                isFixedSize
              />
              <AppText variant="tab" color={color}>
                {route.name}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
}));
