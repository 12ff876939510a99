import { createPlace, LISBON, offsetNorth } from '../../test/support/factories';
import { isDuplicate } from './duplicates';

const savedPlace = createPlace({ name: 'Miradouro da Graça', externalId: 'N1', ...LISBON });

test.each([
  ['the same externalId', { name: 'Other', externalId: 'N1' }, true],
  ['the same name 49 m away', { name: ' miradouro da graca', ...offsetNorth(LISBON, 49) }, true],
  ['the same name 51 m away', { name: savedPlace.name, ...offsetNorth(LISBON, 51) }, false],
  ['another name at the same position', { name: 'Other', ...LISBON }, false],
])('a place with %s', (_description, overrides, expected) => {
  expect(isDuplicate(createPlace(overrides), savedPlace)).toBe(expected);
});

test('two null externalIds are not equal', () => {
  expect(isDuplicate(createPlace({ name: 'One' }), createPlace({ name: 'Two' }))).toBe(false);
});
