import { createContext, use } from 'react';

export const BeneathLockContext = createContext(false);

/** True while the lock hides the calling component, which must then neither speak nor react. */
export function useIsBeneathLock(): boolean {
  return use(BeneathLockContext);
}
