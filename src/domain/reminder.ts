export type ReminderRequirement =
  'locationServices' | 'backgroundLocation' | 'preciseLocation' | 'notifications';

/** `Settings.remindersEnabled` is the user's choice; this is whether reminders can fire. */
export type ReminderStatus =
  | { state: 'off' | 'starting' | 'on' | 'awaitingPosition' | 'failed' | 'unsupported' }
  | { state: 'blocked'; missingRequirements: ReminderRequirement[] };
