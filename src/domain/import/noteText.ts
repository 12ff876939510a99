import { NOTE_MAX_LENGTH } from '../../constants/limits';

const SOURCE_LINES_PATTERN = /(\n(List: |https?:).*)+$/;

/** Joins the distinct, non-empty `lines`. */
export function joinLines(lines: string[]): string {
  return [...new Set(lines)].filter(Boolean).join('\n');
}

export function formatTags(tags: string): string {
  return tags && `Tags: ${tags}`;
}

/** Shortens `text` to `maxLength` code units, ellipsis included, without splitting an emoji. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Shortens the text of `note` and keeps the list name and link at its end. */
export function truncateNote(note: string): string {
  if (note.length <= NOTE_MAX_LENGTH) return note;
  const sourceLines = SOURCE_LINES_PATTERN.exec(note.slice(-NOTE_MAX_LENGTH / 2))?.[0] ?? '';
  return truncateText(note, NOTE_MAX_LENGTH - sourceLines.length) + sourceLines;
}
