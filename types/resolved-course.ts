import type { Control, Punch } from './control';
import type { Course, CourseMode } from './course';
import type { Point } from './geometry';
import type { LayoutSettings } from './layout';

/** One punched control: a row of the description sheet and of the answer card. */
export interface Visit {
  control: Control;
  /** Index in `Course.controlIds`. */
  listIndex: number;
  /** Null in score mode and on the all-controls map. */
  number: number | null;
  /** The control's label or code. */
  code: string;
  /** What participants may see: `code`, or with hidden codes "" or a neutral letter. */
  participantCode: string;
  punch: Punch | null;
}

export interface Leg {
  from: Control;
  to: Control;
  /** Image pixels: `from`, the bends, `to`. */
  points: Point[];
  marked: boolean;
  /** One way, through the bends. Null when the map is uncalibrated. */
  lengthMetres: number | null;
  /** The index in `Course.controlIds` at which an inserted control splits this leg. */
  insertionIndex: number;
}

/** A course with its references looked up and its out-of-use controls removed. */
export interface ResolvedCourse {
  /** Null for the all-controls map. */
  course: Course | null;
  mode: CourseMode | 'allControls';
  layout: LayoutSettings;
  start: Control | null;
  /** The same control as `start` when the course finishes at its start. */
  finish: Control | null;
  /** Everything that gets a symbol, in order and with repeats: start, controls, crossings, finish. */
  route: Control[];
  visits: Visit[];
  legs: Leg[];
}
