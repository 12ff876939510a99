import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '../../../components/layout/Card';
import { PlaceReminderSwitch } from '../../../components/reminders/PlaceReminderSwitch';
import { VISITED_REMINDER_HINT } from '../../../domain/formatting/reminderText';
import { hasCoordinates } from '../../../domain/geo';
import { setFormValues, usePlaceFormContext } from '../formValues';
import { RadiusSlider } from './RadiusSlider';

export function ReminderField({ isVisited }: { isVisited: boolean }): ReactNode {
  const form = usePlaceFormContext();
  const [lat, lng, remind, radiusM] = useWatch({
    control: form.control,
    name: ['lat', 'lng', 'remind', 'remindRadiusM'],
  });
  const isLocated = hasCoordinates({ lat, lng });
  const canRemind = isLocated && !isVisited;
  const isOn = remind && canRemind;
  const hint = isLocated ? 'At most once a day' : 'Add a pin to this place first';

  return (
    <RowGroup>
      <PlaceReminderSwitch
        subtitle={isVisited ? VISITED_REMINDER_HINT : hint}
        isOn={isOn}
        disabled={!canRemind}
        onChange={(isNowOn) => setFormValues(form, { remind: isNowOn })}
      />
      {isOn && (
        <RadiusSlider
          radiusM={radiusM}
          onChange={(remindRadiusM) => setFormValues(form, { remindRadiusM })}
        />
      )}
    </RowGroup>
  );
}
