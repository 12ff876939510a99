import type { ReactNode } from 'react';

import { seedPlaces } from '../data/seedPlaces';
import type { Preview } from '../preview';
import { BasemapControls } from './BasemapControls';
import { PanelButtons, PanelCheckbox, PanelSection, PanelSelect } from './controls';
import { GeocoderControls } from './GeocoderControls';
import { LocationControls } from './LocationControls';
import { LockControls } from './LockControls';
import { PhotoControls } from './PhotoControls';
import { SyncControls } from './SyncControls';

export function DevPanel({ preview }: { preview: Preview }): ReactNode {
  const { fakes, services } = preview;
  return (
    <aside className="dev-panel">
      <h1>Someplace preview</h1>
      <p>
        These controls stand in for the phone. Escape is Android’s back button, a reload restarts
        the app, and Shift with the mouse wheel scrolls sideways.
      </p>
      <PanelSection title="Data">
        <PanelButtons
          actions={{
            'Load sample places': () => seedPlaces(services, 'sample'),
            'Generate 5,000': () => seedPlaces(services, '5000'),
            'Reset to a fresh install': () => window.location.assign('?reset'),
          }}
        />
      </PanelSection>
      <PanelSection title="Phone">
        <PanelCheckbox label="Online" store={fakes.network.state} field="isConnected" />
        <PanelSelect
          label="System font scale"
          store={fakes.display.state}
          field="systemFontScale"
          options={[0.85, 1, 1.15, 1.35, 2]}
        />
        <PanelSelect
          label="Screen insets"
          store={fakes.display.state}
          field="insets"
          options={['none', 'notch']}
        />
      </PanelSection>
      <GeocoderControls preview={preview} />
      <BasemapControls preview={preview} />
      <PhotoControls preview={preview} />
      <LocationControls preview={preview} />
      <LockControls preview={preview} />
      <SyncControls preview={preview} />
    </aside>
  );
}
