import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../constants/time';
import { useServices } from './useServices';

/** Updates once a minute, and when the app resumes, because timers stop in the background. */
export function useCurrentTime(): Date {
  const { clock, appState } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => clock.startTimer(() => setNow(clock.now()), MINUTE_MS), [clock, now]);
  useEffect(() => appState.subscribe(() => setNow(clock.now())), [appState, clock]);

  return now;
}
