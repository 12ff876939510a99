import type { Feature, Point } from 'geojson';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { convertFromLngLat } from '../../src/domain/map/features';
import type { MapRenderer, MapViewProps } from '../../src/types/map';

export interface FakeMapRenderer extends MapRenderer {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<{ areTilesAvailable: boolean }>;
}

/** Above this count, all pins form one cluster. */
const MAX_PIN_COUNT = 20;

function groupPins(pins: Feature<Point>[]): Feature<Point>[][] {
  if (pins.length > MAX_PIN_COUNT) return [pins];
  const groups = new Map<string, Feature<Point>[]>();
  for (const pin of pins) {
    const key = pin.geometry.coordinates.join();
    groups.set(key, [...(groups.get(key) ?? []), pin]);
  }
  return [...groups.values()];
}

function FakePin({
  leaves,
  onFeaturePress,
}: { leaves: Feature<Point>[] } & Pick<MapViewProps, 'onFeaturePress'>): ReactNode {
  const [pin] = leaves;
  if (!pin) return null;
  const isCluster = leaves.length > 1;
  const cluster = { ...pin, properties: { cluster_id: 1, point_count: leaves.length } };

  return (
    <Pressable
      role="button"
      aria-label={
        isCluster
          ? `Cluster of ${leaves.length}`
          : `Pin: ${pin.properties?.label} (${pin.properties?.image})`
      }
      onPress={() =>
        onFeaturePress?.({
          coordinates: convertFromLngLat(pin.geometry.coordinates),
          features: [isCluster ? cluster : pin],
          getClusterLeaves: async (_, limit) => leaves.slice(0, limit),
        })
      }
    />
  );
}

/**
 * Draws each pin as a button named "Pin: <name> (<image>)", and pins with equal coordinates as
 * "Cluster of <count>". The labelled view holds every prop, so tests can read them and fire events.
 */
function FakeMapView(props: MapViewProps): ReactNode {
  const { label, data, onFeaturePress } = props;
  return (
    <View {...props} aria-label={label}>
      {groupPins(data.pins.features as Feature<Point>[]).map((leaves, index) => (
        <FakePin key={index} leaves={leaves} onFeaturePress={onFeaturePress} />
      ))}
    </View>
  );
}

export function createFakeMapRenderer(): FakeMapRenderer {
  const state = createStore(() => ({ areTilesAvailable: true }));
  return {
    state,
    MapView: FakeMapView,
    async installBasemap() {
      if (!state.getState().areTilesAvailable) throw new Error('ENOSPC (No space left on device)');
      return {
        tilesUrl: 'mbtiles:///cache/world.mbtiles',
        glyphsUrl: 'file:///documents/glyphs/{fontstack}-{range}.pbf',
      };
    },
  };
}
