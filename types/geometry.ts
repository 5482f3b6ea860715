export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Axis-aligned; `x` and `y` are the top-left corner. */
export interface Rect extends Point, Size {}

/** Affine transform in SVG order: x' = a·x + c·y + e, y' = b·x + d·y + f. */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

export interface Circle {
  centre: Point;
  radius: number;
}
