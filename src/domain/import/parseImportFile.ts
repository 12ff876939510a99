import type { ByteSource } from '../byteSource';
import type { ParsedImport } from './types';

/**
 * Reads the places in a file of any supported format. Rejects with `ImportError`. From a
 * `ByteSource`, only the needed ranges are read, so a zip can be larger than the phone's memory.
 */
export async function parseImportFile(
  fileName: string,
  bytes: Uint8Array | ByteSource,
): Promise<ParsedImport> {
  // The format libraries and country borders are evaluated on the first import, not at launch.
  const { readPlaces } = await import('./readPlaces');
  return readPlaces(fileName, bytes);
}
