import type { ClassSetKind } from '@/types/class-set';

/**
 * The terms of the objective function. Large costs are constraints, and small ones preferences.
 * Costs and lengths are integers, which an interpreter adds without allocating.
 */
export const COSTS = {
  outOfBounds: 30_000,
  dogLeg: 4000,
  sharedFirstControl: 9000,
  crossing: 3500,
  /** Each use of a leg beyond `MAX_COURSES_PER_LEG`. */
  overusedLeg: 600,
  /** Each visit that takes a control's load outside the allowed range. */
  unevenLoad: 500,
  /** A leg passes close to another control of its course. */
  nearMiss: 70,
  sharpTurn: 70,
  sharedLeg: 50,
  /** Multiplied by the control's current visit count. */
  visit: 30,
  /** For a leg across the whole site. It falls with the square, which favours even legs. */
  longLeg: 300,
  /** Each percent away from the length that all courses share. */
  unequalPercent: 1500,
  /** In the draft, each percent of the site's diagonal away from the requested length. */
  offTargetPercent: 70,
};

export const MAX_COURSES_PER_LEG = 2;
/** Between the highest and the lowest visit count of any control. */
export const MAX_LOAD_DIFFERENCE = 3;
/** Fractions of a tier's mean length. Loops of three controls offer few lengths to choose from. */
export const LENGTH_TOLERANCES: Record<ClassSetKind, number> = {
  class: 0.01,
  starRotation: 0.01,
  loops: 0.05,
};
/** A fraction of the requested length. */
export const MAX_TARGET_DEVIATION = 0.02;
/** A first control at the edge of the site can force a crossing, so a few courses may have one. */
export const MAX_CROSSING_FRACTION = 0.1;
