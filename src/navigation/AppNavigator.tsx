import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { Theme } from '../domain/theme';
import { useTheme } from '../hooks/useTheme';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ImportExportScreen } from '../screens/importExport/ImportExportScreen';
import { ImportReviewScreen } from '../screens/importReview/ImportReviewScreen';
import { PhotoViewerScreen } from '../screens/photoViewer/PhotoViewerScreen';
import { PinPickerScreen } from '../screens/pinPicker/PinPickerScreen';
import { PlaceDetailScreen } from '../screens/placeDetail/PlaceDetailScreen';
import { PlaceFormScreen } from '../screens/placeForm/PlaceFormScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { RestoreReviewScreen } from '../screens/restoreReview/RestoreReviewScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { UnlocatedPlacesScreen } from '../screens/unlocatedPlaces/UnlocatedPlacesScreen';
import type { StackParams } from '../types/routes';
import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

// Since iOS 26, a swipe to the right anywhere goes back, which competes with a slider or a map.
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

// The navigator paints these colours behind a screen transition.
function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function AppNavigator(): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer ref={navigationRef} theme={createNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
        <Stack.Screen name="PlaceForm" component={PlaceFormScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="PinPicker" component={PinPickerScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="RestoreReview" component={RestoreReviewScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
        <Stack.Screen name="UnlocatedPlaces" component={UnlocatedPlacesScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="ImportExport" component={ImportExportScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
