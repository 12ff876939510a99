import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { MiniMap } from '../../../components/map/MiniMap';
import { getCoordinates, type OptionalCoordinates } from '../../../domain/geo';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { StackScreenProps } from '../../../types/routes';
import { setFormValues, usePlaceFormContext } from '../formValues';
import { usePinPicker } from '../usePinPicker';

/** A mini-map that opens the pin picker, whose result arrives as a route parameter. */
export function PinField(): ReactNode {
  const form = usePlaceFormContext();
  const navigation = useAppNavigation();
  const pickedPin = useRoute<StackScreenProps<'PlaceForm'>['route']>().params?.pickedPin;
  const openPinPicker = usePinPicker(form);
  const [lat, lng, category] = useWatch({
    control: form.control,
    name: ['lat', 'lng', 'category'],
  });
  const coordinates = getCoordinates({ lat, lng });
  const pin = coordinates && { ...coordinates, category };

  const applyPickedPin = useEffectEvent((coordinates: OptionalCoordinates) => {
    setFormValues(form, coordinates);
    navigation.setParams({ pickedPin: undefined });
  });
  useEffect(() => {
    if (pickedPin) applyPickedPin(pickedPin);
  }, [pickedPin]);

  return (
    <MiniMap label={pin ? 'Change pin' : 'Drop a pin'} pin={pin} onPress={() => openPinPicker()} />
  );
}
