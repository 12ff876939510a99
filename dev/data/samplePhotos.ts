import { Asset } from 'expo-asset';

import { upsertPhotos } from '../../src/database/photoQueries';
import { getThumbnailTransform, type Size } from '../../src/domain/imageTransform';
import { buildPhoto, getThumbnailPath, type EncodedImage } from '../../src/domain/photo';
import type { Place } from '../../src/domain/place';
import type { Services } from '../../src/services/createServices';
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

// IndexedDB slows down with thousands of pending transactions.
const WRITE_BATCH_SIZE = 25;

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

interface PictureImages {
  photo: EncodedImage;
  thumbnail: EncodedImage;
}

async function readImage(jpeg: Blob, { width, height }: Size): Promise<EncodedImage> {
  return { width, height, bytes: new Uint8Array(await jpeg.arrayBuffer()) };
}

// The manipulator's browser version resizes in JavaScript, which would delay the first list.
async function drawThumbnail(bitmap: ImageBitmap): Promise<EncodedImage> {
  const { crop, resize = crop } = getThumbnailTransform(bitmap);
  const { originX, originY, width, height } = crop;
  const square = await createImageBitmap(bitmap, originX, originY, width, height, {
    resizeWidth: resize.width,
    resizeQuality: 'high',
  });
  const canvas = new OffscreenCanvas(resize.width, resize.height);
  canvas.getContext('2d')?.drawImage(square, 0, 0);
  return readImage(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 }), canvas);
}

async function loadPicture(assetModule: number): Promise<PictureImages> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  const jpeg = await response.blob();
  const bitmap = await createImageBitmap(jpeg);
  return { photo: await readImage(jpeg, bitmap), thumbnail: await drawThumbnail(bitmap) };
}

/** Returns the images to store, by photo id. */
async function assignPictures(places: Place[]): Promise<Map<string, PictureImages>> {
  const placeNames = [...PICTURES_BY_PLACE_NAME.keys()];
  const pictures = await Promise.all([...PICTURES_BY_PLACE_NAME.values()].map(loadPicture));
  const assignments = new Map<string, PictureImages>();
  for (const { id, name, photoId } of places) {
    const picture =
      pictures[photoId ? assignments.size % pictures.length : placeNames.indexOf(name)];
    if (!picture) continue;
    // Thousands of full-size copies would fill the browser's storage quota.
    if (photoId) assignments.set(photoId, { ...picture, photo: picture.thumbnail });
    // The place's id doubles as the photo id, so that every seeding gives the same ids.
    else assignments.set(id, picture);
  }
  return assignments;
}

/**
 * Stores a picture for twelve of the sample places and for each generated place with a `photoId`.
 * Returns `places` with their photo ids, for the caller to write.
 */
export async function attachSamplePhotos(services: Services, places: Place[]): Promise<Place[]> {
  const { database, photoFiles, fileStorage, clock } = services;
  const assignments = await assignPictures(places);
  const pendingImages = [...assignments];
  const photos = pendingImages.map(([photoId, { photo }]) =>
    buildPhoto(photoId, photo, clock.now()),
  );
  while (pendingImages.length > 0) {
    await Promise.all(
      pendingImages
        .splice(0, WRITE_BATCH_SIZE)
        .flatMap(([photoId, { photo, thumbnail }]) => [
          photoFiles.writePhoto(photoId, photo.bytes),
          fileStorage.writeFile(getThumbnailPath(photoId), thumbnail.bytes),
        ]),
    );
  }
  await database.write((connection) => upsertPhotos(connection, photos));
  return places.map((place) =>
    assignments.has(place.id) ? { ...place, photoId: place.id } : place,
  );
}
