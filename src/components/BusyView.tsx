import type { ReactNode } from 'react';

import { Spinner } from './Spinner';
import { StatusView } from './StatusView';

/** Fills a screen during work whose progress cannot be measured. */
export function BusyView(textProps: { title: string; message?: string }): ReactNode {
  return <StatusView illustration={<Spinner size="large" />} {...textProps} />;
}
