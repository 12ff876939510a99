import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { SECOND_MS } from '../../src/constants/time';
import type { Preview } from '../preview';
import { PanelButtons, PanelSection, PanelSelect } from './controls';

const backgroundOptions = createStore(() => ({ durationSeconds: 40 }));

export function LockControls({ preview }: { preview: Preview }): ReactNode {
  const { appState, biometrics, clock, screenCapture } = preview.fakes;
  const promptCount = useStore(biometrics.state, (state) => state.promptMessages.length);
  const isProtected = useStore(screenCapture.state, (state) => state.isProtected);

  function backgroundAndReopenApp(): void {
    appState.setStatus('background');
    clock.advanceTime(backgroundOptions.getState().durationSeconds * SECOND_MS);
    appState.setStatus('active');
  }

  return (
    <PanelSection title="App lock">
      <p>
        Turn it on in Settings. “success” answers each prompt at once, so choose another result to
        stay on the Lock screen. A negative duration sets the clock back.
      </p>
      <PanelSelect
        label="Biometrics"
        store={biometrics.state}
        field="enrollment"
        options={[
          'enrolled',
          'notEnrolled',
          'lockout',
          'permissionRevoked',
          'noHardware',
          'noPasscode',
        ]}
      />
      <PanelSelect
        label="Next prompt result"
        store={biometrics.state}
        field="nextResult"
        options={['success', 'failed', 'cancelled', 'lockout', 'pending']}
      />
      <PanelSelect
        label="Seconds in the background"
        store={backgroundOptions}
        field="durationSeconds"
        options={[10, 29, 30, 40, 3600, -3600]}
      />
      <PanelButtons
        actions={{
          'Background and reopen': backgroundAndReopenApp,
          'Open the app switcher': () => appState.setStatus('inactive'),
          'Return to the app': () => appState.setStatus('active'),
        }}
      />
      <p>
        Prompts shown: {promptCount}. Native snapshot protection: {isProtected ? 'on' : 'off'}.
      </p>
    </PanelSection>
  );
}
