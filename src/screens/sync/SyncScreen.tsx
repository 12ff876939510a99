import { useRef, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import type { SyncAccount } from '../../domain/sync/syncAccount';
import { isCredentialError } from '../../domain/sync/syncError';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { AccountFields } from './AccountFields';
import { LastSyncRow } from './LastSyncRow';
import { SyncNotice } from './SyncNotice';
import { useSyncForm } from './useSyncForm';

export function SyncScreen(): ReactNode {
  const { form, isDirty, connectionTest, testConnection, connectAndSync, confirmAndDisconnect } =
    useSyncForm();
  const summary = useSyncSummary();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  const status = connectionTest ?? summary;
  const isTesting = status.state === 'testing';
  const isConnecting = status.state === 'connecting';

  async function scrollToNotice(): Promise<void> {
    // While the keyboard closes, the scroll view restores its earlier offset on every frame.
    await KeyboardController.dismiss();
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function submitForm(action: (account: SyncAccount) => Promise<void>): Promise<void> {
    return form.handleSubmit((account) => {
      void scrollToNotice();
      void action(account);
    })();
  }

  return (
    <Screen>
      <ScreenHeader title="Sync" />
      <ScreenContent ref={scrollViewRef}>
        <SyncNotice status={status} />
        <FormProvider {...form}>
          <AccountFields
            isReadOnly={isTesting || isConnecting}
            isPasswordRejected={status.state === 'failed' && isCredentialError(status.errorCode)}
          />
        </FormProvider>
        <ButtonRow>
          <Button
            label={isTesting ? 'Testing…' : 'Test connection'}
            variant="outlined"
            isBusy={isTesting}
            disabled={isConnecting}
            onPress={() => submitForm(testConnection)}
          />
          <Button
            label="Sync now"
            icon="sync"
            isBusy={isConnecting || (summary.state === 'syncing' && !isDirty)}
            disabled={isTesting}
            onPress={() => submitForm(connectAndSync)}
          />
        </ButtonRow>
        {summary.state !== 'notConnected' && (
          <>
            <LastSyncRow />
            <Button
              label="Disconnect"
              variant="textDanger"
              disabled={isTesting || isConnecting}
              onPress={confirmAndDisconnect}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}
