// Control characters and unpaired surrogates do not survive SQLite's UTF-8 storage or XML. The
// group matches a valid pair, because Babel's rewrite of the `u` flag mishandles lone surrogates.
const UNSTORABLE_CHARACTER_PATTERN =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0-\x08\x0B\x0C\x0E-\x1F\uD800-\uDFFF\uFFFE\uFFFF]/g;

/** Trims `text`, converts its line endings to LF and removes characters that cannot be stored. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '$1').replace(/\r\n?/g, '\n').trim();
}

/** Applies `sanitizeText` and collapses each run of spaces and line breaks into one space. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/[ \t\n]+/g, ' ');
}

/** Compares by UTF-16 code unit. Pass normalized sort keys or ISO timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Shortens `text` to `maxLength` code units, ellipsis included, without splitting an emoji. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}
