import { promisify } from 'node:util';

import { zipSync } from 'fflate';
import { composite, range } from 'fontnik';

import { GLYPH_RANGE_COUNT, MAP_FONT } from '../src/constants/map';
import { readPackageFile, writeMapAsset } from './map/files';

const RANGE_SIZE = 256;
// A fixed modification time makes the archive reproducible.
const ARCHIVE_TIMESTAMP = '2000-01-01T12:00';

// The first font that has a glyph supplies it. MapLibre draws Chinese, Japanese and Korean with
// the system font.
const FONTS = [
  'inter/500Medium/Inter_500Medium.ttf',
  'noto-sans-arabic/500Medium/NotoSansArabic_500Medium.ttf',
  'noto-sans-hebrew/500Medium/NotoSansHebrew_500Medium.ttf',
  'noto-sans-thai/500Medium/NotoSansThai_500Medium.ttf',
].map((fontPath) => readPackageFile(`@expo-google-fonts/${fontPath}`));

/** Writes every range, even an empty one: MapLibre draws no symbol in a tile that lacks a range. */
async function generateGlyphs(): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (let start = 0; start < GLYPH_RANGE_COUNT * RANGE_SIZE; start += RANGE_SIZE) {
    const end = start + RANGE_SIZE - 1;
    const ranges = await Promise.all(FONTS.map((font) => promisify(range)({ font, start, end })));
    files[`${MAP_FONT}-${start}-${end}.pbf`] = await promisify(composite)(ranges);
  }
  // Uncompressed, because inflating it on Hermes would delay the first map.
  writeMapAsset('glyphs.zip', zipSync(files, { level: 0, mtime: ARCHIVE_TIMESTAMP }));
}

void generateGlyphs();
