import type { ReactNode } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { Button } from '../Button';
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
    <Dialog title={title} message={message} onClose={() => resolve(false)}>
      <Button label={cancelLabel} variant="outlined" onPress={() => resolve(false)} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'filledDanger' : 'filled'}
        onPress={() => resolve(true)}
      />
    </Dialog>
  );
}
