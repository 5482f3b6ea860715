import type { Control, Punch } from './control';
import type { Course, CourseSet, LegStyle } from './course';
import type { Point, Size } from './geometry';
import type { MapLayoutSettings, NorthSettings, Paper } from './layout';
import type { Overlay } from './overlay';

/**
 * One master map, exactly as stored in its JSON file. Documents are immutable, and objects at any
 * depth may carry unknown fields, so edits copy with spread syntax and never field by field.
 */
export interface MapDocument {
  schemaVersion: number;
  id: string;
  name: string;
  /** File name relative to the JSON file. */
  imageUri: string;
  imageWidth: number;
  imageHeight: number;
  /** Size before cropping, in this image's pixels; null when the image was not cropped. */
  uncroppedImageSize: Size | null;
  metresPerPixel: number | null;
  scaleDenominator: number | null;
  paper: Paper;
  /** Centre of the print frame in image pixels; null selects it automatically. */
  frameCentre: Point | null;
  /** When empty, pages print `name`. */
  titleText: string;
  /** Top-left corner of the title in paper millimetres; null selects a free position. */
  titlePos: Point | null;
  layout: MapLayoutSettings;
  north: NorthSettings;
  /** Blocks moving items on the canvas. */
  locked: boolean;
  createdAt: string;
  updatedAt: string;
  controls: Control[];
  punches: Punch[];
  courses: Course[];
  courseSets: CourseSet[];
  legStyles: LegStyle[];
  overlays: Overlay[];
  /** Hash of each course's pages at its last export, keyed by course id. Not subject to undo. */
  exportedPageHashes: Record<string, string>;
}

/** A pure change to a document. Returning the argument means that nothing changed. */
export type DocumentEdit = (document: MapDocument) => MapDocument;

export type IdGenerator = () => string;
