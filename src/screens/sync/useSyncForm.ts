import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm, useFormState, type UseFormReturn } from 'react-hook-form';

import { getTransportSecurity, hasSameOrigin } from '../../domain/sync/serverUrl';
import { buildSyncAccountSchema, type SyncAccount } from '../../domain/sync/syncAccount';
import { getSyncErrorCode, type SyncErrorCode } from '../../domain/sync/syncError';
import { reportFailure } from '../../hooks/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOwnScreen } from '../../hooks/useOwnScreen';
import { useServices } from '../../hooks/useServices';
import {
  CLEARTEXT_CONFIRMATION,
  DISCARD_CONFIRMATION,
  DISCONNECT_CONFIRMATION,
} from './confirmations';

/** Concerns the values in the form, which can differ from the saved account. */
export type ConnectionTest =
  { state: 'testing' | 'connecting' | 'passed' } | { state: 'failed'; errorCode: SyncErrorCode };

interface SyncForm {
  form: UseFormReturn<SyncAccount>;
  isDirty: boolean;
  /** Null until the current values have been tested. */
  connectionTest: ConnectionTest | null;
  testConnection: (account: SyncAccount) => Promise<void>;
  connectAndSync: (account: SyncAccount) => Promise<void>;
  confirmAndDisconnect: () => Promise<void>;
}

export function useSyncForm(): SyncForm {
  const { syncService } = useServices();
  const navigation = useAppNavigation();
  const { revealScreen } = useOwnScreen();
  const requestConfirmation = useConfirmation();
  const syncUrl = useAppStore('settings', (state) => state.syncUrl);
  const syncUser = useAppStore('settings', (state) => state.syncUser);
  const [connectionTest, setConnectionTest] = useState<ConnectionTest | null>(null);
  const confirmedUrlRef = useRef(syncUrl);
  const connectControllerRef = useRef<AbortController | null>(null);

  // The saved password is never read into the form, so it cannot be revealed there.
  const form = useForm<SyncAccount>({
    values: { url: syncUrl ?? '', username: syncUser ?? '', password: '' },
    resolver: zodResolver(buildSyncAccountSchema(syncUrl)),
  });
  const { isDirty } = useFormState({ control: form.control });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // A reset has no field name, and must not hide the result that caused it.
        callback: ({ name }) => name && setConnectionTest(null),
      }),
    [form],
  );

  // A passed test of the saved account must not hide a later sync's progress or error.
  const hasSavedAccountPassed = connectionTest?.state === 'passed' && !isDirty;
  useEffect(() => {
    if (hasSavedAccountPassed) return syncService.subscribe(() => setConnectionTest(null));
  }, [hasSavedAccountPassed, syncService]);

  usePreventRemove(isDirty, async ({ data }) => {
    revealScreen();
    if (connectionTest?.state === 'connecting') {
      connectControllerRef.current?.abort();
      setConnectionTest(null);
    }
    if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  async function confirmTransport(url: string): Promise<boolean> {
    const isConfirmed =
      getTransportSecurity(url) === 'secure' ||
      hasSameOrigin(url, confirmedUrlRef.current) ||
      (await requestConfirmation(CLEARTEXT_CONFIRMATION));
    if (isConfirmed) confirmedUrlRef.current = url;
    return isConfirmed;
  }

  function showTestError(error: unknown): void {
    setConnectionTest({ state: 'failed', errorCode: getSyncErrorCode(error) });
  }

  async function testConnection(account: SyncAccount): Promise<void> {
    if (!(await confirmTransport(account.url))) return;
    setConnectionTest({ state: 'testing' });
    try {
      await syncService.testConnection(account);
      setConnectionTest({ state: 'passed' });
    } catch (error) {
      showTestError(error);
    }
  }

  async function connectAndSync(account: SyncAccount): Promise<void> {
    if (!(await confirmTransport(account.url))) return;
    setConnectionTest({ state: 'connecting' });
    connectControllerRef.current = new AbortController();
    const { signal } = connectControllerRef.current;
    try {
      await syncService.connect(account, signal);
      if (signal.aborted) return;
      form.reset({ ...account, password: '' });
      setConnectionTest(null);
      await syncService.syncNow();
    } catch (error) {
      if (!signal.aborted) showTestError(error);
    }
  }

  async function confirmAndDisconnect(): Promise<void> {
    if (!(await requestConfirmation(DISCONNECT_CONFIRMATION))) return;
    if (await reportFailure('Couldn’t disconnect', syncService.disconnect())) {
      setConnectionTest(null);
    }
  }

  return { form, isDirty, connectionTest, testConnection, connectAndSync, confirmAndDisconnect };
}
