import { writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = path.join(__dirname, '../src/constants/countryNames.json');
const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// CLDR names these regions, but ISO 3166-1 does not assign them. XK (Kosovo) is kept because
// geocoders return it.
const UNASSIGNED_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

const displayNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
const shortNames = new Intl.DisplayNames('en', { type: 'region', style: 'short' });
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];

function isAssignedCode(code: string): boolean {
  const isDeprecated = new Intl.Locale(`und-${code}`).region !== code;
  return displayNames.of(code) !== undefined && !isDeprecated && !UNASSIGNED_CODES.includes(code);
}

const entries = ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second))
  .filter(isAssignedCode)
  .map((code) => [code, (SHORT_NAME_CODES.includes(code) ? shortNames : displayNames).of(code)]);

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
