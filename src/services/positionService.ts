import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { createEmitter, type Emitter } from '../domain/emitter';
import type { LocationAccuracy, LocationProvider, Position } from '../types/location';
import type { Clock } from '../types/system';

const DEFAULT_MAX_AGE_MS = MINUTE_MS;
const MAX_ACCURATE_ERROR_M = 100;

const TIMEOUTS_MS: Record<LocationAccuracy, number> = {
  // Android ends a background task after 15 s.
  balanced: 8 * SECOND_MS,
  // Without a network, the first satellite fix is slow.
  high: 30 * SECOND_MS,
};

export interface PositionOptions {
  maxAgeMs?: number;
  /** Tries to replace a recent position that is approximate. */
  needsAccuracy?: boolean;
}

interface PositionQuery extends PositionOptions {
  accuracy: LocationAccuracy;
}

/** Neither method prompts. Both return null without permission, location services or a timely fix. */
export interface PositionService {
  getPosition(maxAgeMs?: number): Promise<Position | null>;
  /** For the foreground. Without a recent position it turns on GPS, so it works offline. */
  getGpsPosition(options?: PositionOptions): Promise<Position | null>;
  /** Emits every position that either method obtains. */
  subscribe: Emitter<Position>['subscribe'];
}

interface PositionServiceOptions {
  location: LocationProvider;
  clock: Clock;
}

export function isAccurate(position: Position): boolean {
  return position.accuracyM <= MAX_ACCURATE_ERROR_M;
}

export function createPositionService({
  location,
  clock,
}: PositionServiceOptions): PositionService {
  const positions = createEmitter<Position>();

  function getCurrentPositionWithTimeout(accuracy: LocationAccuracy): Promise<Position | null> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(() => resolve(null), TIMEOUTS_MS[accuracy]);
      location
        .getCurrentPosition(accuracy)
        .then(resolve, () => resolve(null))
        .finally(cancelTimer);
    });
  }

  async function readPosition({
    accuracy,
    maxAgeMs = DEFAULT_MAX_AGE_MS,
    needsAccuracy,
  }: PositionQuery): Promise<Position | null> {
    const lastPosition = await location.getLastKnownPosition(maxAgeMs);
    if (lastPosition && (!needsAccuracy || isAccurate(lastPosition))) return lastPosition;
    return (await getCurrentPositionWithTimeout(accuracy)) ?? lastPosition;
  }

  async function getPosition(query: PositionQuery): Promise<Position | null> {
    const position = await readPosition(query).catch(() => null);
    if (position) positions.emit(position);
    return position;
  }

  return {
    subscribe: positions.subscribe,
    getPosition: (maxAgeMs) => getPosition({ accuracy: 'balanced', maxAgeMs }),
    getGpsPosition: (options) => getPosition({ ...options, accuracy: 'high' }),
  };
}
