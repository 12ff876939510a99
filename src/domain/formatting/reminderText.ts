import type { ReminderRequirement, ReminderStatus } from '../reminder';
import { formatCount, formatList } from './format';

export const VISITED_REMINDER_HINT = 'Off for visited places';

const WALKING_SPEED_M_PER_MINUTE = 80;

const REQUIREMENT_NAMES: Record<ReminderRequirement, string> = {
  locationServices: 'location services',
  backgroundLocation: 'always-on location',
  preciseLocation: 'precise location',
  notifications: 'notifications',
};

export function describeMissingRequirements(requirements: ReminderRequirement[]): string {
  const names = requirements.map((requirement) => REQUIREMENT_NAMES[requirement]);
  const verb = requirements.includes('locationServices') ? 'Turn on' : 'Allow';
  return `${verb} ${formatList(names, 'and')} in your phone’s settings.`;
}

export function describeReminderStatus({ state }: ReminderStatus, reminderCount: number): string {
  switch (state) {
    case 'off':
      return 'Get a nudge near a saved place';
    case 'starting':
      return 'Starting…';
    case 'on':
      return reminderCount > 0
        ? `On for ${formatCount(reminderCount, 'place')}`
        : 'On, no places yet';
    case 'awaitingPosition':
      return 'Paused';
    case 'blocked':
    case 'failed':
    case 'unsupported':
      return 'Off';
  }
}

export function describeWalkingTime(distanceM: number): string {
  const minutes = Math.round(distanceM / WALKING_SPEED_M_PER_MINUTE);
  const article = minutes === 8 || minutes === 11 ? 'an' : 'a';
  return `About ${article} ${minutes} min walk`;
}
