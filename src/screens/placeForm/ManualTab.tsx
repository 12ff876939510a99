import type { ReactNode } from 'react';

import { RowGroup } from '../../components/Card';
import { Section } from '../../components/Section';
import { AddressField } from './AddressField';
import { CategoryField } from './CategoryField';
import { CoordinatesField } from './CoordinatesField';
import { CountryField } from './CountryField';
import { MyLocationRow } from './MyLocationRow';
import { NameField } from './NameField';
import { PinField } from './PinField';

export function ManualTab(): ReactNode {
  return (
    <>
      <NameField />
      <CategoryField />
      <Section title="Where (optional)">
        <RowGroup>
          <PinField />
          <CoordinatesField />
          <MyLocationRow />
          <AddressField />
          <CountryField />
        </RowGroup>
      </Section>
    </>
  );
}
