import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { AppLogo } from '../../components/AppLogo';
import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { StatusView } from '../../components/StatusView';
import { getUnlockMessage } from '../../domain/formatting/lockText';
import type { BiometricCapabilities, BiometricMethod } from '../../domain/lock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';

const METHOD_ICONS: Record<BiometricMethod, IconName> = {
  faceId: 'scan',
  touchId: 'finger-print',
  fingerprint: 'finger-print',
  face: 'scan',
  iris: 'eye-outline',
};

function getUnlockIcon({ isEnrolled, methods: [method] }: BiometricCapabilities): IconName {
  return isEnrolled && method ? METHOD_ICONS[method] : 'keypad';
}

export function LockScreen(): ReactNode {
  const { scheme } = useTheme();
  const capabilities = useAppStore('lock', (state) => state.capabilities);
  const lastResult = useAppStore('lock', (state) => state.lastResult);
  const isAuthenticating = useAppStore('lock', (state) => state.isAuthenticating);
  const unlockApp = useAppStore('lock', (state) => state.unlockApp);
  const message = getUnlockMessage(lastResult, capabilities);
  useAnnouncement(message);

  return (
    <Screen>
      {/* The screen beneath the lock may have set the style for a photo. */}
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenContent>
        <StatusView illustration={<AppLogo />} title="Someplace is locked" message={message} />
        <Button
          label={lastResult === null ? 'Unlock' : 'Retry'}
          icon={getUnlockIcon(capabilities)}
          isBusy={isAuthenticating}
          onPress={unlockApp}
        />
      </ScreenContent>
    </Screen>
  );
}
