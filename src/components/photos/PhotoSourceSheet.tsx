import type { ReactNode } from 'react';

import type { PhotoSource } from '../../types/photos';
import { RowGroup } from '../layout/Card';
import { Sheet } from '../overlays/Sheet';
import { ListRow } from '../rows/ListRow';
import { PHOTO_SOURCES } from './photoSources';

interface PhotoSourceSheetProps {
  title: string;
  /** Called after `onClose`. */
  onSelect: (source: PhotoSource) => void;
  onClose: () => void;
  /** Shown above the sources. */
  children?: ReactNode;
}

export function PhotoSourceSheet({
  title,
  onSelect,
  onClose,
  children,
}: PhotoSourceSheetProps): ReactNode {
  function selectSource(source: PhotoSource): void {
    onClose();
    onSelect(source);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <RowGroup>
        {PHOTO_SOURCES.map(({ source, label, icon }) => (
          <ListRow
            key={source}
            title={label}
            icon={icon}
            iconColor="accent"
            onPress={() => selectSource(source)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
