import { MINUTE_MS, SECOND_MS } from '../constants/time';
import { createEmitter, type Emitter } from '../domain/emitter';
import type { LocationProvider, Position } from '../types/location';
import type { Clock } from '../types/system';

const DEFAULT_MAX_AGE_MS = MINUTE_MS;
// Android ends a background task after 15 s.
const POSITION_TIMEOUT_MS = 8 * SECOND_MS;

export interface PositionService {
  /** Never prompts. Returns null without permission, location services or a timely fix. */
  getPosition(maxAgeMs?: number): Promise<Position | null>;
  /** Emits every position that `getPosition` obtains. */
  subscribe: Emitter<Position>['subscribe'];
}

interface PositionServiceOptions {
  location: LocationProvider;
  clock: Clock;
}

export function createPositionService({
  location,
  clock,
}: PositionServiceOptions): PositionService {
  const positions = createEmitter<Position>();

  function getCurrentPositionWithTimeout(): Promise<Position | null> {
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(() => resolve(null), POSITION_TIMEOUT_MS);
      location.getCurrentPosition().then(resolve, reject).finally(cancelTimer);
    });
  }

  return {
    subscribe: positions.subscribe,

    async getPosition(maxAgeMs = DEFAULT_MAX_AGE_MS) {
      const position = await location
        .getLastKnownPosition(maxAgeMs)
        .then((lastKnownPosition) => lastKnownPosition ?? getCurrentPositionWithTimeout())
        .catch(() => null);
      if (position) positions.emit(position);
      return position;
    },
  };
}
