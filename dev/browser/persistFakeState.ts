import type { StoreApi } from 'zustand/vanilla';

import type { Fakes } from '../fakes/createFakes';

function persistFields<State>(name: string, store: StoreApi<State>, fields: (keyof State)[]): void {
  const storageKey = `fakes.${name}`;
  store.setState(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>);
  store.subscribe((state) => {
    const values = Object.fromEntries(fields.map((field) => [field, state[field]]));
    localStorage.setItem(storageKey, JSON.stringify(values));
  });
}

/** A page reload stands in for an app restart, so it keeps the state that belongs to the phone. */
export function persistFakeState(fakes: Fakes): void {
  persistFields('biometrics', fakes.biometrics.state, ['enrollment', 'nextResult']);
  persistFields('geofencing', fakes.geofencing.state, ['permission']);
  persistFields('location', fakes.location.state, [
    'permission',
    'isPrecise',
    'areServicesEnabled',
    'hasPlayServices',
    'position',
  ]);
  persistFields('network', fakes.network.state, ['isConnected']);
  persistFields('notifications', fakes.notifications.state, ['permission']);
}
