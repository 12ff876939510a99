import type { FeatureCollection } from 'geojson';
import type { GeoJSONSource, Map as GlMap } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';

import { convertToLngLat } from '../../../src/domain/map/features';
import type { MapViewProps } from '../../../src/types/map';
import { createGlMap } from './createGlMap';

/** Browser tests inspect the drawn features through `glMap`. */
type GlMapElement = HTMLDivElement & { glMap?: GlMap };

interface SourceDataProps {
  map: GlMap;
  sourceId: string;
  data: FeatureCollection;
}

function SourceData({ map, sourceId, data }: SourceDataProps): null {
  useEffect(
    () => void map.getSource<GeoJSONSource>(sourceId)?.setData(data),
    [map, sourceId, data],
  );
  return null;
}

export function GlMapView(props: MapViewProps): ReactNode {
  const { label, overlays, data, cameraTarget, cameraDurationMs } = props;
  const containerRef = useRef<GlMapElement>(null);
  const [loadedMap, setLoadedMap] = useState<GlMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (!containerRef.current) return;
    const map = createGlMap(containerRef.current, () => getProps());
    containerRef.current.glMap = map;
    map.on('style.load', () => setLoadedMap(map));
    return () => map.remove();
  }, []);

  useEffect(() => {
    if (!cameraTarget) return;
    const { center, zoom } = cameraTarget;
    loadedMap?.flyTo({ center: convertToLngLat(center), zoom, duration: cameraDurationMs });
  }, [cameraTarget, cameraDurationMs, loadedMap]);

  return (
    <div
      ref={containerRef}
      role="img"
      aria-label={label}
      style={{ position: 'absolute', inset: 0, overflow: 'hidden' }}
    >
      {loadedMap &&
        overlays.map(({ sourceId, dataKey }) => (
          <SourceData key={sourceId} map={loadedMap} sourceId={sourceId} data={data[dataKey]} />
        ))}
    </div>
  );
}
