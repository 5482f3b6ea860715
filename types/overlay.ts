import type { Point, Rect } from './geometry';

/**
 * Image pixels. A rectangle or ellipse has two opposite corners of its bounding box, a polygon has
 * its vertices, and a point has one position.
 */
export interface OverlayGeometry {
  shape: 'rectangle' | 'ellipse' | 'polygon' | 'point';
  points: Point[];
}

interface OverlayBase {
  id: string;
  mapId: string;
  /** Null when the master map owns the overlay. */
  courseId: string | null;
  geometry: OverlayGeometry;
}

/** `geometry.points[0]` is the top-left corner of the text. */
export interface TextOverlay extends OverlayBase {
  kind: 'text';
  text: string;
  fontPt: number;
}

export interface MaskOverlay extends OverlayBase {
  kind: 'mask';
  /** True hides the outside of the shape (a window); false hides the inside. */
  maskInvert: boolean;
}

export interface PuzzleSettings {
  /** Image pixels. */
  src: Rect;
  /** Centre of the placed piece, in image pixels. */
  dest: Point;
  /** Degrees clockwise, applied after the mirrors and the zoom. */
  rotation: number;
  mirrorH: boolean;
  mirrorV: boolean;
  zoom: number;
  hideSource: boolean;
}

/** `puzzle` defines the piece; `geometry` is not read. */
export interface PuzzleOverlay extends OverlayBase {
  kind: 'puzzle';
  puzzle: PuzzleSettings;
}

export interface OutOfBoundsOverlay extends OverlayBase {
  kind: 'outOfBounds';
}

/** `geometry.points[0]` is the centre of the symbol. */
export interface SymbolOverlay extends OverlayBase {
  kind: 'symbol';
  symbol: 'firstAid' | 'water' | 'optionalCrossing';
  /** Degrees clockwise. */
  rotation: number;
}

export type Overlay =
  TextOverlay | MaskOverlay | PuzzleOverlay | OutOfBoundsOverlay | SymbolOverlay;
