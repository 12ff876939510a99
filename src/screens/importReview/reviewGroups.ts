import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../constants/colors';
import { getCountry } from '../../domain/country';
import type { ImportReview } from '../../domain/import/importReview';
import type { ImportedPlace, SkipReason } from '../../domain/import/types';

interface GroupLabels {
  title: string;
  description?: string;
  icon: IconName;
  iconColor?: ColorName;
}

/** A row of the review and the content of the sheet that it opens. */
export interface ReviewGroup extends GroupLabels {
  entries: { name: string; detail?: string }[];
}

const SKIP_LABELS: Record<SkipReason, GroupLabels> = {
  unreadableFile: {
    title: 'Files not read',
    description: 'Damaged, or not a list of places',
    icon: 'document-outline',
  },
  invalidCoordinates: {
    title: 'Invalid coordinates',
    description: 'Correct them in the file and import it again',
    icon: 'alert-circle-outline',
  },
  extraCells: {
    title: 'Rows with too many cells',
    description: 'Put quotation marks around text that has a comma',
    icon: 'grid-outline',
  },
  networkLink: {
    title: 'Links to online maps',
    description: 'Export again with “Keep data up to date” turned off',
    icon: 'link-outline',
  },
  notPoint: {
    title: 'Routes and areas',
    description: 'Someplace saves single places',
    icon: 'analytics-outline',
  },
  notPlace: {
    title: 'Images and web pages',
    description: 'They have no map link',
    icon: 'image-outline',
  },
  missingNameAndLocation: {
    title: 'Empty entries',
    description: 'They have no name or location',
    icon: 'ellipse-outline',
  },
  repeated: {
    title: 'Listed more than once',
    description: 'Combined into one place, with their notes',
    icon: 'copy-outline',
  },
};

function describeLocation(place: ImportedPlace): string | undefined {
  return place.address ?? getCountry(place.countryCode)?.name;
}

function describeTruncation({ truncatedFields }: ImportedPlace): string {
  return `Shortened ${truncatedFields.join(' and ')}`;
}

function buildPlaceGroup(
  labels: GroupLabels,
  places: ImportedPlace[],
  getDetail = describeLocation,
): ReviewGroup {
  const entries = places.map((place) => ({ name: place.name, detail: getDetail(place) }));
  return { ...labels, entries };
}

export function getImportedGroups(review: ImportReview): ReviewGroup[] {
  return [
    buildPlaceGroup(
      { title: 'New places', icon: 'add-circle', iconColor: 'success' },
      review.newPlaces,
    ),
    buildPlaceGroup(
      {
        title: 'Without coordinates',
        description: 'Find their location after the import',
        icon: 'help-circle',
        iconColor: 'warning',
      },
      review.unlocatedPlaces,
    ),
    buildPlaceGroup(
      {
        title: 'With shortened text',
        description: 'A name or note is too long',
        icon: 'cut',
        iconColor: 'warning',
      },
      review.truncatedPlaces,
      describeTruncation,
    ),
  ];
}

export function getSkippedGroups({ duplicatePlaces, skippedEntries }: ImportReview): ReviewGroup[] {
  return [
    buildPlaceGroup(
      {
        title: 'Already saved',
        description: 'Your places stay as they are',
        icon: 'bookmark-outline',
      },
      duplicatePlaces,
    ),
    ...Object.entries(SKIP_LABELS).map(([reason, labels]) => ({
      ...labels,
      entries: skippedEntries.filter((entry) => entry.reason === reason),
    })),
  ];
}
