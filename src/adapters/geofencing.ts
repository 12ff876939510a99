import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { GeofenceRegion } from '../domain/geofence';
import type { Geofencing } from '../types/reminders';
import { hasPlayServices } from './playServices';

// The system stores this name with the registration, so a new name orphans existing regions.
const TASK_NAME = 'reminder-geofence';

interface GeofenceTaskData {
  eventType: Location.GeofencingEventType;
  region: GeofenceRegion & { state: Location.GeofencingRegionState };
}

export const geofencing: Geofencing = {
  defineTask(handleEvent) {
    TaskManager.defineTask<GeofenceTaskData>(TASK_NAME, async ({ data, error }) => {
      if (error) return handleEvent({ type: 'error' });
      // On iOS, a change to the unknown state arrives with eventType Exit.
      if (data.region.state === Location.GeofencingRegionState.Unknown) return;
      const type = data.eventType === Location.GeofencingEventType.Enter ? 'enter' : 'exit';
      return handleEvent({ type, region: data.region });
    });
  },

  isSupported: async () => Platform.OS !== 'android' || hasPlayServices(),
  hasBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).granted,

  async requestBackgroundPermission() {
    await Location.requestBackgroundPermissionsAsync();
  },

  async getRegions() {
    type TaskOptions = { regions: GeofenceRegion[] } | null;
    const options = await TaskManager.getTaskOptionsAsync<TaskOptions>(TASK_NAME);
    return options?.regions ?? [];
  },

  registerRegions: (regions) => Location.startGeofencingAsync(TASK_NAME, regions),

  // On Android, stopGeofencingAsync rejects once the permission is revoked.
  async unregisterRegions() {
    if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
      await TaskManager.unregisterTaskAsync(TASK_NAME);
    }
  },
};
