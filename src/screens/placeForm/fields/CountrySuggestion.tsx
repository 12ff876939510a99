import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { ListRow } from '../../../components/rows/ListRow';
import { formatCountry, getCountry } from '../../../domain/country';
import { ignoreError } from '../../../domain/errors';
import type { Coordinates } from '../../../domain/geo';
import { setFormValues, usePlaceFormContext } from '../formValues';

type CountryLookup = (coordinates: Coordinates) => string | null;

/** Returns null until `isNeeded` has been true and the border data has loaded. */
function useCountryLookup(isNeeded: boolean): CountryLookup | null {
  const [lookup, setLookup] = useState<CountryLookup | null>(null);
  useEffect(() => {
    // Without a suggestion, the country can still be chosen from the list.
    if (isNeeded)
      loadCountryLookup().then((loadedLookup) => setLookup(() => loadedLookup), ignoreError);
  }, [isNeeded]);
  return lookup;
}

async function loadCountryLookup(): Promise<CountryLookup> {
  return (await import('../../../domain/countryLookup')).lookUpCountryCode;
}

/** Offers the pin's country while none is set, or after the pin has moved to another country. */
export function CountrySuggestion(): ReactNode {
  const form = usePlaceFormContext();
  const { control } = form;
  const [lat, lng, countryCode] = useWatch({ control, name: ['lat', 'lng', 'countryCode'] });
  const { defaultValues } = useFormState({ control });
  const hasPinMoved = lat !== defaultValues?.lat || lng !== defaultValues.lng;
  const isNeeded = lat !== null && lng !== null && (countryCode === null || hasPinMoved);
  const lookUpCountryCode = useCountryLookup(isNeeded);

  const country = isNeeded && lookUpCountryCode && getCountry(lookUpCountryCode({ lat, lng }));
  if (!country || country.code === countryCode) return null;
  return (
    <ListRow
      icon="return-down-forward"
      iconColor="accent"
      title={`Use ${formatCountry(country)}`}
      titleColor="accent"
      subtitle="Suggested from the pin"
      aria-label={`Use ${country.name} as the country`}
      trailing={null}
      onPress={() => setFormValues(form, { countryCode: country.code })}
    />
  );
}
