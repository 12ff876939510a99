import { z } from 'zod';

import { DAY_MS } from '../../src/constants/time';
import {
  buildPlace,
  DEFAULT_PLACE_FIELDS,
  placeFieldsSchema,
  type Place,
} from '../../src/domain/place';

/** A place whose dates are relative, so that the data never looks stale. */
const placeTemplateSchema = placeFieldsSchema.partial().extend({
  id: z.uuid(),
  addedDaysAgo: z.int(),
  visitedDaysAgo: z.int().optional(),
});

function subtractDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() - dayCount * DAY_MS);
}

export function buildPlaceFromTemplate(template: unknown, now: Date): Place {
  const { id, addedDaysAgo, visitedDaysAgo, ...fields } = placeTemplateSchema.parse(template);
  const createdAt = subtractDays(now, addedDaysAgo);
  const place = buildPlace(id, { ...DEFAULT_PLACE_FIELDS, ...fields }, createdAt);
  if (visitedDaysAgo === undefined) return place;
  const visitedAt = subtractDays(now, visitedDaysAgo).toISOString();
  return { ...place, visited: true, visitedAt, updatedAt: visitedAt };
}
