import type { Exercise } from './exercise';
import type { Point } from './geometry';
import type { LayoutSettings, Paper } from './layout';

export type CourseType = 'discovery' | 'competition' | 'score' | 'star' | 'butterfly' | 'exercise';
export type CourseMode = 'line' | 'score' | 'star';
export type CourseLevel = 'beginner' | 'intermediate' | 'advanced';
export type CourseDifficulty = 'easy' | 'medium' | 'hard';

/** Paper millimetres from the circle's centre to the number's centre. */
export interface NumberOffset {
  dx: number;
  dy: number;
}

export interface Course {
  id: string;
  mapId: string;
  name: string;
  type: CourseType;
  mode: CourseMode;
  level: CourseLevel;
  difficulty: CourseDifficulty;
  /** Visits in order. May also reference crossing points and starts, which are not numbered. */
  controlIds: string[];
  startId: string | null;
  /** Equal to `startId` when the course finishes at its start. */
  finishId: string | null;
  /** Overrides of the map's layout. */
  layout: Partial<LayoutSettings>;
  /** Keyed by control id. */
  manualNumberPos: Record<string, NumberOffset>;
  /** `#RRGGBB` colour of the legs. */
  colour: string;
  hideCodes: boolean;
  /** Overrides of the map's values; null inherits. */
  paper: Paper | null;
  scaleDenominator: number | null;
  /** Centre of the print frame in image pixels; null selects it automatically. */
  frameCentre: Point | null;
  climbMetres: number | null;
  timeLimitMinutes: number | null;
  penaltyPointsPerMinute: number | null;
  setId: string | null;
  exercise: Exercise | null;
}

/** Courses that were generated or imported together and are listed as one group. */
export interface CourseSet {
  id: string;
  name: string;
  /** `variations` (butterfly orders, forks) are exported as one IOF course family. */
  kind: 'class' | 'starRotation' | 'loops' | 'variations';
}

/** How the leg between two controls is drawn. Shared by all courses, in both directions. */
export interface LegStyle {
  fromId: string;
  toId: string;
  /** Image pixels, ordered from `fromId` to `toId`. */
  bends: Point[];
  /** A marked (taped) route is drawn dashed. */
  marked: boolean;
}
