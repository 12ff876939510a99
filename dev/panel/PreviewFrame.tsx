import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Preview } from '../preview';
import { DevPanel } from './DevPanel';
import './preview.css';
import { NotificationBanner } from './NotificationBanner';
import { SystemMessage } from './SystemMessage';

const PANEL_MIN_WINDOW_WIDTH = 1000;
const IS_PANEL_DISABLED = new URLSearchParams(window.location.search).get('panel') === 'off';

interface PreviewFrameProps {
  preview: Preview;
  children: ReactNode;
}

/** In a wide window, shows the app at phone size beside the dev panel; otherwise the app alone. */
export function PreviewFrame({ preview, children }: PreviewFrameProps): ReactNode {
  const hasPanel = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH && !IS_PANEL_DISABLED;
  return (
    <div className={hasPanel ? 'preview with-panel' : 'preview'}>
      <main className="phone">
        {children}
        <NotificationBanner preview={preview} />
        <SystemMessage />
      </main>
      {hasPanel && <DevPanel preview={preview} />}
    </div>
  );
}
