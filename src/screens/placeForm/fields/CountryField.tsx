import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { ListRow } from '../../../components/rows/ListRow';
import { formatCountry, getCountry } from '../../../domain/country';
import type { PlaceFormValues } from '../../../domain/placeForm';
import { CountryPicker } from './CountryPicker';
import { CountrySuggestion } from './CountrySuggestion';

export function CountryField(): ReactNode {
  const {
    field: { value, onChange },
  } = useController<PlaceFormValues, 'countryCode'>({ name: 'countryCode' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const country = getCountry(value);

  function selectCountry(countryCode: string | null): void {
    onChange(countryCode);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        icon="flag-outline"
        title={country ? formatCountry(country) : 'Country'}
        titleColor={country ? 'text' : 'textMuted'}
        aria-label={`Country: ${country?.name ?? 'not set'}`}
        onPress={() => setIsPickerOpen(true)}
      />
      <CountrySuggestion />
      {isPickerOpen && (
        <CountryPicker
          selectedCode={value}
          onSelect={selectCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
