import { Asset } from 'expo-asset';

import { upsertPhotos } from '../../src/database/photoQueries';
import type { Size } from '../../src/domain/imageTransform';
import { buildPhoto, type EncodedImage } from '../../src/domain/photo';
import type { Place } from '../../src/domain/place';
import type { CoreServices } from '../../src/services/createCoreServices';
import bamboo from './pictures/bamboo.jpg';
import bookshop from './pictures/bookshop.jpg';
import cocktail from './pictures/cocktail.jpg';
import coffee from './pictures/coffee.jpg';
import gorge from './pictures/gorge.jpg';
import hill from './pictures/hill.jpg';
import noodles from './pictures/noodles.jpg';
import palace from './pictures/palace.jpg';
import skyline from './pictures/skyline.jpg';
import supertrees from './pictures/supertrees.jpg';
import tarts from './pictures/tarts.jpg';
import viewpoint from './pictures/viewpoint.jpg';

const PICTURES_BY_PLACE_NAME = new Map([
  ['Arashiyama Bamboo Grove', bamboo],
  ['Arthur’s Seat', hill],
  ['Atlas Bar', cocktail],
  ['Caminito del Rey', gorge],
  ['Gardens by the Bay', supertrees],
  ['Harbor Noodle Bar', noodles],
  ['Kissa Madoka', coffee],
  ['Livraria Lello', bookshop],
  ['Miradouro da Graça', viewpoint],
  ['Parador de Granada', palace],
  ['Pastéis de Belém', tarts],
  ['The High Line', skyline],
]);

const RENDERED_SIZE: Size = { width: 1200, height: 900 };
// Thousands of copies at the rendered size would fill the browser's storage quota.
const REDUCED_SIZE: Size = { width: 320, height: 240 };

async function fetchPicture(assetModule: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return response.blob();
}

async function readImage(jpeg: Blob, size: Size): Promise<EncodedImage> {
  return { ...size, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}

async function loadReducedImage(assetModule: number): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(await fetchPicture(assetModule));
  const canvas = new OffscreenCanvas(REDUCED_SIZE.width, REDUCED_SIZE.height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return readImage(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 }), REDUCED_SIZE);
}

/**
 * Stores a picture for twelve of the sample places and for each generated place with a `photoId`.
 * Returns `places` with their photo ids, for the caller to write.
 */
export async function attachSamplePhotos(
  { database, photoFiles }: Pick<CoreServices, 'database' | 'photoFiles'>,
  places: Place[],
): Promise<Place[]> {
  const reducedImages = await Promise.all(
    [...PICTURES_BY_PLACE_NAME.values()].map(loadReducedImage),
  );
  const images = new Map<string, EncodedImage>();
  for (const { id, name, photoId } of places) {
    const picture = PICTURES_BY_PLACE_NAME.get(name);
    const reducedImage = reducedImages[images.size % reducedImages.length];
    if (photoId && reducedImage) images.set(photoId, reducedImage);
    // The place's id doubles as the photo id, so that every seeding gives the same ids.
    else if (picture) images.set(id, await readImage(await fetchPicture(picture), RENDERED_SIZE));
  }

  await Promise.all([...images].map(([id, image]) => photoFiles.writePhoto(id, image.bytes)));
  const photos = [...images].map(([id, image]) => buildPhoto(id, image, new Date()));
  await database.write((connection) => upsertPhotos(connection, photos));
  return places.map((place) => (images.has(place.id) ? { ...place, photoId: place.id } : place));
}
