import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { showSystemMessage, systemMessageStore } from './systemMessageStore';

export function SystemMessage(): ReactNode {
  const message = useStore(systemMessageStore, (state) => state.message);
  if (message === null) return null;
  return (
    <div role="status" className="system-message">
      <span>{message}</span>
      <button onClick={() => showSystemMessage(null)}>Dismiss</button>
    </div>
  );
}
