const NON_ASCII_PATTERN = /[^\0-\x7F]/;

// Only this block: the combining marks of Japanese, Thai and Devanagari change the word.
const COMBINING_DIACRITIC_PATTERN = /[\u0300-\u036F]/g;

/** Characters that NFD does not decompose, and the punctuation that phone keyboards substitute. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
const REPLACED_CHARACTER_PATTERN = new RegExp(
  `[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`,
  'g',
);

/** Removes case, and accents in Latin, Greek and Cyrillic. Other scripts are unchanged. */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // On Android, each normalize() call crosses into Java.
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFD')
    .replace(COMBINING_DIACRITIC_PATTERN, '')
    .replace(
      REPLACED_CHARACTER_PATTERN,
      (character) => CHARACTER_REPLACEMENTS[character] ?? character,
    )
    .normalize('NFC');
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query)
    .split(/[\s,，、]+/)
    .filter(Boolean);
}

export function matchesAllTerms(normalizedText: string, terms: string[]): boolean {
  for (const term of terms) {
    if (!normalizedText.includes(term)) return false;
  }
  return true;
}
