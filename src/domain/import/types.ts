import type { Category } from '../../constants/categories';
import type { Coordinates } from '../geo';
import type { Place, PlaceFields } from '../place';

/** One row, feature or waypoint as its file states it. Absent text is an empty string. */
export interface SourceEntry {
  name: string;
  note: string;
  address: string;
  /** A code or an English name. */
  country: string;
  /** Unvalidated: either value can be NaN or out of range. */
  position: Coordinates | null;
  url: string;
  /** Text that may name a category, most reliable first. */
  categoryHints: string[];
  visited: boolean;
  createdAt: string;
  /** The Google Takeout list that holds the entry. */
  listName?: string;
}

/** An entry of this app's own export, which needs no conversion. */
interface ExportedEntry {
  exportedPlace: ImportedPlace;
}

export interface ImportedPlace
  extends Omit<PlaceFields, 'category'>, Pick<Place, 'visited' | 'visitedAt'> {
  /** Null when the file has no usable hint. The user chooses one on the review screen. */
  category: Category | null;
  createdAt: string | null;
  truncatedFields: ('name' | 'note')[];
}

export type SkipReason =
  | 'notPoint'
  | 'notPlace'
  | 'networkLink'
  | 'invalidCoordinates'
  | 'missingNameAndLocation'
  | 'extraCells'
  | 'repeated'
  | 'unreadableFile';

export interface SkippedEntry {
  /** The name of the entry or the file. Empty when it has none. */
  name: string;
  reason: SkipReason;
  /** For `unreadableFile`: the cause, in the user's words. */
  detail?: string;
}

export interface ParsedImport {
  places: ImportedPlace[];
  skippedEntries: SkippedEntry[];
}

export type FileEntry = SourceEntry | ExportedEntry | SkippedEntry;
