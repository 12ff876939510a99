import type { Page } from '@playwright/test';

import { createJpeg } from '../../test/support/images';
import { editPlace } from '../support/formActions';
import { openPicker, pickImage, setPickerState } from '../support/photoActions';
import type { ScreenState } from '../support/screenStates';
import { getAlert, getButton, getHeading, openPlace, pressButton } from '../support/userActions';

const PLACE_WITH_PHOTO = 'Miradouro da Graça';
const PLACE_WITHOUT_PHOTO = 'Museo del Prado';

async function deletePhotoFiles(page: Page) {
  await page.evaluate(async () => {
    const { services, fakes } = window.someplace;
    for (const photoId of await services.photoFiles.listPhotoIds()) {
      await fakes.fileStorage.deleteFile(`photos/${photoId}.jpg`);
    }
  });
}

async function openAddPhotoSheet(page: Page) {
  await openPlace(page, PLACE_WITHOUT_PHOTO);
  await pressButton(page, 'Add a photo');
}

const sampleStates: ScreenState[] = [
  {
    name: 'viewer',
    async setUp(page) {
      await openPlace(page, PLACE_WITH_PHOTO);
      await pressButton(page, 'View photo');
    },
    getSubject: (page) => getButton(page, 'Close photo'),
  },
  {
    name: 'detail-adding',
    async setUp(page) {
      await openAddPhotoSheet(page);
      await openPicker(page);
    },
    getSubject: (page) => getButton(page, 'Adding photo…'),
  },
  {
    name: 'detail-library-denied',
    async setUp(page) {
      await setPickerState(page, { isLibraryAllowed: false });
      await openAddPhotoSheet(page);
      await pressButton(page, 'Choose from library');
    },
    getSubject: (page) => getAlert(page, 'Photo access is off'),
  },
  {
    name: 'form-adding',
    async setUp(page) {
      await editPlace(page, PLACE_WITHOUT_PHOTO);
      await openPicker(page);
    },
    getSubject: (page) => page.getByText('Adding photo…'),
  },
  {
    name: 'form-replace',
    async setUp(page) {
      await editPlace(page, PLACE_WITH_PHOTO);
      await pressButton(page, 'Replace photo');
    },
    getSubject: (page) => getHeading(page, 'Replace photo'),
  },
  {
    name: 'form-camera-denied',
    async setUp(page) {
      await setPickerState(page, { isCameraAllowed: false });
      await editPlace(page, PLACE_WITHOUT_PHOTO);
      await pressButton(page, 'Take a photo');
    },
    getSubject: (page) => getAlert(page, 'Camera access is off'),
  },
  {
    name: 'form-storage-full',
    async setUp(page) {
      await page.evaluate(() =>
        window.someplace.fakes.fileStorage.state.setState({ isFull: true }),
      );
      await editPlace(page, PLACE_WITH_PHOTO);
      await pressButton(page, 'Replace photo');
      await pickImage(page, await createJpeg());
    },
    getSubject: (page) => getAlert(page, 'Couldn’t add the photo'),
  },
  {
    name: 'detail-missing-file',
    async setUp(page) {
      await deletePhotoFiles(page);
      await openPlace(page, PLACE_WITH_PHOTO);
    },
    getSubject: (page) => page.getByText('This photo isn’t available on this phone.'),
  },
  {
    name: 'form-missing-file',
    async setUp(page) {
      await deletePhotoFiles(page);
      await editPlace(page, PLACE_WITH_PHOTO);
      await getHeading(page, 'Edit place').waitFor();
    },
    // The detail screen beneath the form has the same text.
    getSubject: (page) => page.getByText('This photo isn’t available on this phone.').last(),
  },
];

export const states: ScreenState[] = sampleStates.map((state) => ({
  ...state,
  appOptions: { seed: 'sample' },
}));
