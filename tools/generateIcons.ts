import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { PALETTES } from '../src/constants/colors';

const ICONS_DIRECTORY = path.join(__dirname, '../assets/icons');
const MARK_SVG = readFileSync(path.join(ICONS_DIRECTORY, 'mark.svg'), 'utf8');
const { light, dark } = PALETTES;

/** Lengths other than `sizePx` are percentages of the image's side. */
interface IconDefinition {
  sizePx: number;
  markSize: number;
  markColor: string;
  /** An SVG paint. The default is transparent. */
  background?: string;
  cornerRadius?: number;
}

const GRADIENT = 'url(#gradient)';
const APP_ICON = { sizePx: 1024, markSize: 66, markColor: light.white };
const SPLASH = { sizePx: 1024, markSize: 100 };

const ICONS: Record<string, IconDefinition> = {
  icon: { ...APP_ICON, background: GRADIENT },
  'icon-dark': { ...APP_ICON, markColor: dark.accent },
  'icon-tinted': { ...APP_ICON, background: dark.black },
  // Launchers show the central 72 of 108 units. Android reads only the alpha channel of a
  // monochrome icon, so the foreground serves as both.
  'adaptive-foreground': { ...APP_ICON, markSize: 44 },
  'adaptive-background': { ...APP_ICON, markColor: 'transparent', background: GRADIENT },
  notification: { sizePx: 96, markSize: 88, markColor: light.white },
  'splash-light': { ...SPLASH, markColor: light.accent },
  'splash-dark': { ...SPLASH, markColor: dark.accent },
  logo: { ...APP_ICON, sizePx: 288 },
  favicon: { ...APP_ICON, sizePx: 96, markSize: 76, background: GRADIENT, cornerRadius: 22 },
};

function buildSvg(icon: IconDefinition): string {
  const { sizePx, markSize, markColor, background = 'none', cornerRadius = 0 } = icon;
  const markOffset = (100 - markSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      <linearGradient id="gradient" x2="0" y2="1">
        <stop stop-color="${dark.accent}"/>
        <stop stop-color="${light.accent}" offset="0.9"/>
      </linearGradient>
      <rect width="100" height="100" rx="${cornerRadius}" fill="${background}"/>
      <g color="${markColor}" transform="translate(${markOffset} ${markOffset}) scale(${markSize / 100})">
        ${MARK_SVG}
      </g>
    </svg>`;
}

async function writeIcon(name: string, icon: IconDefinition): Promise<void> {
  const image = sharp(Buffer.from(buildSvg(icon)));
  // The App Store rejects an icon with an alpha channel.
  if (icon.background && !icon.cornerRadius) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(ICONS_DIRECTORY, `${name}.png`));
}

void Promise.all(Object.entries(ICONS).map(([name, icon]) => writeIcon(name, icon)));
