import { reportFailure } from './toast';
import { useServices } from './useServices';

/** The returned function reports its own failure. */
export function useOpenSystemSettings(): () => Promise<boolean> {
  const { linking } = useServices();
  return () => reportFailure('Couldn’t open settings', linking.openSettings());
}
