import type { ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Dialog } from './Dialog';

/** Shows the pending request of `useConfirmation`. */
export function ConfirmationDialog(): ReactNode {
  const confirmation = useAppStore('overlay', (state) => state.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive,
    resolve,
  } = confirmation;
  return (
    <Dialog title={title} onClose={() => resolve(false)}>
      <AppText color="textMuted">{message}</AppText>
      <ButtonRow>
        <Button label={cancelLabel} variant="outlined" onPress={() => resolve(false)} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'filledDanger' : 'filled'}
          onPress={() => resolve(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
