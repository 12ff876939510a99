import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/rows/ListRow';
import { useOpenUrl } from '../../hooks/useOpenUrl';

interface LinkRowProps extends Pick<ListRowProps, 'icon' | 'title' | 'subtitle'> {
  url: string;
}

export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon name="open-outline" size="sm" color="textMuted" isFixedSize />}
      onPress={() => openUrl(url)}
    />
  );
}
