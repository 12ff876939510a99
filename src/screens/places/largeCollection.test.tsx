import { act } from '@testing-library/react-native';

import { generatePlaces } from '../../../dev/data/generatePlaces';
import { renderApp } from '../../../test/support/renderApp';
import * as placeRowModule from '../../components/places/PlaceRow';

const renderRow = jest.spyOn(placeRowModule, 'PlaceRow');
const places = generatePlaces(1000, 1).map((place) => ({ ...place, photoId: null }));

function getRenderedPlaceIds() {
  return [...new Set(renderRow.mock.calls.map(([props]) => props.place.id))];
}

beforeEach(() => renderRow.mockClear());

test('a launch with 1,000 places renders at most 40 rows', async () => {
  await renderApp({ places });

  expect(getRenderedPlaceIds()).not.toHaveLength(0);
  expect(getRenderedPlaceIds().length).toBeLessThanOrEqual(40);
});

test('a change to one place renders one row', async () => {
  const { services } = await renderApp({ places });
  const [, placeId] = getRenderedPlaceIds();
  renderRow.mockClear();

  await act(() => services.placeService.setVisited(placeId, true));

  expect(getRenderedPlaceIds()).toEqual([placeId]);
});
