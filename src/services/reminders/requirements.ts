import type { ReminderRequirement } from '../../domain/reminder';
import type { LocationProvider } from '../../types/location';
import type { Geofencing, Notifications } from '../../types/reminders';

export interface RequirementOptions {
  location: LocationProvider;
  geofencing: Geofencing;
  notifications: Notifications;
}

async function findMissingLocationRequirements({
  location,
  geofencing,
}: RequirementOptions): Promise<ReminderRequirement[]> {
  // While location services are off, iOS reports every location permission as denied.
  if (!(await location.hasServicesEnabled())) return ['locationServices'];

  const missingRequirements: ReminderRequirement[] = [];
  const { isGranted, isPrecise } = await location.getForegroundPermission();
  if (!(await geofencing.hasBackgroundPermission())) missingRequirements.push('backgroundLocation');
  if (isGranted && !isPrecise) missingRequirements.push('preciseLocation');
  return missingRequirements;
}

/** Never prompts. */
export async function findMissingRequirements(
  options: RequirementOptions,
): Promise<ReminderRequirement[]> {
  const missingRequirements = await findMissingLocationRequirements(options);
  if (!(await options.notifications.hasPermission())) missingRequirements.push('notifications');
  return missingRequirements;
}

/**
 * Continues after a refusal of notifications, because iOS lists a permission in its settings only
 * once it has been requested. Background location is last: Android 11+ leaves the app for it.
 */
export async function requestPermissions(options: RequirementOptions): Promise<void> {
  await options.notifications.requestPermission();
  const { isGranted } = await options.location.requestForegroundPermission();
  if (isGranted) await options.geofencing.requestBackgroundPermission();
}
