import { deleteDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME } from '../src/adapters/database';
import { seedPlaces } from './data/seedPlaces';
import type { Preview } from './preview';

/** Options that change stored data. They are removed from the address, so a reload keeps edits. */
const ONE_TIME_OPTIONS = ['reset', 'seed', 'randomSeed', 'theme', 'textScale'];

/** Applies the address's query parameters, which the README lists, before the first render. */
export async function applyUrlOptions({ services, fakes }: Preview): Promise<void> {
  const url = new URL(window.location.href);
  const { reset, seed, randomSeed, theme, textScale, systemFontScale, insets } = Object.fromEntries(
    url.searchParams,
  );
  ONE_TIME_OPTIONS.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);

  if (systemFontScale) fakes.display.state.setState({ systemFontScale: Number(systemFontScale) });
  if (insets === 'notch') fakes.display.state.setState({ insets });

  if (reset !== undefined) {
    localStorage.clear();
    await deleteDatabaseAsync(DATABASE_NAME);
    await fakes.fileStorage.deleteAllFiles();
  }
  if (theme === 'light' || theme === 'dark')
    await services.settingsRepository.updateSettings({ theme });
  if (textScale) await services.settingsRepository.updateSettings({ textScale: Number(textScale) });
  if (seed) await seedPlaces(services, seed, Number(randomSeed ?? 1));
}
