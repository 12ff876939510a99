import { createPlace, LISBON } from '../../test/support/factories';
import { applyPlaceChanges, buildTombstone, normalizePlaceFields } from './place';

const NOW = new Date('2027-01-08T12:00:00.000Z');

test('the name is trimmed to one line', () => {
  expect(normalizePlaceFields(createPlace({ name: '  Night\n Owl ' })).name).toBe('Night Owl');
});

test('a blank address becomes null', () => {
  expect(normalizePlaceFields(createPlace({ address: '  ' })).address).toBeNull();
});

test.each([
  [20, 100],
  [5000, 1000],
])('a radius of %i m is clamped to %i m', (remindRadiusM, expected) => {
  expect(normalizePlaceFields(createPlace({ remindRadiusM })).remindRadiusM).toBe(expected);
});

test('removing the coordinates turns the reminder off', () => {
  const place = createPlace({ ...LISBON, remind: true });

  expect(applyPlaceChanges(place, { lat: null, lng: null }, NOW).remind).toBe(false);
});

test('a blank name is rejected', () => {
  expect(() => applyPlaceChanges(createPlace(), { name: ' ' }, NOW)).toThrow(
    'Give this place a name',
  );
});

test('an edit on a slow clock is stamped after the previous version', () => {
  const place = createPlace({ updatedAt: '2027-02-01T00:00:00.000Z' });

  expect(applyPlaceChanges(place, {}, NOW).updatedAt).toBe('2027-02-01T00:00:00.001Z');
});

test('a tombstone keeps nothing of its place but the id', () => {
  const place = createPlace({ note: 'private', ...LISBON });

  expect(buildTombstone(place, NOW)).toEqual({
    id: place.id,
    deleted: true,
    updatedAt: NOW.toISOString(),
    syncedEtagRev: null,
  });
});
