import { createStore, type StoreApi } from 'zustand/vanilla';

import { getDistanceM } from '../../src/domain/geo';
import {
  BOUNDARY_IDENTIFIER,
  getRegionCenter,
  type GeofenceRegion,
} from '../../src/domain/geofence';
import type { GeofenceEvent, Geofencing } from '../../src/types/reminders';
import type { FakeLocation } from './fakeLocation';
import { answerPrompt, INITIAL_PERMISSION_STATE, type FakePermissionState } from './fakePermission';

const IOS_REGION_LIMIT = 20;

/** `permission` is the background location permission. */
interface FakeGeofencingState extends FakePermissionState {
  regions: GeofenceRegion[];
  registrationCount: number;
  /** The distance beyond the boundary at which its exit is reported. */
  boundaryExitLagM: number;
  /** While true, transitions happen but their events are lost. */
  isDroppingEvents: boolean;
}

export interface FakeGeofencing extends Geofencing {
  /** Tests and the dev panel control the fake through this store and through `location.state`. */
  state: StoreApi<FakeGeofencingState>;
  /** Runs the task with `event`, as the system does for a late or duplicate event. */
  deliverEvent(event: GeofenceEvent): Promise<void>;
}

/** Follows the position of `location`, with the stricter behaviour of iOS and Android. */
export function createFakeGeofencing(location: FakeLocation): FakeGeofencing {
  const state = createStore<FakeGeofencingState>(() => ({
    ...INITIAL_PERMISSION_STATE,
    regions: [],
    registrationCount: 0,
    boundaryExitLagM: 0,
    isDroppingEvents: false,
  }));
  // `isInside` starts as null, so a registration replays the state of every region.
  let monitors: { region: GeofenceRegion; isInside: boolean | null }[] = [];
  let taskHandler: ((event: GeofenceEvent) => Promise<void>) | null = null;

  function hasPermission(): boolean {
    return [location.state, state].every((store) => store.getState().permission === 'granted');
  }

  async function unregisterRegions(): Promise<void> {
    monitors = [];
    state.setState({ regions: [] });
  }

  function deliverEvent(event: GeofenceEvent): Promise<void> {
    return taskHandler ? taskHandler(event) : unregisterRegions();
  }

  function detectTransitions(): void {
    const { position, areServicesEnabled, hasPlayServices, isPrecise } = location.state.getState();
    const { boundaryExitLagM, isDroppingEvents } = state.getState();
    if (!areServicesEnabled && monitors.length > 0) {
      monitors = [];
      if (!isDroppingEvents) void deliverEvent({ type: 'error' });
    }
    if (!hasPlayServices || !hasPermission() || !isPrecise) return;

    for (const monitor of monitors) {
      const { region } = monitor;
      const lagM = region.identifier === BOUNDARY_IDENTIFIER ? boundaryExitLagM : 0;
      const isInside = getDistanceM(position, getRegionCenter(region)) <= region.radius + lagM;
      if (isInside === monitor.isInside) continue;
      monitor.isInside = isInside;
      if (!isDroppingEvents) void deliverEvent({ type: isInside ? 'enter' : 'exit', region });
    }
  }

  location.state.subscribe(detectTransitions);

  return {
    state,
    deliverEvent,
    unregisterRegions,
    isSupported: async () => location.state.getState().hasPlayServices,
    hasBackgroundPermission: async () => hasPermission(),
    getRegions: async () => state.getState().regions,

    defineTask(handleEvent) {
      taskHandler = handleEvent;
    },

    async requestBackgroundPermission() {
      if (location.state.getState().permission === 'granted') state.setState(answerPrompt);
    },

    async registerRegions(regions) {
      if (regions.length === 0) throw new Error('Regions array cannot be empty');
      if (!hasPermission()) throw new Error('Not authorized to use background location');
      state.setState({ regions, registrationCount: state.getState().registrationCount + 1 });
      // Both failures are silent: location services off, and regions past the limit.
      const monitorCount = location.state.getState().areServicesEnabled ? IOS_REGION_LIMIT : 0;
      monitors = regions.slice(0, monitorCount).map((region) => ({ region, isInside: null }));
      detectTransitions();
    },
  };
}
