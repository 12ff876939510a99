import { getCountry } from '../country';
import { hasCoordinates } from '../geo';
import type { Place } from '../place';

// encodeURIComponent leaves parentheses, which delimit the label of a geo: URI.
function encodeLabel(text: string): string {
  return encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');
}

function getFullAddress({ address, countryCode }: Place): string {
  const countryName = getCountry(countryCode)?.name ?? '';
  return address?.includes(countryName)
    ? address
    : [address, countryName].filter(Boolean).join(', ');
}

/** Without coordinates, the URL searches by name and address. */
export function buildMapsUrl(place: Place, scheme: 'maps' | 'geo'): string {
  if (!hasCoordinates(place)) {
    const query = encodeLabel([place.name, getFullAddress(place)].filter(Boolean).join(', '));
    return scheme === 'maps' ? `maps://?q=${query}` : `geo:0,0?q=${query}`;
  }
  const position = `${place.lat.toFixed(6)},${place.lng.toFixed(6)}`;
  const label = encodeLabel(place.name);
  return scheme === 'maps'
    ? `maps://?ll=${position}&q=${label}`
    : `geo:0,0?q=${position}(${label})`;
}

/** The note is private and is left out. */
export function buildShareText(place: Place): string {
  const mapUrl =
    hasCoordinates(place) &&
    `https://www.openstreetmap.org/?mlat=${place.lat.toFixed(5)}&mlon=${place.lng.toFixed(5)}&zoom=17`;
  // Pasted into a single-line field, the text loses its line breaks; `mapUrl` then ends the name.
  return [place.name, mapUrl, getFullAddress(place)].filter(Boolean).join('\n');
}
