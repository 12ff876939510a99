import type { ReactNode } from 'react';

import type { IconName } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import {
  countOmittedPlaces,
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../domain/export/exportFormats';
import { useAppStore } from '../../hooks/useAppStore';
import { ExportRow } from './ExportRow';

const FORMAT_ROWS: Record<ExportFormat['extension'], { icon: IconName; subtitle: string }> = {
  kml: { icon: 'earth-outline', subtitle: 'For Google My Maps and Organic Maps' },
  gpx: { icon: 'compass-outline', subtitle: 'For OsmAnd and GPS devices' },
  geojson: { icon: 'layers-outline', subtitle: 'For mapping tools such as QGIS' },
};

export function ExportSection({
  onExport,
}: {
  onExport: (format: ExportFormat) => void;
}): ReactNode {
  const places = useAppStore('places', (state) => state.entries).map((entry) => entry.place);

  function getDisabledReason(format: ExportFormat): string | null {
    if (places.length === 0) return 'No places to export yet';
    const isEmpty = countOmittedPlaces(format, places) === places.length;
    return isEmpty ? 'Needs a place with coordinates' : null;
  }

  return (
    <Section title="Export to another app">
      <RowGroup>
        {EXPORT_FORMATS.map((format) => (
          <ExportRow
            key={format.extension}
            {...FORMAT_ROWS[format.extension]}
            title={format.label}
            disabledReason={getDisabledReason(format)}
            onPress={() => onExport(format)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
