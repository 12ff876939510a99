import { checkPlaceCount, ImportError } from './importError';
import { readGpx } from './readGpx';
import { readKml } from './readKml';
import type { FileEntry } from './types';

/** Reads KML or GPX, whichever the root element names. */
export function readXml(text: string): FileEntry[] {
  const rootName = /<(kml|gpx)[\s>]/.exec(text)?.[1];
  if (!rootName) throw new ImportError('unsupported');
  checkPlaceCount(text.match(/<(Placemark|wpt)[\s>]/g)?.length ?? 0);
  const xml = text.replaceAll('\r\n', '\n');
  return rootName === 'kml' ? readKml(xml) : readGpx(xml);
}
