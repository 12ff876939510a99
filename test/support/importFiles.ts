import { strToU8, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseImportFile } from '../../src/domain/import/parseImportFile';

export function readImportFixture(fileName: string) {
  return new Uint8Array(readFileSync(path.join(__dirname, '../fixtures/import', fileName)));
}

export function parseFixture(fileName: string) {
  return parseImportFile(fileName, readImportFixture(fileName));
}

export function parseText(fileName: string, text: string) {
  return parseImportFile(fileName, strToU8(text));
}

/** `files` maps each path to text or bytes. */
export function buildZip(files: Record<string, string | Uint8Array>, options = {}) {
  const entries = Object.entries(files).map(([filePath, content]) => [
    filePath,
    typeof content === 'string' ? strToU8(content) : content,
  ]);
  return zipSync(Object.fromEntries(entries), options);
}

export function buildCsv(rowCount: number) {
  return strToU8(
    ['Name', ...Array.from({ length: rowCount }, (_, index) => `Bar ${index}`)].join('\n'),
  );
}

export function buildFeature(properties: object, coordinates: unknown[] = [2.2945, 48.8584]) {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

export function buildGeoJson(features: unknown[]) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
