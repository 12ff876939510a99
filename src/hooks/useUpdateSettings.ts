import type { Settings } from '../domain/settings';
import { reportFailure } from './toast';
import { useServices } from './useServices';

/** The returned function resolves to whether `changes` were committed. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settingsRepository } = useServices();
  return (changes) =>
    reportFailure('Couldn’t save this setting', settingsRepository.updateSettings(changes));
}
