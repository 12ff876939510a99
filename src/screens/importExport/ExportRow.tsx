import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '../../components/rows/ListRow';

interface ExportRowProps extends ListRowProps {
  /** Disables the row and replaces its subtitle. */
  disabledReason: string | null;
}

export function ExportRow({ disabledReason, ...rowProps }: ExportRowProps): ReactNode {
  if (disabledReason === null) return <ListRow {...rowProps} />;
  return (
    <ListRow
      {...rowProps}
      disabled
      titleColor="textMuted"
      subtitle={disabledReason}
      trailing={null}
    />
  );
}
