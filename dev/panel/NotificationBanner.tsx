import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Preview } from '../preview';
import './notificationBanner.css';

/** The newest presented notification. Dismissing it reveals the one before it. */
export function NotificationBanner({ preview }: { preview: Preview }): ReactNode {
  const { notifications } = preview.fakes;
  const notification = useStore(notifications.state, (state) => state.presented.at(-1));
  if (!notification) return null;

  const { id, title, body } = notification;
  return (
    <div role="status" className="notification-banner">
      <button className="content" onClick={() => notifications.tapNotification(id)}>
        <small>Someplace</small>
        <strong>{title}</strong>
        {body}
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => notifications.dismissNotification(id)}
      >
        ✕
      </button>
    </div>
  );
}
