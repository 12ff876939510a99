import type { ComponentProps, ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import type { PastedLocation, PastedLocationKind } from '../../domain/links/pastedLocation';

const NOTICES: Record<PastedLocationKind, ComponentProps<typeof Notice>> = {
  located: {
    tone: 'success',
    title: 'Location filled in',
    message: 'Read on your phone. Nothing was sent.',
  },
  unresolved: {
    tone: 'info',
    icon: 'link',
    title: 'Link kept in the note',
    message: 'This link doesn’t include a location. Use the place’s name to find or save it.',
  },
  nameOnly: {
    tone: 'info',
    icon: 'link',
    title: 'This link has a name but no pin',
    message: 'Search for the name to put the place on the map.',
  },
  viewportOnly: {
    tone: 'info',
    icon: 'link',
    title: 'This link shows an area',
    message: 'Choose the exact spot on the map.',
  },
  invalid: {
    tone: 'warning',
    title: 'These coordinates aren’t valid',
    message: 'Latitude comes first, like 38.7163, -9.1316.',
  },
};

/** Says what a pasted link or pair of coordinates gave, and what is still needed. */
export function PasteNotice({ location }: { location: PastedLocation }): ReactNode {
  return <Notice {...NOTICES[location.kind]} />;
}
