import { getNextUpdatedAt, isPlace, type Place, type PlaceRecord, type Tombstone } from '../place';
import { findNewerRecords } from '../sync/mergeRecords';
import { compareStrings } from '../text';
import { substituteImportedCopies } from './importedCopies';

/** The result of merging a backup into this device's records. */
export interface RestorePlan {
  /** Places of the backup that this device lacks. */
  newPlaces: Place[];
  /** Places whose version in the backup is newer than the saved one. */
  updatedPlaces: Place[];
  /** Places of the backup whose saved version is the same or newer. */
  unchangedCount: number;
  /** Places of the backup that were deleted later, stamped to win over their tombstones. */
  recoverablePlaces: Place[];
  /** Saved places that the backup records as deleted. */
  removablePlaces: Place[];
  /** The tombstones that win the merge, those of `removablePlaces` included. */
  tombstones: Tombstone[];
}

/** The user's decisions on the review screen, as place ids. */
export interface RestoreSelection {
  recoveredIds: ReadonlySet<string>;
  removedIds: ReadonlySet<string>;
}

export function planRestore(
  localRecords: PlaceRecord[],
  backupRecords: PlaceRecord[],
  now: Date,
): RestorePlan {
  const localRecordsById = new Map(localRecords.map((record) => [record.id, record]));
  const records = substituteImportedCopies(localRecords, backupRecords);
  const newerRecords = new Set(findNewerRecords(localRecords, records));
  const plan: RestorePlan = {
    newPlaces: [],
    updatedPlaces: [],
    unchangedCount: 0,
    recoverablePlaces: [],
    removablePlaces: [],
    tombstones: [],
  };

  for (const record of records) {
    const localRecord = localRecordsById.get(record.id);
    const isSaved = localRecord !== undefined && isPlace(localRecord);
    if (record.deleted) {
      if (!newerRecords.has(record)) continue;
      plan.tombstones.push(record);
      if (isSaved) plan.removablePlaces.push(localRecord);
    } else if (newerRecords.has(record)) {
      (isSaved ? plan.updatedPlaces : plan.newPlaces).push(record);
    } else if (localRecord?.deleted) {
      const updatedAt = getNextUpdatedAt(localRecord.updatedAt, now);
      plan.recoverablePlaces.push({ ...record, updatedAt });
    } else {
      plan.unchangedCount += 1;
    }
  }

  // A deletion by mistake is most likely a recent one.
  const getDeletedAt = ({ id }: Place): string => localRecordsById.get(id)?.updatedAt ?? '';
  plan.recoverablePlaces.sort((left, right) =>
    compareStrings(getDeletedAt(right), getDeletedAt(left)),
  );
  return plan;
}

/** Recovers every deleted place and removes none, so that the default loses nothing. */
export function getDefaultSelection(plan: RestorePlan): RestoreSelection {
  return {
    recoveredIds: new Set(plan.recoverablePlaces.map((place) => place.id)),
    removedIds: new Set(),
  };
}

export function countChangedPlaces(plan: RestorePlan, selection: RestoreSelection): number {
  const selectedCount = selection.recoveredIds.size + selection.removedIds.size;
  return plan.newPlaces.length + plan.updatedPlaces.length + selectedCount;
}

export function getRecordsToWrite(plan: RestorePlan, selection: RestoreSelection): PlaceRecord[] {
  const removableIds = new Set(plan.removablePlaces.map((place) => place.id));
  return [
    ...plan.newPlaces,
    ...plan.updatedPlaces,
    ...plan.recoverablePlaces.filter(({ id }) => selection.recoveredIds.has(id)),
    ...plan.tombstones.filter(({ id }) => !removableIds.has(id) || selection.removedIds.has(id)),
  ];
}
