import type { ReactNode } from 'react';

import { formatInteger } from '../../domain/formatting/format';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { AppText } from '../AppText';
import { Chevron } from './Chevron';
import { ListRow, type ListRowProps } from './ListRow';

interface CountRowProps extends Omit<ListRowProps, 'trailing'> {
  count: number;
}

/** A row of a summary that ends in a number. */
export function CountRow({ count, ...rowProps }: CountRowProps): ReactNode {
  const isStacked = useIsStackedLayout();
  const countText = formatInteger(count);
  const titleWithCount = `${rowProps.title}: ${countText}`;
  return (
    <ListRow
      aria-label={[titleWithCount, rowProps.subtitle].filter(Boolean).join('. ')}
      {...rowProps}
      title={isStacked ? titleWithCount : rowProps.title}
      trailing={
        <>
          {!isStacked && <AppText weight="semibold">{countText}</AppText>}
          {rowProps.onPress && <Chevron />}
        </>
      }
    />
  );
}
