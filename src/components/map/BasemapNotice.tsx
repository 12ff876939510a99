import type { ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../Button';
import { MapNotice } from './MapNotice';

export function BasemapNotice(): ReactNode {
  const isInstalling = useAppStore('basemap', (state) => state.isInstalling);
  const loadBasemap = useAppStore('basemap', (state) => state.loadBasemap);
  return (
    <MapNotice
      title="The map couldn’t load"
      message="Your pins still work. Free some storage on your phone, then try again."
    >
      <Button
        label="Try again"
        variant="outlined"
        isCompact
        isBusy={isInstalling}
        onPress={loadBasemap}
      />
    </MapNotice>
  );
}
