import fc from 'fast-check';

import { createPhoto, createPlace, createTombstone } from '../../../test/support/factories';
import { DAY_MS } from '../../constants/time';
import { buildPhotoEntry, buildPlaceEntry, PLACE_ENTRY_KEYS } from './fileEntries';
import { mergePlacesFile } from './mergePlacesFile';
import { mergeRecords } from './mergeRecords';
import { parsePlacesFile, serializePlacesFile } from './placesFile';

const NOW = new Date('2027-01-08T12:00:00.000Z');
const photo = createPhoto();
const place = createPlace();
const entry = buildPlaceEntry(place);
const edit = { ...place, name: 'Renamed', updatedAt: NOW.toISOString() };

function mergeSides(remote, local = {}) {
  return mergePlacesFile(
    { places: [], photos: [], ...remote },
    { records: [], photos: [], ...local },
    NOW,
  );
}

function getTimestampDaysAgo(dayCount) {
  return new Date(NOW.getTime() - dayCount * DAY_MS).toISOString();
}

test('equal sides need no write and no upload', () => {
  expect(mergeSides({ places: [entry] }, { records: [place] })).toMatchObject({
    incomingRecords: [],
    fileToUpload: null,
  });
});

test('a remote edit is written and needs no upload', () => {
  expect(mergeSides({ places: [buildPlaceEntry(edit)] }, { records: [place] })).toMatchObject({
    incomingRecords: [edit],
    fileToUpload: null,
  });
});

test('a local edit keeps the unknown fields of the file and of its entry', () => {
  const remote = { lists: ['Summer'], places: [{ ...entry, rating: 5 }] };

  expect(mergeSides(remote, { records: [edit] }).fileToUpload).toEqual({
    lists: ['Summer'],
    places: [{ ...buildPlaceEntry(edit), rating: 5 }],
    photos: [],
  });
});

test('a local deletion removes every other field of the entry', () => {
  const tombstone = createTombstone({ id: place.id });

  const merge = mergeSides({ places: [{ ...entry, rating: 5 }] }, { records: [tombstone] });

  expect(merge.fileToUpload.places).toEqual([buildPlaceEntry(tombstone)]);
});

test('an invalid entry and its photo stay in the file and are not written locally', () => {
  const invalidEntry = buildPlaceEntry(createPlace({ category: 'beach', photoId: photo.id }));
  const photos = [buildPhotoEntry(photo), ['not a photo']];

  expect(mergeSides({ places: [invalidEntry], photos }, { records: [place] })).toMatchObject({
    incomingRecords: [],
    incomingPhotos: [],
    fileToUpload: { places: [entry, invalidEntry], photos },
  });
});

test('duplicate entries collapse into the newest', () => {
  const merge = mergeSides({ places: [buildPlaceEntry(edit), entry] });

  expect(merge.fileToUpload.places).toEqual([buildPlaceEntry(edit)]);
});

test('for any mix of equal, differing and repeated versions, the file holds the newest', () => {
  const otherPlace = createPlace();
  const tombstone = createTombstone({ id: otherPlace.id, updatedAt: NOW.toISOString() });
  const versions = [place, edit, { ...edit, note: 'Same time' }, otherPlace, tombstone];
  const recordsArbitrary = fc.array(fc.constantFrom(...versions), { maxLength: 5 });

  const property = fc.property(recordsArbitrary, recordsArbitrary, (remote, local) => {
    const places = remote.map(buildPlaceEntry);
    const { fileToUpload } = mergeSides({ places }, { records: mergeRecords([], local) });

    expect(serializePlacesFile(fileToUpload ?? { places, photos: [] })).toBe(
      serializePlacesFile({ places: mergeRecords(remote, local).map(buildPlaceEntry), photos: [] }),
    );
  });

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('a tombstone is purged once it is older than 90 days', () => {
  const [retained, expired] = [90, 91].map((dayCount) =>
    buildPlaceEntry(createTombstone({ updatedAt: getTimestampDaysAgo(dayCount) })),
  );

  expect(mergeSides({ places: [retained, expired] }).fileToUpload.places).toEqual([retained]);
});

test('an expired tombstone still deletes an older local place', () => {
  const stalePlace = createPlace({ updatedAt: getTimestampDaysAgo(200) });
  const tombstone = createTombstone({ id: stalePlace.id, updatedAt: getTimestampDaysAgo(100) });

  const merge = mergeSides({ places: [buildPlaceEntry(tombstone)] }, { records: [stalePlace] });

  expect(merge).toMatchObject({ incomingRecords: [tombstone], fileToUpload: { places: [] } });
});

test('the photo of an incoming place is incoming', () => {
  const remote = { places: [{ ...entry, photoId: photo.id }], photos: [buildPhotoEntry(photo)] };

  expect(mergeSides(remote).incomingPhotos).toEqual([photo]);
});

test('the entry of a photo that lost its reference is removed', () => {
  const remote = { places: [{ ...entry, photoId: photo.id }], photos: [buildPhotoEntry(photo)] };

  expect(mergeSides(remote, { records: [edit] }).fileToUpload.photos).toEqual([]);
});

test('for any remote entries, a second merge needs no write and no upload', () => {
  const mutatedEntry = fc
    .tuple(fc.constantFrom(...PLACE_ENTRY_KEYS), fc.oneof(fc.string(), fc.jsonValue()))
    .map(([key, value]) => ({ ...entry, [key]: value }));
  const entries = fc.array(fc.oneof(mutatedEntry, fc.jsonValue()));

  fc.assert(
    fc.property(entries, entries, (places, photos) => {
      const first = mergeSides({ places, photos }, { records: [place] });
      const text = serializePlacesFile(first.fileToUpload ?? { places, photos });
      const records = mergeRecords([place], first.incomingRecords);

      expect(mergeSides(parsePlacesFile(text).file, { records })).toMatchObject({
        incomingRecords: [],
        fileToUpload: null,
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
