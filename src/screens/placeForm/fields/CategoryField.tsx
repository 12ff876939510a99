import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Section } from '../../../components/layout/Section';
import { CategoryPicker } from '../../../components/places/CategoryPicker';
import type { PlaceFormValues } from '../../../domain/placeForm';

export function CategoryField(): ReactNode {
  const {
    field: { value, onChange },
  } = useController<PlaceFormValues, 'category'>({ name: 'category' });
  return (
    <Section title="Category">
      <CategoryPicker value={value} onChange={onChange} />
    </Section>
  );
}
