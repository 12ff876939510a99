import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '../constants/categories';
import type { Coordinates, OptionalCoordinates } from '../domain/geo';
import type { PlaceFields } from '../domain/place';

export interface PlaceFormParams {
  /** The place to edit. Without it, the form adds a place. */
  placeId?: string;
  /** Values that replace the defaults or the saved values. */
  initialFields?: Partial<PlaceFields>;
  /** Marks `initialFields` as unsaved input, so that leaving the form asks first. */
  isDraft?: boolean;
  /** Opens the Search tab and searches for this text. */
  initialQuery?: string;
  /** Takes precedence over the user's position. */
  searchBias?: Coordinates;
  /** The pin picker's result. The form clears it once applied. */
  pickedPin?: OptionalCoordinates;
}

interface PinPickerParams {
  initialPin: Coordinates | null;
  initialCenter?: Coordinates;
  category: Category;
  /** The place being edited, which is left out of the reference pins. */
  placeId?: string;
}

export type TabParams = {
  Places: undefined;
  Map: { placeId: string } | undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  PlaceDetail: { placeId: string };
  PlaceForm: PlaceFormParams | undefined;
  PinPicker: PinPickerParams;
  PhotoViewer: { photoId: string; title: string };
  Reminders: undefined;
  ImportExport: undefined;
  ImportReview: undefined;
  RestoreReview: undefined;
  UnlocatedPlaces: undefined;
  Sync: undefined;
  About: undefined;
  Privacy: undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;
