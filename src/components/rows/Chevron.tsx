import type { ReactNode } from 'react';

import { Icon } from '../Icon';

/** Marks a row that opens a screen or a sheet. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" color="textMuted" isFixedSize />;
}
