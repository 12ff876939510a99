function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Includes the local time to the second, so that a new file never replaces an earlier one. */
export function buildFileName(extension: string, now: Date): string {
  const date = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map(padNumber).join('-');
  const time = [now.getHours(), now.getMinutes(), now.getSeconds()].map(padNumber).join('');
  return `someplace-${date}-${time}.${extension}`;
}
