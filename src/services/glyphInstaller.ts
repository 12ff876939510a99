import { unzipSync } from 'fflate';

import { GLYPH_RANGE_COUNT } from '../constants/map';
import type { FileStorage } from '../types/fileStorage';

const GLYPH_DIRECTORY = 'glyphs';

interface GlyphArchive {
  hash: string;
  readBytes: () => Promise<Uint8Array>;
}

/**
 * Extracts the glyph ranges unless all are present, deletes those of any other archive, and
 * returns the style's glyph URL.
 */
export async function installGlyphs(
  fileStorage: FileStorage,
  archive: GlyphArchive,
): Promise<string> {
  const pathPrefix = `${GLYPH_DIRECTORY}/${archive.hash}-`;
  const paths = (await fileStorage.listFiles(GLYPH_DIRECTORY)).map(
    (name) => `${GLYPH_DIRECTORY}/${name}`,
  );
  const stalePaths = paths.filter((path) => !path.startsWith(pathPrefix) || !path.endsWith('.pbf'));
  for (const path of stalePaths) await fileStorage.deleteFile(path);

  if (paths.length - stalePaths.length < GLYPH_RANGE_COUNT) {
    const files = unzipSync(await archive.readBytes());
    for (const [name, bytes] of Object.entries(files))
      await fileStorage.writeFile(pathPrefix + name, bytes);
  }
  return `${fileStorage.getUri(pathPrefix)}{fontstack}-{range}.pbf`;
}
