import type { ReactNode } from 'react';

import { Icon } from '../Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface OptionRowProps extends Omit<ListRowProps, 'trailing'> {
  isSelected: boolean;
}

/** One choice of a single-select list. */
export function OptionRow({ isSelected, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="checkmark" color="accent" /> : null}
    />
  );
}
