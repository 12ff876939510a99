import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FileCard } from '../../components/FileCard';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Notice } from '../../components/Notice';
import { formatContents } from '../../domain/backup/formatContents';
import { describeError } from '../../domain/errors';
import { formatFileSize } from '../../domain/formatting/fileSize';
import { formatCount } from '../../domain/formatting/format';
import { showToast } from '../../hooks/toast';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import type { ExportResult } from '../../services/backup/exportService';

type Delivery = 'save' | 'share';

interface ExportedFileProps {
  result: ExportResult;
  onSaved: () => void;
}

export function ExportedFile({ result, onSaved }: ExportedFileProps): ReactNode {
  const { file, omittedPlaceCount, omittedPhotoCount } = result;
  const { haptics } = useServices();
  const [activeDelivery, setActiveDelivery] = useState<Delivery | null>(null);
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);
  useAnnouncement('Your file is ready');

  async function saveFile(): Promise<void> {
    if (!(await file.saveToDirectory())) return;
    haptics.playSuccess();
    showToast('File saved');
    onSaved();
  }

  // The share sheet does not report its outcome, so only saving is confirmed.
  async function deliverFile(delivery: Delivery): Promise<void> {
    if (activeDelivery) return;
    setActiveDelivery(delivery);
    setFailure(null);
    await (delivery === 'save' ? saveFile() : file.share()).catch((error) =>
      setFailure({ title: `Couldn’t ${delivery} the file`, message: describeError(error) }),
    );
    setActiveDelivery(null);
  }

  return (
    <>
      <FileCard
        title={formatContents(result)}
        fileName={file.name}
        detail={formatFileSize(file.size)}
      />
      {omittedPlaceCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(omittedPlaceCount, 'place')} left out`}
          message="This format needs coordinates. KML, GeoJSON and a backup hold every place."
        />
      )}
      {omittedPhotoCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(omittedPhotoCount, 'photo')} left out`}
          message="A backup holds only the photos that are on this phone. Sync, then back up again."
        />
      )}
      {failure && <Notice tone="danger" {...failure} />}
      <ButtonRow>
        <Button
          label="Save to folder"
          icon="folder-outline"
          isBusy={activeDelivery === 'save'}
          onPress={() => deliverFile('save')}
        />
        <Button
          label="Share"
          icon="share-outline"
          variant="outlined"
          isBusy={activeDelivery === 'share'}
          onPress={() => deliverFile('share')}
        />
      </ButtonRow>
      <AppText variant="caption" color="textMuted" align="center">
        Anyone with this file can read your places and notes.
      </AppText>
    </>
  );
}
