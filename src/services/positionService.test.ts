import { setImmediate as flushPromises } from 'node:timers/promises';

import { createFakeClock } from '../../dev/fakes/fakeClock';
import { createFakeLocation } from '../../dev/fakes/fakeLocation';
import { LISBON, offsetNorth } from '../../test/support/factories';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { createPositionService } from './positionService';

const NEXT_POSITION = offsetNorth(LISBON, 500);

function createContext(locationState = {}) {
  const clock = createFakeClock();
  const location = createFakeLocation(clock);
  location.state.setState({ permission: 'granted', position: LISBON, ...locationState });
  return { clock, location, positionService: createPositionService({ location, clock }) };
}

test('a recent last known position is used without a new fix', async () => {
  const { location, positionService } = createContext();
  await positionService.getPosition();
  location.state.setState({ position: NEXT_POSITION });

  expect(await positionService.getPosition()).toMatchObject(LISBON);
});

test('a last known position older than maxAgeMs is replaced by a new fix', async () => {
  const { clock, location, positionService } = createContext();
  await positionService.getPosition();
  location.state.setState({ position: NEXT_POSITION });
  clock.advanceTime(2 * MINUTE_MS);

  expect(await positionService.getPosition(MINUTE_MS)).toMatchObject(NEXT_POSITION);
});

test('without permission it returns null and does not prompt', async () => {
  const { location, positionService } = createContext({ permission: 'undetermined' });

  expect(await positionService.getPosition()).toBeNull();
  expect(location.state.getState().permission).toBe('undetermined');
});

test('with location services disabled it returns null', async () => {
  const { positionService } = createContext({ areServicesEnabled: false });

  expect(await positionService.getPosition()).toBeNull();
});

test('without a signal it returns null before the 15 s limit of a background task', async () => {
  const { clock, positionService } = createContext({ hasSignal: false });

  const positionPromise = positionService.getPosition();
  await flushPromises();
  clock.advanceTime(10 * SECOND_MS);

  expect(await positionPromise).toBeNull();
});

test('getGpsPosition works with GPS alone', async () => {
  const { positionService } = createContext({ isGpsOnly: true });

  expect(await positionService.getGpsPosition()).toMatchObject(LISBON);
});

test('needsAccuracy replaces a recent but approximate position', async () => {
  const { location, positionService } = createContext({ accuracyM: 1500 });
  await positionService.getPosition();
  location.state.setState({ accuracyM: 10 });

  expect(await positionService.getGpsPosition({ needsAccuracy: true })).toMatchObject({
    accuracyM: 10,
  });
});

test('needsAccuracy keeps a recent approximate position when GPS gives no fix', async () => {
  const { clock, location, positionService } = createContext({ accuracyM: 1500 });
  await positionService.getPosition();
  location.state.setState({ hasSignal: false });

  const positionPromise = positionService.getGpsPosition({ needsAccuracy: true });
  await flushPromises();
  clock.advanceTime(30 * SECOND_MS);

  expect(await positionPromise).toMatchObject({ accuracyM: 1500 });
});

test('subscribers receive each obtained position', async () => {
  const { positionService } = createContext();
  const listener = jest.fn();
  positionService.subscribe(listener);

  await positionService.getPosition();

  expect(listener.mock.calls).toEqual([[{ ...LISBON, accuracyM: 0 }]]);
});
