import type { Matrix, Point, Rect, Size } from './geometry';

// All lengths in this file are paper millimetres, with the origin at the page's top-left corner.

export interface Paint {
  /** `#RRGGBB`; omitted means no fill. */
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  dash?: readonly number[];
  lineCap?: 'butt' | 'round' | 'square';
  lineJoin?: 'miter' | 'round';
}

interface ShapeBase {
  /** Stable identity among siblings, so the screen painter can skip unchanged shapes. */
  key?: string;
}

/** Subpaths with the same paint belong in one shape: each shape is a native view on screen. */
export interface PathShape extends ShapeBase, Paint {
  kind: 'path';
  /** SVG path data. */
  data: string;
  fillRule?: 'evenodd' | 'nonzero';
}

/** One line of text in the page font. `y` is the baseline. */
export interface TextShape extends ShapeBase, Point {
  kind: 'text';
  text: string;
  fontSize: number;
  fill: string;
  bold?: boolean;
  anchor?: 'start' | 'middle' | 'end';
  /** Visible width of a white outline around the glyphs, which is half of its stroke width. */
  haloWidth?: number;
}

export interface GroupShape extends ShapeBase {
  kind: 'group';
  shapes: readonly Shape[];
  transform?: Matrix;
  /** In the parent's coordinates, so `transform` does not affect it. */
  clip?: Rect;
}

export type Shape = PathShape | TextShape | GroupShape;

/** A rectangular part of the map image. */
export interface ImageLayer {
  kind: 'image';
  key: string;
  /** Image pixels. */
  source: Rect;
  /** Image pixels to paper millimetres: translation, rotation, mirroring and uniform scale only. */
  transform: Matrix;
  clip?: Rect;
  /** From 0 to 1; omitted means opaque. */
  opacity?: number;
}

export interface ShapeLayer {
  kind: 'shapes';
  key: string;
  /** The editor draws mask layers translucently. */
  isMask?: boolean;
  shapes: readonly Shape[];
}

export type SceneLayer = ImageLayer | ShapeLayer;

/** One white page. Layers are ordered from bottom to top and may extend past the page. */
export interface Scene extends Size {
  layers: readonly SceneLayer[];
}
