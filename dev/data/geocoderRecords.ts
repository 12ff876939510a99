import type { z } from 'zod';

import { latitudeSchema, longitudeSchema } from '../../src/domain/geo';
import { placeFieldsSchema } from '../../src/domain/place';
import records from './json/geocoderRecords.json';

const geocoderRecordSchema = placeFieldsSchema
  .pick({ name: true, address: true, countryCode: true, category: true, externalId: true })
  .extend({ lat: latitudeSchema, lng: longitudeSchema });

type GeocoderRecord = z.infer<typeof geocoderRecordSchema>;

/** The records that the fake geocoder searches. Some share an `externalId` with a sample place. */
export const GEOCODER_RECORDS: GeocoderRecord[] = geocoderRecordSchema.array().parse(records);
