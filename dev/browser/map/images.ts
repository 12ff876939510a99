import { Asset } from 'expo-asset';
import type { Map as GlMap } from 'maplibre-gl';

import { MAP_IMAGES } from '../../../src/constants/mapAssets';

const PIXEL_RATIO = 2;

const images = new Map<string, HTMLImageElement>();

export async function loadImages(): Promise<void> {
  await Promise.all(
    Object.entries(MAP_IMAGES).map(async ([name, moduleId]) => {
      const element = new Image();
      // On the web, Metro resolves every image to its lowest density.
      element.src = Asset.fromModule(moduleId).uri.replace('.png', `@${PIXEL_RATIO}x.png`);
      await element.decode();
      images.set(name, element);
    }),
  );
}

/** maplibre-gl needs a missing image synchronously, so `loadImages` must have finished. */
export function addImage(map: GlMap, name: string): void {
  const image = images.get(name);
  if (image) map.addImage(name, image, { pixelRatio: PIXEL_RATIO });
}
