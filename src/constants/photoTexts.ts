export const PHOTO_FAILURE_TITLE = 'Couldn’t add the photo';
export const MISSING_PHOTO_MESSAGE = 'This photo isn’t available on this phone.';
