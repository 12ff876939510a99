import type { ReactNode } from 'react';

import { ListRow } from '../../components/rows/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function RemindersRow(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="list-outline"
      title="Places with a reminder"
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
