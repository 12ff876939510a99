import type { Place } from '../../src/domain/place';
import templates from './json/longNamePlaces.json';
import { buildPlaceFromTemplate } from './placeTemplates';

/** Returns places whose names, addresses, notes and countries are hard to lay out. */
export function createLongNamePlaces(now: Date): Place[] {
  return templates.map((template) => buildPlaceFromTemplate(template, now));
}
