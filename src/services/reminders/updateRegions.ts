import { SECOND_MS } from '../../constants/time';
import type { PlaceRepository } from '../../database/placeRepository';
import type { SettingsRepository } from '../../database/settingsRepository';
import { getDistanceM } from '../../domain/geo';
import {
  areRegionSetsEqual,
  containsRegion,
  isConsistentWithExit,
  isReminderCandidate,
  MAX_REGION_COUNT,
  selectGeofenceRegions,
  type GeofenceRegion,
  type ReminderCandidate,
} from '../../domain/geofence';
import type { ReminderStatus } from '../../domain/reminder';
import type { Position } from '../../types/location';
import type { Geofencing } from '../../types/reminders';
import type { PositionService } from '../positionService';
import type { ReminderNotifier } from './reminderNotifier';
import { findMissingRequirements, type RequirementOptions } from './requirements';

const POSITION_MAX_AGE_MS = 30 * SECOND_MS;

export interface RegionUpdateRequest {
  /** Registers an unchanged set too, because Android drops regions without telling the app. */
  isForced?: true;
  exitedBoundary?: GeofenceRegion;
  /** Replaces the request for a position. */
  knownPosition?: Position;
}

export interface RegionUpdateOptions extends RequirementOptions {
  placeRepository: PlaceRepository;
  settingsRepository: SettingsRepository;
  positionService: PositionService;
}

/**
 * After a boundary exit, rejects a position that contradicts it: a new boundary around that
 * position would report another exit at once, in an endless loop.
 */
async function getRankingPosition(
  { positionService, geofencing }: RegionUpdateOptions,
  { exitedBoundary, knownPosition }: RegionUpdateRequest,
): Promise<Position | null> {
  const position = knownPosition ?? (await positionService.getPosition(POSITION_MAX_AGE_MS));
  if (!position || !exitedBoundary) return position;
  // A duplicate event can refer to a boundary that has been replaced.
  const isCurrentBoundary = containsRegion(await geofencing.getRegions(), exitedBoundary);
  if (!isCurrentBoundary || isConsistentWithExit(position, exitedBoundary)) return position;

  const newPosition = await positionService.getPosition(0);
  return newPosition && isConsistentWithExit(newPosition, exitedBoundary) ? newPosition : null;
}

async function replaceRegions(
  geofencing: Geofencing,
  regions: GeofenceRegion[],
  { isForced }: RegionUpdateRequest,
): Promise<void> {
  if (regions.length === 0) {
    await geofencing.unregisterRegions();
  } else if (isForced || !areRegionSetsEqual(regions, await geofencing.getRegions())) {
    await geofencing.registerRegions(regions);
  }
}

/** Among many nearer places, a wide radius can contain `position` and still have no region. */
function findUnmonitoredEntries(
  candidates: ReminderCandidate[],
  regions: GeofenceRegion[],
  position: Position,
): ReminderCandidate[] {
  return candidates.filter(
    (place) =>
      getDistanceM(position, place) + position.accuracyM <= place.remindRadiusM &&
      !regions.some((region) => region.identifier === place.id),
  );
}

/** Makes the system's regions match the database, the permissions and the user's position. */
export async function updateRegions(
  options: RegionUpdateOptions,
  notifier: ReminderNotifier,
  request: RegionUpdateRequest,
): Promise<ReminderStatus> {
  const { placeRepository, settingsRepository, geofencing } = options;

  if (!(await settingsRepository.getSettings()).remindersEnabled) {
    await geofencing.unregisterRegions();
    return { state: 'off' };
  }

  const missingRequirements = await findMissingRequirements(options);
  if (missingRequirements.length > 0) {
    // iOS resumes the registered regions when location services return.
    if (!missingRequirements.includes('locationServices')) await geofencing.unregisterRegions();
    return { state: 'blocked', missingRequirements };
  }

  // An unsupported phone accepts a registration without an error, and then sends no event.
  if (!(await geofencing.isSupported())) return { state: 'unsupported' };

  const candidates = (await placeRepository.getPlacesWithReminder()).filter(isReminderCandidate);
  if (candidates.length <= MAX_REGION_COUNT) {
    await replaceRegions(geofencing, selectGeofenceRegions(candidates, null), request);
    return { state: 'on' };
  }

  const position = await getRankingPosition(options, request);
  if (position === null) {
    await replaceRegions(geofencing, await geofencing.getRegions(), request);
    return { state: 'awaitingPosition' };
  }

  const regions = selectGeofenceRegions(candidates, position);
  await replaceRegions(geofencing, regions, request);
  for (const place of findUnmonitoredEntries(candidates, regions, position)) {
    await notifier.handleEntry(place.id);
  }
  return { state: 'on' };
}
