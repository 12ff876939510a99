import { useRoute } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { getCoordinates, type Coordinates } from '../../domain/geo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { StackScreenProps } from '../../types/routes';
import type { PlaceFormApi } from './formValues';

/** Returns a function that opens the pin picker, at `center` if given. `PinField` takes the result. */
export function usePinPicker(form: PlaceFormApi): (center?: Coordinates) => void {
  const navigation = useAppNavigation();
  const { params } = useRoute<StackScreenProps<'PlaceForm'>['route']>();

  return function openPinPicker(center) {
    const { lat, lng, category } = form.getValues();
    const initialPin = getCoordinates({ lat, lng });
    Keyboard.dismiss();
    navigation.navigate('PinPicker', {
      initialPin,
      initialCenter: center ?? initialPin ?? params?.searchBias,
      category,
      placeId: params?.placeId,
    });
  };
}
