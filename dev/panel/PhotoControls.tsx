import type { ReactNode } from 'react';

import type { Preview } from '../preview';
import { PanelCheckbox, PanelSection } from './controls';

export function PhotoControls({ preview }: { preview: Preview }): ReactNode {
  const { photoPicker, fileStorage } = preview.fakes;
  return (
    <PanelSection title="Photos">
      <PanelCheckbox label="Camera allowed" store={photoPicker.state} field="isCameraAllowed" />
      <PanelCheckbox label="Library allowed" store={photoPicker.state} field="isLibraryAllowed" />
      <PanelCheckbox label="Phone has a camera" store={photoPicker.state} field="hasCamera" />
      <PanelCheckbox label="Storage is full" store={fileStorage.state} field="isFull" />
      <PanelCheckbox
        label="Destroy the app in the next picker"
        store={photoPicker.state}
        field="shouldDestroyApp"
      />
    </PanelSection>
  );
}
