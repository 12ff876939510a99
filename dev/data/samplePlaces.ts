import type { Place } from '../../src/domain/place';
import { buildPlaceFromTemplate } from './placeTemplates';
import templates from './json/samplePlaces.json';

/** Returns 24 places in 6 countries, with fixed ids and without photos. */
export function createSamplePlaces(now: Date): Place[] {
  return templates.map((template) => buildPlaceFromTemplate(template, now));
}
