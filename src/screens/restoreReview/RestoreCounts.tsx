import type { ComponentProps, ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { CountRow } from '../../components/rows/CountRow';
import type { RequiredPhotos, RestoreReview } from '../../domain/backup/restoreReview';

interface RestoreCountsProps {
  review: RestoreReview;
  requiredPhotos: RequiredPhotos;
}

export function RestoreCounts({ review, requiredPhotos }: RestoreCountsProps): ReactNode {
  const { backup, plan } = review;
  const rows: ComponentProps<typeof CountRow>[] = [
    { title: 'New places', icon: 'add-circle', iconColor: 'success', count: plan.newPlaces.length },
    {
      title: 'Newer in the backup',
      subtitle: 'Replaces the version on this phone',
      icon: 'sync-outline',
      count: plan.updatedPlaces.length,
    },
    { title: 'Photos to add', icon: 'image-outline', count: requiredPhotos.availablePhotos.length },
    {
      title: 'Already saved',
      subtitle: 'Your later edits are kept',
      icon: 'bookmark-outline',
      count: plan.unchangedCount,
    },
    {
      title: 'Missing photos',
      subtitle: 'Not in this backup',
      icon: 'warning-outline',
      iconColor: 'warning',
      count: requiredPhotos.unavailableCount,
    },
    {
      title: 'Skipped',
      subtitle: 'Places that can’t be read',
      icon: 'warning-outline',
      iconColor: 'warning',
      count: backup.invalidRecordCount,
    },
  ];
  const visibleRows = rows.filter((row) => row.count > 0);
  if (visibleRows.length === 0) return null;

  return (
    <RowGroup>
      {visibleRows.map((row) => (
        <CountRow key={row.title} {...row} />
      ))}
    </RowGroup>
  );
}
