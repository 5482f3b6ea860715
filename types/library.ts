/** What Home shows of a map. It is derived from the map's file and can always be rebuilt. */
export interface MapSummary {
  id: string;
  /** Only a `ready` map can be opened. */
  status: 'ready' | 'damaged' | 'newerVersion';
  /** Empty when the file is unreadable and no earlier summary exists. */
  name: string;
  imageUri: string | null;
  controlCount: number;
  courseCount: number;
  updatedAt: string | null;
}

export interface DeletedMap {
  summary: MapSummary;
  /** Days until the map is removed permanently, rounded up. */
  remainingDayCount: number;
}

/** Something that the user must be told about a map that opened. */
export type MapWarning = 'recovered' | 'danglingReferences';

export type MapImage =
  { status: 'ready'; uri: string } | { status: 'loading' | 'missing'; uri: null };

export interface TransferProgress {
  direction: 'export' | 'import';
  /** From 0 to 1. */
  fraction: number;
}
