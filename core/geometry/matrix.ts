import type { Matrix, Point } from '@/types/geometry';

import { convertToRadians } from './angle';

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

export function createTranslation(dx: number, dy: number): Matrix {
  return [1, 0, 0, 1, dx, dy];
}

export function createScaling(scaleX: number, scaleY = scaleX): Matrix {
  return [scaleX, 0, 0, scaleY, 0, 0];
}

/** Clockwise about the origin. */
export function createRotation(degrees: number): Matrix {
  const cos = Math.cos(convertToRadians(degrees));
  const sin = Math.sin(convertToRadians(degrees));
  return [cos, sin, -sin, cos, 0, 0];
}

/** The result applies `matrices` in argument order. */
export function composeMatrices(...matrices: Matrix[]): Matrix {
  return matrices.reduce(
    ([a1, b1, c1, d1, e1, f1], [a2, b2, c2, d2, e2, f2]) => [
      a2 * a1 + c2 * b1,
      b2 * a1 + d2 * b1,
      a2 * c1 + c2 * d1,
      b2 * c1 + d2 * d1,
      a2 * e1 + c2 * f1 + e2,
      b2 * e1 + d2 * f1 + f2,
    ],
    IDENTITY_MATRIX,
  );
}

export function invertMatrix([a, b, c, d, e, f]: Matrix): Matrix {
  const determinant = a * d - b * c;
  return [
    d / determinant,
    -b / determinant,
    -c / determinant,
    a / determinant,
    (c * f - d * e) / determinant,
    (b * e - a * f) / determinant,
  ];
}

export function transformPoint(matrix: Matrix, { x, y }: Point): Point {
  return {
    x: matrix[0] * x + matrix[2] * y + matrix[4],
    y: matrix[1] * x + matrix[3] * y + matrix[5],
  };
}

export function transformPoints(matrix: Matrix, points: readonly Point[]): Point[] {
  return points.map((point) => transformPoint(matrix, point));
}
