import type { Translator } from '@/locales/translator';

import type { Matrix, Point, Rect, Size } from './geometry';
import type { Paper } from './layout';
import type { Scene } from './scene';

export type Audience = 'participant' | 'setter';

export interface MapPageOptions {
  translator: Translator;
  /** Printed beside the scale; null omits it. */
  date: Date | null;
  /** Defaults to `participant`. Only a `setter` sees hidden codes. */
  audience?: Audience;
  /** A lightened map under a black overprint with a white edge. */
  copierMode?: boolean;
  /** The coach's page of an exercise: the whole map, with the exercise's areas outlined. */
  showSolution?: boolean;
  /** A slot smaller than the paper, in millimetres. It is framed on the course at true scale. */
  pageSize?: Size;
  /** Draws the controls that the course does not use, faintly, and gives them regions. */
  showOtherControls?: boolean;
  /**
   * Draws every control at its true position whatever the exercise, and reuses the unchanged shapes
   * of the previous `isEditing` page.
   */
  isEditing?: boolean;
}

/** Which part of the image a page shows, and at what scale. */
export interface PrintFrame {
  paper: Paper;
  /** Null when the map is uncalibrated and the image is fitted to the page. */
  scaleDenominator: number | null;
  mmPerPixel: number;
  /** The page's extent in image pixels. */
  imageRect: Rect;
  imageToPaper: Matrix;
  /** True when the whole image is no larger than the page. */
  imageFits: boolean;
}

/** Identifies something on a page that the user can select or drag. */
export type PageItem =
  | { kind: 'control'; controlId: string }
  | { kind: 'number'; controlId: string }
  | { kind: 'leg'; legIndex: number }
  | { kind: 'overlay'; overlayId: string }
  | { kind: 'title' }
  | { kind: 'descriptionPanel' }
  | { kind: 'frame' };

/** Where the items of a page were laid out, in paper millimetres, for hit tests and checks. */
export interface PageRegions {
  controls: readonly { controlId: string; centre: Point; radius: number }[];
  numbers: readonly { controlId: string; bounds: Rect }[];
  /** `legIndex` indexes `ResolvedCourse.legs`. */
  legs: readonly { legIndex: number; points: readonly Point[] }[];
  /** Closed outlines. For a puzzle piece, the outline of the placed piece. */
  overlays: readonly { overlayId: string; outline: readonly Point[] }[];
  title: Rect | null;
  descriptionPanel: Rect | null;
}

export interface MapPage {
  scene: Scene;
  /** Further sheets: memory cards, puzzle pieces, or a panel that does not fit on the map. */
  extraScenes: readonly Scene[];
  frame: PrintFrame;
  regions: PageRegions;
}
