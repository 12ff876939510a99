import type { ReactNode } from 'react';

import { PHOTO_FAILURE_TITLE } from '../../constants/photoTexts';
import { describeError } from '../../domain/errors';
import { useOpenSystemSettings } from '../../hooks/useOpenSystemSettings';
import { PhotoPermissionError } from '../../services/photos/photoErrors';
import { Notice } from '../Notice';

export function PhotoErrorNotice({ error }: { error: unknown }): ReactNode {
  const openSystemSettings = useOpenSystemSettings();
  if (error === null) return null;
  if (error instanceof PhotoPermissionError) {
    return (
      <Notice
        tone="warning"
        title={error.source === 'camera' ? 'Camera access is off' : 'Photo access is off'}
        message={error.message}
        action={{ label: 'Open settings', onPress: openSystemSettings }}
      />
    );
  }
  return <Notice tone="danger" title={PHOTO_FAILURE_TITLE} message={describeError(error)} />;
}
