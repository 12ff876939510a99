/**
 * APIs that Node or Chromium has, so that tests and the preview accept them, but that neither
 * Hermes 250829098 nor Expo's runtime provides. The patterns match minified code.
 */
export const MISSING_API_PATTERNS = [
  // Globals
  /(?<![\w$.])(Atomics|Buffer|crypto|FinalizationRegistry|Float16Array|Iterator|SharedArrayBuffer|WebAssembly)(?=\??\.\w|\()/g,
  // Static members
  /\bIntl\.(DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)\b/g,
  /\b(Array\.fromAsync|(Map|Object)\.groupBy|Math\.sumPrecise|RegExp\.escape|Uint8Array\.from(Base64|Hex))\b/g,
  // Instance methods
  /(?<=\.)(formatRange|getOrInsert|getOrInsertComputed|toBase64|toHex|toSorted|transferToFixedLength)(?=\()/g,
  // Iterator helpers
  /(?<=\.)(entries|keys|values)\(\)\.(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)(?=\()/g,
];

interface AllowedUse {
  /** A prefix of the module's path. */
  modulePath: string;
  api: string;
  reason: string;
}

export const ALLOWED_USES: AllowedUse[] = [
  {
    modulePath: '/node_modules/react-hook-form/',
    api: 'crypto',
    reason: 'generateId checks `typeof crypto` first and falls back to Math.random.',
  },
];
