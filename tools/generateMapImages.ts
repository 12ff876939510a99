import sharp from 'sharp';

import { CATEGORIES, CATEGORY_ICONS, type Category } from '../src/constants/categories';
import { PALETTES } from '../src/constants/colors';
import { PIN_IMAGE_DIAMETER } from '../src/constants/map';
import { readPackageFile, writeMapAsset } from './map/files';

const COLORS = PALETTES.light;
const PIXEL_RATIOS = [1, 2, 3];
const SVG_DPI = 72;
const SHADOW_MARGIN = 6;
const RING_WIDTH = 3;
const ICON_SIZE = 23;
const PIN_SIZE = PIN_IMAGE_DIAMETER + 2 * SHADOW_MARGIN;

/** The origin of `content` is the centre of the image. */
function drawImage(size: number, content: string): string {
  const viewBox = [-size / 2, -size / 2, size, size].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${content}</svg>`;
}

function drawPin(color: string, content = ''): string {
  const radius = PIN_IMAGE_DIAMETER / 2;
  return drawImage(
    PIN_SIZE,
    `<filter id="blur"><feGaussianBlur stdDeviation="1.8"/></filter>
     <circle r="${radius}" cy="1.5" opacity="0.28" filter="url(#blur)"/>
     <circle r="${radius}" fill="${COLORS.white}"/>
     <circle r="${radius - RING_WIDTH}" fill="${color}"/>
     ${content}`,
  );
}

function drawIcon(category: Category): string {
  const offset = -ICON_SIZE / 2;
  const frame = `x="${offset}" y="${offset}" width="${ICON_SIZE}" height="${ICON_SIZE}"`;
  return readPackageFile(`ionicons/dist/svg/${CATEGORY_ICONS[category]}.svg`)
    .toString()
    .replace('<svg', `<svg ${frame} fill="${COLORS.white}" color="${COLORS.white}"`);
}

async function writeImage(name: string, svg: string): Promise<void> {
  for (const ratio of PIXEL_RATIOS) {
    const image = sharp(Buffer.from(svg), { density: SVG_DPI * ratio });
    const suffix = ratio === 1 ? '' : `@${ratio}x`;
    writeMapAsset(
      `images/${name}${suffix}.png`,
      await image.png({ compressionLevel: 9 }).toBuffer(),
    );
  }
}

async function generateImages(): Promise<void> {
  for (const category of CATEGORIES) {
    await writeImage(category, drawPin(COLORS[category], drawIcon(category)));
    await writeImage(`${category}-visited`, drawPin(COLORS.visitedPin, drawIcon(category)));
  }
  await writeImage('cluster', drawPin(COLORS.text));
  await writeImage('city', drawImage(6, `<circle r="2.25" fill="${COLORS.visitedPin}"/>`));
  await writeImage('grid', drawImage(32, `<circle r="0.9" fill="${COLORS.visitedPin}"/>`));
}

void generateImages();
