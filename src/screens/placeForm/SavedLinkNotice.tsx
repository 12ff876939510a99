import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '../../components/Notice';
import { findMapUrl } from '../../domain/locationText';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePlaceFormContext } from './formValues';

/** Only the link in its note tells an imported place apart from others of the same name. */
export function SavedLinkNotice(): ReactNode {
  const openUrl = useOpenUrl();
  const url = findMapUrl(useWatch({ control: usePlaceFormContext().control, name: 'note' }));
  if (!url) return null;
  return (
    <Notice
      tone="info"
      icon="link"
      title="Not sure, or not listed?"
      message="Open this place’s map link, copy its coordinates and paste them in the search field."
      action={{ label: 'Open the link', onPress: () => openUrl(url) }}
    />
  );
}
