import axios from 'axios';
import { useEffect, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';

import { getSyncErrorCode, SYNC_ERRORS } from '../../src/domain/sync/syncError';
import type { Preview } from '../preview';
import { SYNC_FAULT_PATH, SYNC_FAULTS } from '../syncFaults';
import { SYNC_LOGIN } from '../syncLogin';
import { PanelButtons, PanelSection, PanelSelect } from './controls';
import { showSystemMessage } from './systemMessageStore';

// `npm run dev` sets this. An exported preview has no server.
const SERVER_URL = process.env.EXPO_PUBLIC_SYNC_SERVER_URL;

const faultStore = createStore(() => ({ fault: 'none' }));

async function connectAndSync({ services }: Preview, url: string): Promise<void> {
  try {
    await services.syncService.connect({ url, ...SYNC_LOGIN });
    await services.syncService.syncNow();
  } catch (error) {
    showSystemMessage(SYNC_ERRORS[getSyncErrorCode(error)].title);
  }
}

export function SyncControls({ preview }: { preview: Preview }): ReactNode {
  useEffect(() => {
    if (!SERVER_URL) return undefined;
    const faultUrl = new URL(SYNC_FAULT_PATH, SERVER_URL).href;
    const config = { auth: SYNC_LOGIN, responseType: 'text' } as const;
    void axios
      .get<string>(faultUrl, config)
      .then(({ data }) => faultStore.setState({ fault: data }));
    return faultStore.subscribe(({ fault }) => void axios.put(faultUrl, fault, config));
  }, []);

  if (!SERVER_URL) return null;
  return (
    <PanelSection title="Sync">
      <p>An in-memory WebDAV server. Use a second browser profile as another device.</p>
      <p>
        Server URL: <code>{SERVER_URL}</code>
        <br />
        Username: <code>{SYNC_LOGIN.username}</code>
        <br />
        App password: <code>{SYNC_LOGIN.password}</code>
      </p>
      <PanelSelect label="Server fault" store={faultStore} field="fault" options={SYNC_FAULTS} />
      <PanelButtons actions={{ 'Connect and sync': () => connectAndSync(preview, SERVER_URL) }} />
    </PanelSection>
  );
}
