import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PhotoPicker } from '../../src/types/photos';

export interface FakePhotoPickerState {
  isCameraAllowed: boolean;
  isLibraryAllowed: boolean;
  hasCamera: boolean;
  /** Makes Android destroy the app during the next `pickImage` call. */
  shouldDestroyApp: boolean;
  /** The image that was picked after the app was destroyed. */
  pendingUri: string | null;
}

export interface FakePhotoPicker extends PhotoPicker {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakePhotoPickerState>;
}

function createCodedError(code: string): Error {
  return Object.assign(new Error(`The image picker rejected the call: code=${code}`), { code });
}

/** Adds a phone's permissions and failures to `selectImage`, which stands in for the system UI. */
export function createFakePhotoPicker(selectImage: PhotoPicker['pickImage']): FakePhotoPicker {
  const state = createStore<FakePhotoPickerState>(() => ({
    isCameraAllowed: true,
    isLibraryAllowed: true,
    hasCamera: true,
    shouldDestroyApp: false,
    pendingUri: null,
  }));

  return {
    state,
    requestCameraPermission: async () => state.getState().isCameraAllowed,

    async pickImage(source) {
      const { isCameraAllowed, isLibraryAllowed, hasCamera, shouldDestroyApp } = state.getState();
      if (source === 'camera' && !hasCamera) {
        throw createCodedError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
      }
      const isAllowed = source === 'camera' ? isCameraAllowed : isLibraryAllowed;
      if (!isAllowed) throw createCodedError('ERR_USER_REJECTED_PERMISSIONS');

      const uri = await selectImage(source);
      if (!shouldDestroyApp) return uri;
      state.setState({ shouldDestroyApp: false, pendingUri: uri });
      return new Promise(() => undefined);
    },

    async consumePendingImage() {
      const { pendingUri } = state.getState();
      state.setState({ pendingUri: null });
      return pendingUri;
    },
  };
}
