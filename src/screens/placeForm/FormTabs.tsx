import type { ReactNode } from 'react';

import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Notice } from '../../components/Notice';
import { PasteNotice } from './PasteNotice';
import type { FormSearch, FormTab } from './useFormSearch';

const TABS: { value: FormTab; label: string }[] = [
  { value: 'search', label: 'Search' },
  { value: 'manual', label: 'Manual' },
];

export function FormTabs({ formSearch }: { formSearch: FormSearch }): ReactNode {
  const { tab, setTab, isSearchUnavailable, pastedLocation } = formSearch;
  return (
    <>
      <SegmentedControl
        label="How to enter the place"
        segmentRole="tab"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
      {isSearchUnavailable && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title="Search needs a connection — add manually"
        />
      )}
      {pastedLocation && <PasteNotice location={pastedLocation} />}
    </>
  );
}
