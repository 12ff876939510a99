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

/** Normalized names in common use that differ from the CLDR name. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CD: ['democratic republic of the congo', 'dr congo', 'drc'],
  CG: ['republic of the congo'],
  CI: ['ivory coast'],
  CV: ['cabo verde'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain', 'england', 'scotland', 'wales', 'northern ireland'],
  KR: ['korea', 'republic of korea'],
  MM: ['myanmar', 'burma'],
  MO: ['macau'],
  NL: ['holland'],
  SZ: ['swaziland'],
  TC: ['turks and caicos'],
  TL: ['east timor'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
  VA: ['vatican', 'holy see'],
  VN: ['viet nam'],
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

/** Makes "St. Kitts & Nevis" equal "Saint Kitts and Nevis", and "the Gambia" equal "Gambia". */
function getCountryKey(name: string): string {
  return normalizeSearchText(name)
    .replace(/\bst\.? /, 'saint ')
    .replace('&', 'and')
    .replace(/\bthe |\./g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

function getNormalizedNames({ code, name, normalizedName }: Country): string[] {
  return [
    code.toLowerCase(),
    normalizedName,
    getCountryKey(name),
    ...(COUNTRY_ALIASES[code] ?? []),
  ];
}

function indexCountriesByKey(): Map<string, Country> {
  return new Map(
    COUNTRIES.flatMap((country) =>
      getNormalizedNames(country).map((name) => [getCountryKey(name), country] as const),
    ),
  );
}

// Built on first use, because the launch does not need it.
let countriesByKey: Map<string, Country> | null = null;

/** Returns the country whose code, English name or alias equals `text`. */
export function findCountry(text: string): Country | null {
  countriesByKey ??= indexCountriesByKey();
  return countriesByKey.get(getCountryKey(text)) ?? null;
}

/** Returns the matching countries: an exact match, then prefix matches, then the rest A–Z. */
export function searchCountries(query: string): Country[] {
  const terms = parseSearchTerms(query);
  const exactMatch = findCountry(query);
  function getRank(country: Country): number {
    if (country === exactMatch) return 0;
    return country.normalizedName.startsWith(terms.join(' ')) ? 1 : 2;
  }
  return COUNTRIES.filter(
    (country) =>
      country === exactMatch || matchesAllTerms(getNormalizedNames(country).join('\n'), terms),
  ).sort((left, right) => getRank(left) - getRank(right));
}
