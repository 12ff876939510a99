import { selectAllRecords } from '../../src/database/placeQueries';
import type { Place } from '../../src/domain/place';
import type { Services } from '../../src/services/createServices';
import { generatePlaces } from './generatePlaces';
import { createLongNamePlaces } from './longNamePlaces';
import { attachSamplePhotos } from './samplePhotos';
import { createSamplePlaces } from './samplePlaces';

function createSeedPlaces(dataset: string, randomSeed: number, now: Date): Place[] {
  if (dataset === 'sample') return createSamplePlaces(now);
  if (dataset === 'long-names') return createLongNamePlaces(now);
  if (/^\d+$/.test(dataset)) return generatePlaces(Number(dataset), randomSeed);
  throw new Error(`Unknown dataset: seed=${dataset}; expected sample, long-names or a count`);
}

/** Adds the places of `dataset` that the database does not have yet. */
export async function seedPlaces(
  services: Services,
  dataset: string,
  randomSeed = 1,
): Promise<void> {
  const records = await services.database.read(selectAllRecords);
  const existingIds = new Set(records.map((record) => record.id));
  const places = createSeedPlaces(dataset, randomSeed, services.clock.now()).filter(
    (place) => !existingIds.has(place.id),
  );
  const placesWithPhotos = await attachSamplePhotos(services, places);
  await services.placeRepository.writeRecords('local', async () => placesWithPhotos);
}
