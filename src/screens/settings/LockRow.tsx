import type { ReactNode } from 'react';

import { SwitchRow } from '../../components/rows/SwitchRow';
import { describeLockSetting, getUnlockMessage } from '../../domain/formatting/lockText';
import { reportFailure, showErrorToast } from '../../hooks/toast';
import { useAppStore } from '../../hooks/useAppStore';

export function LockRow(): ReactNode {
  const isEnabled = useAppStore('lock', (state) => state.isEnabled);
  const capabilities = useAppStore('lock', (state) => state.capabilities);
  const setLockEnabled = useAppStore('lock', (state) => state.setLockEnabled);
  const { isOn, isDisabled, hint } = describeLockSetting(isEnabled, capabilities);
  const failureTitle = isOn ? 'App lock is still on' : 'App lock is still off';

  async function toggleLock(): Promise<void> {
    const result = await setLockEnabled(!isOn);
    if (result === 'success' || result === 'cancelled') return;
    showErrorToast(failureTitle, getUnlockMessage(result, capabilities));
  }

  return (
    <SwitchRow
      icon="lock-closed-outline"
      title="App lock"
      subtitle={hint}
      isOn={isOn}
      disabled={isDisabled}
      onChange={() => reportFailure(failureTitle, toggleLock())}
    />
  );
}
