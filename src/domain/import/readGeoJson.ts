import { isRecord } from './featureProperties';
import { checkPlaceCount, ImportError } from './importError';
import { readFeature } from './readFeature';
import type { FileEntry } from './types';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('damaged');
  }
}

function isFeature(value: unknown): boolean {
  return isRecord(value) && value.type === 'Feature';
}

function getFeatures(root: unknown): unknown[] {
  if (isRecord(root) && Array.isArray(root.features)) return root.features;
  if (isRecord(root) && root.type === 'Point') return [{ geometry: root }];
  if (Array.isArray(root) && root.some(isFeature)) return root;
  if (isFeature(root)) return [root];
  throw new ImportError('unsupported');
}

/** Reads GeoJSON, which includes the exports of Google Takeout and Mapstr. */
export function readGeoJson(text: string): FileEntry[] {
  const features = getFeatures(parseJson(text));
  checkPlaceCount(features.length);
  return features.map(readFeature);
}
