import { useState, type ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/rows/ListRow';
import { useAppStore } from '../../hooks/useAppStore';
import { useOpenRestore } from '../../hooks/useOpenRestore';
import { usePickDocument } from '../../hooks/usePickDocument';
import { useStartImport } from '../../hooks/useStartImport';
import { ExportRow } from './ExportRow';
import { ExportSection } from './ExportSection';
import { ExportSheet } from './ExportSheet';
import type { ExportTarget } from './useExportFile';

export function ImportExportScreen(): ReactNode {
  const hasPlaces = useAppStore('places', (state) => state.entries.length > 0);
  const [exportTarget, setExportTarget] = useState<ExportTarget | null>(null);
  const startImport = useStartImport();
  const startRestore = usePickDocument(useOpenRestore());

  return (
    <Screen>
      <ScreenHeader title="Import and export" />
      <ScreenContent>
        <Section title="Import">
          <RowGroup>
            <ListRow
              icon="download-outline"
              title="Import from another app"
              subtitle="Google Maps, Mapstr, KML, GPX, GeoJSON or a spreadsheet"
              onPress={startImport}
            />
          </RowGroup>
        </Section>
        <Section title="Backup">
          <RowGroup>
            <ExportRow
              icon="archive-outline"
              title="Back up"
              subtitle="Every place and photo in one file"
              disabledReason={hasPlaces ? null : 'No places to back up yet'}
              onPress={() => setExportTarget('backup')}
            />
            <ListRow
              icon="refresh-outline"
              title="Restore a backup"
              subtitle="You see what will change first"
              onPress={startRestore}
            />
          </RowGroup>
        </Section>
        <ExportSection onExport={setExportTarget} />
      </ScreenContent>
      {exportTarget && <ExportSheet target={exportTarget} onClose={() => setExportTarget(null)} />}
    </Screen>
  );
}
