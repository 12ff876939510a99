import type { ReactNode } from 'react';

import { PlaceReminderSwitch } from '../../components/reminders/PlaceReminderSwitch';
import { formatDistance } from '../../domain/formatting/format';
import { VISITED_REMINDER_HINT } from '../../domain/formatting/reminderText';
import { hasCoordinates } from '../../domain/geo';
import { hasActiveReminder, type Place } from '../../domain/place';
import { reportFailure } from '../../hooks/toast';
import { useServices } from '../../hooks/useServices';

function getDisabledReason(place: Place): string | null {
  if (place.visited) return VISITED_REMINDER_HINT;
  return hasCoordinates(place) ? null : 'Edit this place and add a pin first';
}

export function ReminderRow({ place }: { place: Place }): ReactNode {
  const { placeService, locale } = useServices();
  const disabledReason = getDisabledReason(place);
  const radius = formatDistance(place.remindRadiusM, locale.unitSystem);
  return (
    <PlaceReminderSwitch
      subtitle={disabledReason ?? `Within ${radius}`}
      isOn={hasActiveReminder(place)}
      disabled={disabledReason !== null}
      onChange={(remind) =>
        reportFailure(
          'Couldn’t change this reminder',
          placeService.updatePlace(place.id, { remind }),
        )
      }
    />
  );
}
