import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '../../../components/layout/Card';
import { PlaceReminderSwitch } from '../../../components/reminders/PlaceReminderSwitch';
import { hasCoordinates } from '../../../domain/geo';
import { setFormValues, usePlaceFormContext } from '../formValues';
import { RadiusSlider } from './RadiusSlider';

export function ReminderField(): ReactNode {
  const form = usePlaceFormContext();
  const [lat, lng, remind, radiusM] = useWatch({
    control: form.control,
    name: ['lat', 'lng', 'remind', 'remindRadiusM'],
  });
  const isLocated = hasCoordinates({ lat, lng });
  const isOn = remind && isLocated;

  return (
    <RowGroup>
      <PlaceReminderSwitch
        subtitle={isLocated ? 'At most once a day' : 'Add a pin to this place first'}
        isOn={isOn}
        disabled={!isLocated}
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
