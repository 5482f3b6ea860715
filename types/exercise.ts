import type { Point } from './geometry';

/** Settings only: the masks and pieces are derived from the course whenever a page is built. */
export type Exercise =
  | { kind: 'corridor'; widthMetres: number; showNorthLines?: boolean }
  | { kind: 'windows'; sizeMetres: number; shape: 'circle' | 'square'; showNorthLines?: boolean }
  | { kind: 'blindCircles'; diameterMm: number }
  | { kind: 'memory'; marginMetres: number }
  | { kind: 'line'; drawnLegs: DrawnLeg[] }
  | {
      kind: 'puzzle';
      sizeMetres: number;
      seed: number;
      rotate: boolean;
      mirror: boolean;
      zoom: boolean;
    };

export type ExerciseKind = Exercise['kind'];

export type ExerciseOfKind<Kind extends ExerciseKind> = Extract<Exercise, { kind: Kind }>;

/** The finger-drawn route between two controls. It replaces that leg's bends. */
export interface DrawnLeg {
  fromId: string;
  toId: string;
  /** Intermediate points in image pixels, excluding both controls. */
  points: Point[];
}
