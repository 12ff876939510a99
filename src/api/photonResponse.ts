import { z } from 'zod';

import { findCountry } from '../domain/country';
import { latitudeSchema, longitudeSchema } from '../domain/geo';
import { getOsmCategory } from '../domain/osmCategory';
import type { SearchResult } from '../domain/searchResult';

const optionalTextSchema = z.string().trim().min(1).optional().catch(undefined);

const propertiesSchema = z.object({
  name: optionalTextSchema,
  housenumber: optionalTextSchema,
  street: optionalTextSchema,
  district: optionalTextSchema,
  city: optionalTextSchema,
  state: optionalTextSchema,
  countrycode: optionalTextSchema,
  osm_key: optionalTextSchema,
  osm_value: optionalTextSchema,
  osm_type: optionalTextSchema,
  osm_id: z.number().optional().catch(undefined),
});

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema], z.number()) }),
  properties: propertiesSchema,
});

const responseSchema = z.object({ features: z.array(z.unknown()) });

type PhotonProperties = z.infer<typeof propertiesSchema>;

const NUMBER_FIRST_COUNTRY_CODES = 'AU CA FR GB HK IE IN LU MY NZ PH SG TH US VN ZA'.split(' ');

function formatStreetLine({
  street,
  housenumber,
  countrycode = '',
}: PhotonProperties): string | undefined {
  if (!street || !housenumber) return street;
  return NUMBER_FIRST_COUNTRY_CODES.includes(countrycode)
    ? `${housenumber} ${street}`
    : `${street} ${housenumber}`;
}

function parseFeature(feature: unknown): SearchResult | null {
  const { data } = featureSchema.safeParse(feature);
  if (!data) return null;

  const { properties, geometry } = data;
  const streetLine = formatStreetLine(properties);
  const name = properties.name ?? streetLine ?? properties.city;
  if (!name) return null;

  const addressParts = new Set([
    streetLine ?? properties.district,
    properties.city ?? properties.state,
  ]);
  const [lng, lat] = geometry.coordinates;
  return {
    name,
    address: [...addressParts].filter(Boolean).join(', ') || null,
    lat,
    lng,
    countryCode: findCountry(properties.countrycode ?? '')?.code ?? null,
    category: getOsmCategory(properties.osm_key, properties.osm_value),
    externalId:
      properties.osm_type && properties.osm_id
        ? `${properties.osm_type}${properties.osm_id}`
        : null,
  };
}

/** Skips unusable and repeated features. Throws a `ZodError` unless `body` has `features`. */
export function parsePhotonResponse(body: unknown): SearchResult[] {
  const results = responseSchema
    .parse(body)
    .features.flatMap((feature) => parseFeature(feature) ?? []);
  // Photon returns an OpenStreetMap object once for each of its main tags.
  return results.filter(
    ({ externalId }, index) =>
      externalId === null ||
      index === results.findIndex((other) => other.externalId === externalId),
  );
}
