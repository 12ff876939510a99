import { featuresContaining } from '@rapideditor/country-coder';

import { getCountry } from './country';
import type { Coordinates } from './geo';

/** By Wikidata id. country-coder follows de facto borders; these follow ISO 3166. */
const ISO_COUNTRY_OVERRIDES = new Map([
  ['Q7835', 'UA'], // Crimea
  ['Q23681', 'CY'], // Northern Cyprus
]);
const WESTERN_SAHARA_MAX_LATITUDE = 27 + 40 / 60;

/**
 * Returns the ISO 3166 code of the smallest territory that contains the position (HK, not CN), or
 * null on the open sea. The border data is 700 kB, so load this module with `import()`.
 */
export function lookUpCountryCode({ lat, lng }: Coordinates): string | null {
  // The `level: 'territory'` option would also return reserved codes, such as EA for Ceuta.
  for (const { properties } of featuresContaining([lng, lat])) {
    const code = ISO_COUNTRY_OVERRIDES.get(properties.wikidata) ?? properties.iso1A2 ?? null;
    if (code === 'MA' && lat < WESTERN_SAHARA_MAX_LATITUDE) return 'EH';
    if (getCountry(code)) return code;
  }
  return null;
}
