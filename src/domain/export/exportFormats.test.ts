import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { strToU8 } from 'fflate';

import { generatePlaces } from '../../../dev/data/generatePlaces';
import { createLongNamePlaces } from '../../../dev/data/longNamePlaces';
import { createSamplePlaces } from '../../../dev/data/samplePlaces';
import { createPlace, LISBON } from '../../../test/support/factories';
import { hasCoordinates } from '../geo';
import { parseImportFile } from '../import/parseImportFile';
import { normalizePlaceFields } from '../place';
import { countOmittedPlaces, EXPORT_FORMATS } from './exportFormats';
import { serializeGeoJson } from './serializeGeoJson';
import { serializeGpx } from './serializeGpx';
import { serializeKml } from './serializeKml';

const NOW = new Date('2027-01-08T12:00:00.000Z');
const MARKUP_TEXTS = [
  '<b>Fish</b> & "chips"',
  '</name></Placemark></wpt>',
  '<![CDATA[ ]]> <!-- -->',
  '&amp; &#60; &nbsp;',
  '<!DOCTYPE html>',
  '{"type":"Feature"}',
  'first\u2028second\u0085third',
  '007',
  'true',
  'null',
];

/** An import assigns these fields itself. */
function omitIdentity({ id, photoId, updatedAt, deleted, syncedEtagRev, ...fields }) {
  return fields;
}

function getElementText(xml, tagName) {
  return new DOMParser().parseFromString(xml, 'text/xml').getElementsByTagName(tagName)[0]
    .textContent;
}

describe.each(EXPORT_FORMATS)('$label', (format) => {
  async function exportAndImport(places) {
    const bytes = strToU8(format.serializePlaces(places));
    return (await parseImportFile(`places.${format.extension}`, bytes)).places;
  }

  test.each([
    ['sample places', createSamplePlaces(NOW)],
    ['long names', createLongNamePlaces(NOW)],
    ['generated places', generatePlaces(200, 1)],
    [
      'markup-like texts',
      MARKUP_TEXTS.map((text) => createPlace({ ...LISBON, name: text, note: text, address: text })),
    ],
    ['two places with one name and position', [createPlace(LISBON), createPlace(LISBON)]],
    [
      'extreme coordinates',
      [createPlace({ lat: 0.0000001, lng: -180 }), createPlace({ lat: 90, lng: 180 })],
    ],
  ])('%s are imported back unchanged', async (_, places) => {
    const exportedPlaces = format.requiresCoordinates ? places.filter(hasCoordinates) : places;

    expect(await exportAndImport(places)).toMatchObject(exportedPlaces.map(omitIdentity));
  });

  test('any storable text is imported back unchanged', async () => {
    const unit = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 1 }),
      fc.constantFrom(...'<>&;"\' \t\n\u00A0\uFEFF\uFFFD'),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (text) => {
        const fields = { ...LISBON, name: `A${text}`, note: text, address: text };
        const place = normalizePlaceFields(createPlace(fields));
        expect(await exportAndImport([place])).toMatchObject([omitIdentity(place)]);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  test('the omitted count equals the number of places missing from the file', async () => {
    const places = createSamplePlaces(NOW);

    const missingCount = places.length - (await exportAndImport(places)).length;

    expect(countOmittedPlaces(format, places)).toBe(missingCount);
  });
});

test('GeoJSON puts the longitude first', () => {
  const { features } = JSON.parse(serializeGeoJson([createPlace(LISBON)]));

  expect(features[0].geometry).toEqual({ type: 'Point', coordinates: [LISBON.lng, LISBON.lat] });
});

test('a KML description shows a note as text when it is rendered as HTML', () => {
  const kml = serializeKml([createPlace({ note: '<img src="map.png">\nFish & chips' })]);

  expect(getElementText(kml, 'description')).toBe('&lt;img src="map.png"&gt;<br>Fish &amp; chips');
});

test('a GPX description is the plain note', () => {
  const gpx = serializeGpx([createPlace({ ...LISBON, note: 'Fish & chips' })]);

  expect(getElementText(gpx, 'desc')).toBe('Fish & chips');
});

test('GPX coordinates have no exponent', () => {
  expect(serializeGpx([createPlace({ lat: 0.0000001, lng: 1 })])).toContain('lat="0.0000001"');
});
