import { useState, type ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { ListRow, type ListRowProps } from '../../components/rows/ListRow';
import { CATEGORY_ICONS } from '../../constants/categories';
import { formatInteger } from '../../domain/formatting/format';
import type { Place } from '../../domain/place';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

const CHECKBOX_ICONS = {
  true: 'checkmark-circle',
  false: 'ellipse-outline',
  mixed: 'remove-circle',
} as const;

interface CheckboxRowProps extends ListRowProps {
  checked: boolean | 'mixed';
}

function CheckboxRow({ checked, ...rowProps }: CheckboxRowProps): ReactNode {
  const color = checked ? 'accent' : 'textMuted';
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={checked}
      trailing={<Icon name={CHECKBOX_ICONS[`${checked}`]} size="lg" color={color} isFixedSize />}
    />
  );
}

interface PlaceChecklistProps {
  title: string;
  /** The label of the row that selects every place. */
  selectAllLabel: string;
  places: Place[];
  selectedIds: ReadonlySet<string>;
  onChange: (selectedIds: ReadonlySet<string>) => void;
}

export function PlaceChecklist({
  title,
  selectAllLabel,
  places,
  selectedIds,
  onChange,
}: PlaceChecklistProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (places.length === 0) return null;
  const areAllSelected = selectedIds.size === places.length;
  const isPartlySelected = selectedIds.size > 0 && !areAllSelected;

  function togglePlace(id: string): void {
    const nextIds = new Set(selectedIds);
    if (!nextIds.delete(id)) nextIds.add(id);
    onChange(nextIds);
  }

  return (
    <Section title={title}>
      <RowGroup>
        <CheckboxRow
          title={selectAllLabel}
          subtitle={`${formatInteger(selectedIds.size)} of ${formatInteger(places.length)} selected`}
          checked={isPartlySelected ? 'mixed' : areAllSelected}
          onPress={() => onChange(new Set(areAllSelected ? [] : places.map((place) => place.id)))}
        />
        {places.slice(0, rowCount).map((place) => (
          <CheckboxRow
            key={place.id}
            icon={CATEGORY_ICONS[place.category]}
            iconColor={place.category}
            title={place.name}
            subtitle={place.address}
            checked={selectedIds.has(place.id)}
            onPress={() => togglePlace(place.id)}
          />
        ))}
        {places.length > rowCount && (
          <ListRow
            title={`Show ${Math.min(PAGE_ROW_COUNT, places.length - rowCount)} more`}
            titleColor="accent"
            trailing={<Icon name="chevron-down" color="accent" isFixedSize />}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
