export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';

const NAMED_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

// Some parsers convert a literal U+0085, U+2028 or U+2029 to a line feed.
const ESCAPED_CHARACTER_PATTERN = /[&<>\u0085\u2028\u2029]/g;

/** Escapes element content for XML and HTML. */
export function escapeMarkup(text: string): string {
  return text.replace(
    ESCAPED_CHARACTER_PATTERN,
    (character) => NAMED_ENTITIES[character] ?? `&#${character.charCodeAt(0)};`,
  );
}

/** Returns the empty string when `text` is empty or null. */
export function buildTextElement(tagName: string, text: string | null): string {
  return text ? `<${tagName}>${escapeMarkup(text)}</${tagName}>` : '';
}

/** `String(0.0000001)` is "1e-7", which is not an XML Schema decimal. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}
