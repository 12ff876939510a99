import type { ReactNode } from 'react';

import type { Preview } from '../preview';
import { PanelCheckbox, PanelSection } from './controls';

export function BasemapControls({ preview }: { preview: Preview }): ReactNode {
  return (
    <PanelSection title="Map">
      <PanelCheckbox
        label="Tiles available"
        store={preview.fakes.mapRenderer.state}
        field="areTilesAvailable"
      />
    </PanelSection>
  );
}
