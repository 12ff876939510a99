import { useEffect } from 'react';

import type { StackParams } from '../types/routes';
import { useAppNavigation } from './useAppNavigation';
import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

/** These routes hold no unsaved input, so a tap may close them. */
const CLOSABLE_ROUTES: (keyof StackParams)[] = [
  'Tabs',
  'PlaceDetail',
  'PhotoViewer',
  'Reminders',
  'About',
  'Privacy',
];

/**
 * Opens the place of a tapped notification above Places, or above a screen with unsaved input. The
 * system keeps the tap until it is consumed, so it survives a cold start and the lock.
 */
export function useNotificationTap(): void {
  const { notifications } = useServices();
  const navigation = useAppNavigation();
  const closeOverlays = useAppStore('overlay', (state) => state.closeOverlays);
  // A tap can arrive before the app is active, and so before the decision to lock it.
  const isContentVisible = useAppStore('lock', (lock) => !lock.isLocked && !lock.isAppHidden);

  useEffect(() => {
    if (!isContentVisible) return;

    function openTappedPlace(): void {
      const placeId = notifications.consumeTappedId();
      if (placeId === null) return;
      closeOverlays();
      const { routes } = navigation.getState();
      if (routes.every((route) => CLOSABLE_ROUTES.includes(route.name))) {
        navigation.popTo('Tabs', { screen: 'Places' });
      }
      navigation.push('PlaceDetail', { placeId });
    }

    openTappedPlace();
    return notifications.subscribeToTaps(openTappedPlace);
  }, [closeOverlays, isContentVisible, navigation, notifications]);
}
