import countryNames from '../constants/countryNames.json';
import { matchesAllTerms, normalizeSearchText, parseSearchTerms } from './search';
import { compareStrings } from './text';

export interface Country {
  code: string;
  name: string;
  flag: string;
  /** `name` after `normalizeSearchText`. It is both the search text and the sort key. */
  normalizedName: string;
}

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);

/** Normalized names in common use that are not substrings of the CLDR name. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CI: ['ivory coast'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  NL: ['holland'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
};

function getFlagEmoji(code: string): string {
  const codePoints = [...code].map((letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET);
  return String.fromCodePoint(...codePoints);
}

/** Sorted A–Z. */
const COUNTRIES: Country[] = Object.entries(countryNames)
  .map(([code, name]) => ({
    code,
    name,
    flag: getFlagEmoji(code),
    normalizedName: normalizeSearchText(name),
  }))
  .sort((left, right) => compareStrings(left.normalizedName, right.normalizedName));

const COUNTRIES_BY_CODE = new Map(COUNTRIES.map((country) => [country.code, country]));

/** The heading of places without a country. */
export const UNKNOWN_COUNTRY = { name: 'Unknown country', flag: '🌐' };

export function formatCountry({ flag, name }: Pick<Country, 'flag' | 'name'>): string {
  return `${flag} ${name}`;
}

export function getCountry(code: string | null): Country | null {
  return code === null ? null : (COUNTRIES_BY_CODE.get(code) ?? null);
}

function getNormalizedNames({ code, normalizedName }: Country): string[] {
  return [code.toLowerCase(), normalizedName, ...(COUNTRY_ALIASES[code] ?? [])];
}

const COUNTRIES_BY_NAME = new Map(
  COUNTRIES.flatMap((country) =>
    getNormalizedNames(country).map((name) => [name, country] as const),
  ),
);

/** Returns the country whose code, English name or alias equals `text`. */
export function findCountry(text: string): Country | null {
  return COUNTRIES_BY_NAME.get(normalizeSearchText(text.trim())) ?? null;
}

/** Returns the matching countries: an exact match, then prefix matches, then the rest A–Z. */
export function searchCountries(query: string): Country[] {
  const terms = parseSearchTerms(query);
  const exactMatch = findCountry(query);
  function getRank(country: Country): number {
    if (country === exactMatch) return 0;
    return country.normalizedName.startsWith(terms.join(' ')) ? 1 : 2;
  }
  return COUNTRIES.filter((country) =>
    matchesAllTerms(getNormalizedNames(country).join('\n'), terms),
  ).sort((left, right) => getRank(left) - getRank(right));
}
