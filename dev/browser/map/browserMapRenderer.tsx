import { lazy, Suspense, useEffect, type ReactNode } from 'react';

import type { MapViewProps } from '../../../src/types/map';
import { createFakeMapRenderer, type FakeMapRenderer } from '../../fakes/fakeMapRenderer';
import { loadImages } from './images';

// maplibre-gl is a megabyte of script, so it loads with the first map instead of at launch.
const GlMapView = lazy(async () => {
  const [module] = await Promise.all([import('./GlMapView'), loadImages()]);
  return { default: module.GlMapView };
});

/** Draws the app's style with maplibre-gl. The fake supplies the simulated failure. */
export function createBrowserMapRenderer(): FakeMapRenderer {
  const fake = createFakeMapRenderer();

  function MapView(props: MapViewProps): ReactNode {
    const { onLoadError } = props;
    // Makes a mounted map load its basemap again when the dev panel's switch changes.
    useEffect(() => fake.state.subscribe(() => onLoadError()), [onLoadError]);
    return (
      <Suspense>
        <GlMapView {...props} />
      </Suspense>
    );
  }

  return {
    ...fake,
    MapView,
    async installBasemap() {
      await fake.installBasemap();
      return (await import('./protocols')).installProtocols();
    },
  };
}
