const TRUE_PATTERN = /^(true|wahr|vrai|verdadero|yes|ja|oui|s[ií]|y|x|1|visited|done|✓|✔|✅)$/i;

/** A feature's properties by `normalizeKey`. The values are unvalidated. */
export type Properties = Map<string, unknown>;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Makes "Country Code", "country_code" and "countryCode" the same key. */
function normalizeKey(key: string): string {
  return key.toLowerCase().replace(/[ _]/g, '');
}

export function indexProperties(value: unknown): Properties {
  const entries = isRecord(value) ? Object.entries(value) : [];
  return new Map(entries.map(([key, property]) => [normalizeKey(key), property]));
}

/** Returns a string or number as trimmed text, and any other value as an empty string. */
export function convertToText(value: unknown): string {
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

/** Returns the first non-empty text among the normalized `keys`, or an empty string. */
export function getText(properties: Properties, ...keys: string[]): string {
  for (const key of keys) {
    const text = convertToText(properties.get(key));
    if (text) return text;
  }
  return '';
}

export function parseBoolean(value: unknown): boolean {
  return value === true || TRUE_PATTERN.test(convertToText(value));
}
