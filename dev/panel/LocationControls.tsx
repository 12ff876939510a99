import { useState, type ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { formatCoordinates, formatCount } from '../../src/domain/formatting/format';
import { METERS_PER_LATITUDE_DEGREE } from '../../src/domain/geo';
import { isReminderCandidate } from '../../src/domain/geofence';
import type { FakePermissionState } from '../fakes/fakePermission';
import type { Preview } from '../preview';
import { PanelButtons, PanelCheckbox, PanelSection, PanelSelect } from './controls';

interface PermissionControlsProps<State> {
  label: string;
  store: StoreApi<State>;
}

function PermissionControls<State extends FakePermissionState>({
  label,
  store,
}: PermissionControlsProps<State>): ReactNode {
  return (
    <>
      <PanelSelect
        label={label}
        store={store}
        field="permission"
        options={['undetermined', 'granted', 'denied']}
      />
      <PanelSelect
        label={`${label}: answer to the prompt`}
        store={store}
        field="promptAnswer"
        options={['granted', 'denied']}
      />
    </>
  );
}

function MovementControls({ preview: { fakes, stores } }: { preview: Preview }): ReactNode {
  const entries = useStore(stores.places, (state) => state.entries);
  const [placeId, setPlaceId] = useState('');
  const places = entries.map(({ place }) => place).filter(isReminderCandidate);
  const selectedPlace = places.find((place) => place.id === placeId) ?? places[0];
  if (!selectedPlace) return <p>Turn on a place’s reminder to move the user near it.</p>;
  const { id, lat, lng } = selectedPlace;

  function moveUser(distanceM: number): void {
    const position = { lat: lat + distanceM / METERS_PER_LATITUDE_DEGREE, lng };
    fakes.location.state.setState({ position, lastFix: null });
    void stores.position.getState().refreshPosition();
  }

  return (
    <>
      <label>
        Place with a reminder
        <select value={id} onChange={({ target }) => setPlaceId(target.value)}>
          {places.map((place) => (
            <option key={place.id} value={place.id}>
              {place.name}
            </option>
          ))}
        </select>
      </label>
      <PanelButtons
        actions={{
          'Move to 100 m from it': () => moveUser(100),
          'Move 5 km away': () => moveUser(5000),
        }}
      />
    </>
  );
}

export function LocationControls({ preview }: { preview: Preview }): ReactNode {
  const { appState, clock, geofencing, location, notifications } = preview.fakes;
  const position = useStore(location.state, (state) => state.position);
  const regionCount = useStore(geofencing.state, (state) => state.regions.length);

  function reopenApp(): void {
    appState.setStatus('background');
    appState.setStatus('active');
  }

  return (
    <>
      <PanelSection title="Location and reminders">
        <p>
          The user is at {formatCoordinates(position)}, with {formatCount(regionCount, 'region')}{' '}
          registered.
        </p>
        <MovementControls preview={preview} />
        <PanelButtons
          actions={{
            'Advance the clock 15 min': () => clock.advanceTime(15 * MINUTE_MS),
            'Advance the clock 24 h': () => clock.advanceTime(DAY_MS),
          }}
        />
        <PanelCheckbox
          label="Location services"
          store={location.state}
          field="areServicesEnabled"
        />
        <PanelCheckbox label="Position signal" store={location.state} field="hasSignal" />
        <PanelCheckbox
          label="Google Play services"
          store={location.state}
          field="hasPlayServices"
        />
      </PanelSection>
      <PanelSection title="Location and notification permissions">
        <PermissionControls label="Notifications" store={notifications.state} />
        <PermissionControls label="Foreground location" store={location.state} />
        <PermissionControls label="Background location" store={geofencing.state} />
        <PanelCheckbox label="Precise location" store={location.state} field="isPrecise" />
        <PanelButtons actions={{ 'Return from the system settings': reopenApp }} />
      </PanelSection>
    </>
  );
}
