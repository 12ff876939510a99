import type { ParsedImport } from './types';

/** Reads the places in a file of any supported format. Rejects with `ImportError`. */
export async function parseImportFile(fileName: string, bytes: Uint8Array): Promise<ParsedImport> {
  // The format libraries and country borders are evaluated on the first import, not at launch.
  const { readPlaces } = await import('./readPlaces');
  return readPlaces(fileName, bytes);
}
