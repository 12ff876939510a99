import type { ReactNode } from 'react';

import { formatInteger } from '../../domain/formatting/format';
import { AppText } from '../AppText';
import { Chevron } from './Chevron';
import { ListRow, type ListRowProps } from './ListRow';

interface CountRowProps extends Omit<ListRowProps, 'trailing'> {
  count: number;
}

/** A row of a summary that ends in a number. */
export function CountRow({ count, ...rowProps }: CountRowProps): ReactNode {
  const countText = formatInteger(count);
  return (
    <ListRow
      aria-label={[`${rowProps.title}: ${countText}`, rowProps.subtitle].filter(Boolean).join('. ')}
      {...rowProps}
      trailing={
        <>
          <AppText weight="semibold">{countText}</AppText>
          {rowProps.onPress && <Chevron />}
        </>
      }
    />
  );
}
