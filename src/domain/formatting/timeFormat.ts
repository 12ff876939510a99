import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../constants/time';
import { formatCount } from './format';

export function formatDate(timestamp: string, languageTag: string): string {
  return new Date(timestamp).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}

function formatDay(timestamp: string, now: Date, languageTag: string): string {
  const day = new Date(timestamp).toDateString();
  if (day === now.toDateString()) return 'Today';
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  return day === yesterday.toDateString() ? 'Yesterday' : formatDate(timestamp, languageTag);
}

/** Returns, for example, "Yesterday, 18:04" or "3 January 2027, 18:04". */
export function formatDayAndTime(timestamp: string, now: Date, languageTag: string): string {
  const time = new Date(timestamp).toLocaleTimeString(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${formatDay(timestamp, now, languageTag)}, ${time}`;
}

/** Returns, for example, "just now", "2 min ago" or "3 days ago". */
export function formatElapsedTime(timestamp: string, now: Date): string {
  const elapsedMs = now.getTime() - Date.parse(timestamp);
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  return `${formatCount(Math.floor(elapsedMs / DAY_MS), 'day')} ago`;
}
