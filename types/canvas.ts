import type { Point, Size } from './geometry';

/** Maps content to view points: view = content × `scale` + (`x`, `y`). */
export type Viewport = { x: number; y: number; scale: number };

/** What a zoomable view shows: its committed viewport and its size in points. */
export interface ViewFrame {
  viewport: Viewport;
  size: Size;
}

/** What is drawn at the pointer during a drag, in content coordinates. */
export interface DragPreview {
  /** The dragged position before the drag. It moves by the finger's offset. */
  point: Point;
  /** A closed outline that moves with `point`. */
  outline?: readonly Point[];
  /** Fixed points, each joined to `point` by a line. */
  anchors?: readonly Point[];
  /** A shape that spans from the fixed `corner` to `point`. */
  box?: { corner: Point; shape: 'rectangle' | 'ellipse' };
  /** Records and draws the finger's path. */
  hasTrail?: boolean;
  isMagnified?: boolean;
}

export interface Drag {
  preview: DragPreview;
  /** Not called for a cancelled drag. `trail` is empty unless `preview.hasTrail` is set. */
  onDrop: (offset: Point, trail: Point[]) => void;
}

/** An image file with its size in pixels. */
export interface DisplayImage extends Size {
  uri: string;
}
