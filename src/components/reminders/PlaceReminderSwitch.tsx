import { useState, type ReactNode } from 'react';

import { useReminderStatus } from '../../hooks/useReminderStatus';
import { SwitchRow } from '../rows/SwitchRow';
import { ReminderNotice } from './ReminderNotice';
import { ReminderSetupSheet } from './ReminderSetupSheet';
import { RowNotice } from './RowNotice';

interface PlaceReminderSwitchProps {
  subtitle: string;
  isOn: boolean;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

/** The `RowGroup` row of one place's reminder. It offers to turn on the master switch. */
export function PlaceReminderSwitch({
  isOn,
  onChange,
  ...rowProps
}: PlaceReminderSwitchProps): ReactNode {
  const isMasterOff = useReminderStatus().state === 'off';
  const [isSetupOpen, setIsSetupOpen] = useState(false);

  function handleChange(isNowOn: boolean): void {
    onChange(isNowOn);
    if (isNowOn && isMasterOff) setIsSetupOpen(true);
  }

  return (
    <>
      <SwitchRow
        {...rowProps}
        icon="notifications-outline"
        title="Remind me nearby"
        isOn={isOn}
        onChange={handleChange}
      />
      {isOn && <ReminderNotice />}
      {isOn && isMasterOff && (
        <RowNotice
          tone="info"
          icon="notifications-off"
          title="Nearby reminders are off"
          action={{ label: 'Turn on', onPress: () => setIsSetupOpen(true) }}
        />
      )}
      {isSetupOpen && <ReminderSetupSheet onClose={() => setIsSetupOpen(false)} />}
    </>
  );
}
