import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useDraftRecovery } from '../hooks/useDraftRecovery';
import { useNotificationTap } from '../hooks/useNotificationTap';
import { MapScreen } from '../screens/map/MapScreen';
import { PlacesScreen } from '../screens/places/PlacesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabParams } from '../types/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactNode {
  useDraftRecovery();
  useNotificationTap();

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Places" component={PlacesScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
