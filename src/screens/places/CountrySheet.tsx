import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/layout/Card';
import { Sheet } from '../../components/overlays/Sheet';
import { ListRow } from '../../components/rows/ListRow';
import { formatCountry, UNKNOWN_COUNTRY } from '../../domain/country';
import { formatCount, formatInteger } from '../../domain/formatting/format';
import type { SectionItem } from '../../domain/list/placeList';

interface CountrySheetProps {
  sections: SectionItem[];
  onSelect: (section: SectionItem) => void;
  onClose: () => void;
}

export function CountrySheet({ sections, onSelect, onClose }: CountrySheetProps): ReactNode {
  return (
    <Sheet title="Jump to a country" onClose={onClose}>
      <RowGroup>
        {sections.map((section) => {
          const country = section.country ?? UNKNOWN_COUNTRY;
          return (
            <ListRow
              key={country.name}
              title={formatCountry(country)}
              aria-label={`${country.name}, ${formatCount(section.placeCount, 'place')}`}
              trailing={
                <AppText variant="label" weight="medium" color="textMuted">
                  {formatInteger(section.placeCount)}
                </AppText>
              }
              onPress={() => onSelect(section)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
