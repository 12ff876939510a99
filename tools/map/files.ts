import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/map');
const PACKAGE_DIRECTORY = path.join(__dirname, '../node_modules');

export function readPackageFile(relativePath: string): Buffer {
  return readFileSync(path.join(PACKAGE_DIRECTORY, relativePath));
}

/** The data sets are not imported, because TypeScript would parse them to infer their types. */
export function readPackageJson<Value>(relativePath: string): Value {
  return JSON.parse(readPackageFile(relativePath).toString());
}

export function writeMapAsset(relativePath: string, bytes: Uint8Array): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, relativePath);
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, bytes);
}
