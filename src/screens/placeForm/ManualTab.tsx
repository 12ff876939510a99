import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { Section } from '../../components/layout/Section';
import { AddressField } from './fields/AddressField';
import { CategoryField } from './fields/CategoryField';
import { CoordinatesField } from './fields/CoordinatesField';
import { CountryField } from './fields/CountryField';
import { MyLocationRow } from './fields/MyLocationRow';
import { NameField } from './fields/NameField';
import { PinField } from './fields/PinField';
import type { MyLocation } from './useMyLocation';

export function ManualTab({ myLocation }: { myLocation: MyLocation }): ReactNode {
  return (
    <>
      <NameField />
      <CategoryField />
      <Section title="Where (optional)">
        <RowGroup>
          <PinField />
          <CoordinatesField />
          <MyLocationRow myLocation={myLocation} />
          <AddressField />
          <CountryField />
        </RowGroup>
      </Section>
    </>
  );
}
