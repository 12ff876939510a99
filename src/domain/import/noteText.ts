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
