import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../constants/layout';
import { formatCoordinates } from '../../../domain/formatting/format';
import { getCoordinates } from '../../../domain/geo';
import { parseCoordinatePair } from '../../../domain/links/coordinateText';
import {
  getPastedFields,
  isPaste,
  readPastedLocation,
  type PastedLocation,
} from '../../../domain/links/pastedLocation';
import { containsLink } from '../../../domain/locationText';
import { setFormValues, usePlaceFormContext } from '../formValues';
import { PasteNotice } from '../PasteNotice';
import { usePinPicker } from '../usePinPicker';
import { InputRow } from './InputRow';

export function CoordinatesField(): ReactNode {
  const form = usePlaceFormContext();
  const openPinPicker = usePinPicker(form);
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const {
    field: { ref, value: typedText },
    fieldState,
  } = useController({ control: form.control, name: 'coordinatesText' });
  const pin = getCoordinates({ lat, lng });
  const formattedText = pin ? formatCoordinates(pin) : '';
  const text = typedText ?? formattedText;
  const [linkWithoutPin, setLinkWithoutPin] = useState<PastedLocation | null>(null);

  function handleChangeText(coordinatesText: string): void {
    const isPastedLink = isPaste(text, coordinatesText) && containsLink(coordinatesText);
    const link = isPastedLink ? readPastedLocation(coordinatesText) : null;
    setLinkWithoutPin(link?.kind === 'located' ? null : link);
    if (link) {
      setFormValues(form, getPastedFields(link, form.getValues()));
      if (link.kind === 'viewportOnly') openPinPicker(link.viewport ?? undefined);
    } else {
      const coordinates = parseCoordinatePair(coordinatesText) ?? { lat: null, lng: null };
      setFormValues(form, { ...coordinates, coordinatesText });
    }
  }

  return (
    <>
      <InputRow
        ref={ref}
        icon="pin-outline"
        label="Coordinates"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        value={text}
        error={fieldState.error?.message}
        onChangeText={handleChangeText}
      />
      {linkWithoutPin && (
        <View style={styles.notice}>
          <PasteNotice location={linkWithoutPin} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
