import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';

export function SearchHints(): ReactNode {
  return (
    <RowGroup>
      <ListRow
        icon="earth-outline"
        iconColor="accent"
        title="Search anywhere"
        subtitle="Add the city for better results, like “tile museum Lisbon”."
      />
      <ListRow
        icon="link-outline"
        iconColor="accent"
        title="Or paste a link"
        subtitle="A map link or coordinates fill in the place for you."
      />
      <ListRow
        icon="shield-checkmark-outline"
        iconColor="accent"
        title="Nothing is sent as you type"
        subtitle="A search sends your words, your language and your rough area."
      />
    </RowGroup>
  );
}
