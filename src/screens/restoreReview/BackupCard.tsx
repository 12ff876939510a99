import type { ReactNode } from 'react';

import { FileCard } from '../../components/FileCard';
import { formatContents } from '../../domain/backup/formatContents';
import type { Backup } from '../../domain/backup/readBackup';
import { summarizeBackup } from '../../domain/backup/restoreReview';
import { formatDate } from '../../domain/formatting/timeFormat';
import { useServices } from '../../hooks/useServices';

interface BackupCardProps {
  fileName: string;
  backup: Backup;
}

export function BackupCard({ fileName, backup }: BackupCardProps): ReactNode {
  const { locale } = useServices();
  const { lastUpdatedAt, ...counts } = summarizeBackup(backup);
  return (
    <FileCard
      title={formatContents(counts)}
      fileName={fileName}
      detail={lastUpdatedAt && `Last change ${formatDate(lastUpdatedAt, locale.languageTag)}`}
    />
  );
}
