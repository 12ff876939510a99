import { formatCount } from '../formatting/format';

/** Returns, for example, "24 places and 8 photos", "24 places" or "1 photo". */
export function formatContents(counts: { placeCount: number; photoCount: number }): string {
  const places = formatCount(counts.placeCount, 'place');
  const photos = formatCount(counts.photoCount, 'photo');
  if (counts.photoCount === 0) return places;
  return counts.placeCount === 0 ? photos : `${places} and ${photos}`;
}
