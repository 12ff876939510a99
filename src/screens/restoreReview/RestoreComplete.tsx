import { useEffect, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StatusView } from '../../components/StatusView';
import { formatContents } from '../../domain/backup/formatContents';
import { formatCount } from '../../domain/formatting/format';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useShowAllPlaces } from '../../hooks/useShowAllPlaces';
import type { RestoreResult } from '../../services/backup/restoreService';

const TITLE = 'Backup restored';

function describeResult(result: RestoreResult): string {
  const summary =
    result.placeCount + result.photoCount > 0
      ? `Brought back ${formatContents(result)}.`
      : 'Your places are up to date.';
  if (result.damagedPhotoCount === 0) return summary;
  return `${summary} Left out ${formatCount(result.damagedPhotoCount, 'damaged photo')}.`;
}

export function RestoreComplete({ result }: { result: RestoreResult }): ReactNode {
  const showAllPlaces = useShowAllPlaces();
  const { haptics } = useServices();
  useAnnouncement(TITLE);
  useEffect(() => {
    haptics.playSuccess();
  }, [haptics]);

  return (
    <StatusView
      icon="checkmark-circle"
      color="success"
      title={TITLE}
      message={describeResult(result)}
    >
      <Button label="Show my places" onPress={showAllPlaces} />
    </StatusView>
  );
}
