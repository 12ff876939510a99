import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { createPhotonGeocoder } from '../../src/api/photon';
import type { Preview } from '../preview';
import { PanelSection, PanelSelect } from './controls';

const photonGeocoder = createPhotonGeocoder({
  url: process.env.EXPO_PUBLIC_GEOCODER_URL,
  languageTag: navigator.language,
});

export function GeocoderControls({ preview }: { preview: Preview }): ReactNode {
  const { state } = preview.fakes.geocoder;
  const usesPhoton = useStore(state, ({ delegate }) => delegate !== null);
  return (
    <PanelSection title="Place search">
      <p>
        The fixed records match, for example: museum, museu, cafe, bar, park, hotel, Lisbon, Tokyo,
        Singapore.
      </p>
      <PanelSelect
        label="Geocoder outcome"
        store={state}
        field="outcome"
        options={['success', 'failure', 'pending']}
      />
      <label>
        Use the real Photon server
        <input
          type="checkbox"
          checked={usesPhoton}
          onChange={() => state.setState({ delegate: usesPhoton ? null : photonGeocoder })}
        />
      </label>
    </PanelSection>
  );
}
