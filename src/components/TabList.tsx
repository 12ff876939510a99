import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

// iOS has no trait for the `tab` and `tablist` roles: VoiceOver derives "tab, 1 of 3" from the
// container's tab bar trait. Android has no `tabbar` role.
const ROLE_PROPS = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The container of controls with the `tab` role. */
export function TabList(viewProps: ViewProps): ReactNode {
  // A role alone does not keep a view from being flattened.
  return <View {...viewProps} {...ROLE_PROPS} collapsable={false} />;
}
