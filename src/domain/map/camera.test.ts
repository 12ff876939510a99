import fc from 'fast-check';

import { LISBON, offsetNorth } from '../../../test/support/factories';
import { MAP_ZOOM } from '../../constants/map';
import {
  areColocated,
  getFitAllCamera,
  getFittingCamera,
  getSearchBias,
  isInView,
  WORLD_CAMERA,
} from './camera';

const VIEWPORT = {
  width: 390,
  height: 760,
  padding: { top: 150, right: 96, bottom: 140, left: 40 },
};
const PORTO = { lat: 41.15, lng: -8.61 };
const NEW_YORK = { lat: 40.71, lng: -74.01 };
const SINGAPORE = { lat: 1.29, lng: 103.85 };
const SUVA = { lat: -18.14, lng: 178.44 };
const APIA = { lat: -13.83, lng: -171.77 };

function getTargetsInView(targets, camera) {
  return targets.filter((target) => isInView(target, camera, VIEWPORT));
}

describe('getFittingCamera', () => {
  test('shows the world when there are no targets', () => {
    expect(getFittingCamera([], VIEWPORT)).toEqual(WORLD_CAMERA);
  });

  test('shows the neighborhood of a single target', () => {
    expect(getFittingCamera([LISBON], VIEWPORT).zoom).toBe(MAP_ZOOM.neighborhood);
  });

  test('takes the short way across the antimeridian', () => {
    const camera = getFittingCamera([SUVA, APIA], VIEWPORT);

    expect(getTargetsInView([SUVA, APIA], camera)).toEqual([SUVA, APIA]);
    expect(camera.zoom).toBeGreaterThan(3);
  });

  test('shows the part of the world with the most targets when not all fit', () => {
    const targets = [NEW_YORK, LISBON, PORTO, APIA];

    expect(getTargetsInView(targets, getFittingCamera(targets, VIEWPORT))).toEqual([
      NEW_YORK,
      LISBON,
      PORTO,
    ]);
  });

  test('keeps any targets within one continent clear of the controls', () => {
    const target = fc.record({
      lat: fc.integer({ min: -40, max: 60 }),
      lng: fc.integer({ min: -20, max: 60 }),
    });

    fc.assert(
      fc.property(fc.array(target, { minLength: 1 }), (targets) => {
        expect(getTargetsInView(targets, getFittingCamera(targets, VIEWPORT))).toEqual(targets);
      }),
      { seed: 1 },
    );
  });

  test('returns a valid camera for any coordinates, including the poles', () => {
    const target = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(target), (targets) => {
        const { center, zoom } = getFittingCamera(targets, VIEWPORT);
        return (
          Math.abs(center.lat) < 86 &&
          Math.abs(center.lng) <= 180 &&
          zoom >= 0 &&
          zoom <= MAP_ZOOM.neighborhood
        );
      }),
      { seed: 1 },
    );
  });
});

describe('getFitAllCamera', () => {
  test('moves on to the targets that did not fit', () => {
    const targets = [NEW_YORK, LISBON, PORTO, SINGAPORE];

    const camera = getFitAllCamera(targets, getFittingCamera(targets, VIEWPORT), VIEWPORT);

    expect(getTargetsInView(targets, camera)).toEqual([SINGAPORE]);
  });

  test('stays when every target is in view', () => {
    const camera = getFittingCamera([LISBON, PORTO], VIEWPORT);

    expect(getFitAllCamera([LISBON, PORTO], camera, VIEWPORT)).toEqual(camera);
  });
});

test('a target beneath the search field is not in view', () => {
  expect(isInView(offsetNorth(LISBON, 1200), { center: LISBON, zoom: 14 }, VIEWPORT)).toBe(false);
});

test.each([
  [5, true],
  [50, false],
])('areColocated for targets %d m apart is %s', (distanceM, expected) => {
  expect(areColocated([LISBON, offsetNorth(LISBON, distanceM)])).toBe(expected);
});

test('a view of the world does not bias a search', () => {
  expect(getSearchBias(WORLD_CAMERA)).toBeUndefined();
});
