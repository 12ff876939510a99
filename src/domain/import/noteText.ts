import { NOTE_MAX_LENGTH } from '../../constants/limits';
import { truncateText } from '../text';

const SOURCE_LINES_PATTERN = /(\n(List: |https?:).*)+$/;

/** Joins the distinct, non-empty `lines`. */
export function joinLines(lines: string[]): string {
  return [...new Set(lines)].filter(Boolean).join('\n');
}

export function formatTags(tags: string): string {
  return tags && `Tags: ${tags}`;
}

/** Shortens the text of `note` and keeps the list name and link at its end. */
export function truncateNote(note: string): string {
  if (note.length <= NOTE_MAX_LENGTH) return note;
  const sourceLines = SOURCE_LINES_PATTERN.exec(note.slice(-NOTE_MAX_LENGTH / 2))?.[0] ?? '';
  return truncateText(note, NOTE_MAX_LENGTH - sourceLines.length) + sourceLines;
}
