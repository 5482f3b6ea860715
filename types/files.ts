/**
 * A path relative to one of the app's two root directories. Absolute paths are never stored,
 * because iOS moves the document directory on every update.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

/** A user's file, copied into the cache directory. */
export interface PickedFile {
  path: FilePath;
  /** The original file name, for display only. */
  name: string;
  byteCount: number;
}

export type ImageFormat = 'jpeg' | 'png';
