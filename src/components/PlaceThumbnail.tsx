import type { ReactNode } from 'react';

import type { Place } from '../domain/place';
import { CategoryTile } from './CategoryTile';

export function PlaceThumbnail({ place }: { place: Place }): ReactNode {
  return <CategoryTile category={place.category} />;
}
