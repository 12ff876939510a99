import type { Place } from '../place';
import { normalizeSearchText, parseSearchTerms } from '../search';
import { getHeadlineText } from './placeIndex';

const LEADING_LENGTH = 16;
// Includes the matched word, so that the excerpt and its row stay unchanged while the user types.
const TRAILING_LENGTH = 46;

/** Normalization changes the length (ß becomes ss), so the index is found by binary search. */
function getSourceIndex(source: string, normalizedIndex: number): number {
  let low = 0;
  let high = source.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(source.slice(0, middle)).length <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

// Both functions slice code points, which keeps surrogate pairs whole, and drop a partial word.
function truncateStart(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `…${characters
    .slice(-maxLength)
    .join('')
    .replace(/^\S*\s/, '')}`;
}

function truncateEnd(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength)
    .join('')
    .replace(/\s\S*$/, '')}…`;
}

/** Returns the part of the note around the first query word that matches only there, or null. */
export function getNoteExcerpt(place: Place, query: string): string | null {
  if (query === '' || place.note === '') return null;
  const headlineText = normalizeSearchText(getHeadlineText(place));
  const term = parseSearchTerms(query).find((candidate) => !headlineText.includes(candidate));
  if (term === undefined) return null;

  const note = place.note.replace(/\s+/g, ' ');
  const normalizedNote = normalizeSearchText(note);
  const normalizedIndex = normalizedNote.indexOf(term);
  if (normalizedIndex === -1) return null;

  const index =
    normalizedNote.length === note.length ? normalizedIndex : getSourceIndex(note, normalizedIndex);
  return (
    truncateStart(note.slice(0, index), LEADING_LENGTH) +
    truncateEnd(note.slice(index), Math.max(TRAILING_LENGTH, term.length))
  );
}
