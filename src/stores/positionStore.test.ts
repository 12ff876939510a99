import { createFakeAppState } from '../../dev/fakes/fakeAppState';
import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { createPositionService } from '../services/positionService';
import { createPositionStore } from './positionStore';

function createStoreWithFailingMethod(methodName) {
  const clock = createFakeClock();
  const location = createFakeLocation(clock);
  jest.spyOn(location, methodName).mockRejectedValue(new Error('Permissions module not found'));
  const positionService = createPositionService({ location, clock });
  return createPositionStore({ appState: createFakeAppState(), location, positionService });
}

test('a failed permission request reports the position as unavailable', async () => {
  const store = createStoreWithFailingMethod('requestForegroundPermission');

  expect(await store.getState().requestPosition()).toBe('unavailable');
});

test('refreshPosition resolves when the permission cannot be read', async () => {
  const store = createStoreWithFailingMethod('getForegroundPermission');

  await expect(store.getState().refreshPosition()).resolves.toBeUndefined();
});
