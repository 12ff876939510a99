import { getLocales } from 'expo-localization';

import type { Locale } from '../types/system';

export function getLocale(): Locale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  return { languageTag, unitSystem: usesMiles ? 'imperial' : 'metric' };
}
