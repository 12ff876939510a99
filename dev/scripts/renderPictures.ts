// Renders each SVG in dev/data/pictures to a JPEG beside it: npx tsx dev/scripts/renderPictures.ts
import { readdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const PICTURE_DIRECTORY = path.join(__dirname, '../data/pictures');
// At 1.5 times the default of 72 dpi, an 800×600 drawing becomes 1200×900 px.
const DENSITY_DPI = 108;

async function renderPictures(): Promise<void> {
  const svgNames = readdirSync(PICTURE_DIRECTORY).filter((name) => name.endsWith('.svg'));
  for (const svgName of svgNames) {
    const svgPath = path.join(PICTURE_DIRECTORY, svgName);
    await sharp(svgPath, { density: DENSITY_DPI })
      .jpeg({ quality: 80, mozjpeg: true })
      .toFile(svgPath.replace(/\.svg$/, '.jpg'));
  }
}

void renderPictures();
