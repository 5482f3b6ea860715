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

/** A recoverable problem that was found while loading a map. */
export type MapWarning = 'recovered' | 'danglingReferences';

export type MapImage =
  { status: 'ready'; uri: string } | { status: 'loading' | 'missing'; uri: null };

export interface TransferProgress {
  direction: 'export' | 'import';
  /** From 0 to 1. */
  fraction: number;
}

/** A map whose latest state is incomplete or missing in an outgoing archive. */
export interface ArchiveProblem {
  mapId: string;
  kind: 'recovered' | 'unreadable' | 'missingImage';
}

/** Resolves to whether the archive is sent despite `problems`. */
export type ProblemConfirmer = (problems: ArchiveProblem[]) => Promise<boolean>;

/** A map in an opened file has the id of a map on the device. */
export interface MapConflict {
  existing: MapSummary;
  incoming: MapSummary;
  /** The file holds several maps, and the choice applies to all of their conflicts. */
  isBackup: boolean;
}

export type ConflictChoice = 'keepLater' | 'keepBoth' | 'replace' | 'skip';
export type ConflictResolver = (conflict: MapConflict) => Promise<ConflictChoice>;

export interface ImportedMap {
  name: string;
  isImageMissing: boolean;
  hadDanglingReferences: boolean;
}

export interface ImportResult {
  importedMaps: ImportedMap[];
  /** Readable maps that were not imported, because the device has them already. */
  skippedCount: number;
  /** One for each map that could not be imported. */
  errors: unknown[];
}

export type ProgressListener = (fraction: number) => void;
