import type { Catalogue } from '@/locales/en';

import type { ControlDescription, ControlKind } from './control';
import type { CourseMode } from './course';
import type { Point, Rect } from './geometry';
import type { DescriptionStyle } from './layout';
import type { MaskOverlay, OverlayGeometry, SymbolOverlay, TextOverlay } from './overlay';

// Positions in this file are in event units with y downward. A unit is a map millimetre, a pixel or
// a ground metre, whichever the source file uses. A `key` identifies a control within one event.

export interface EventControl {
  key: string;
  kind: ControlKind;
  /** As written in the file. Meaningful only when `kind` is `control`. */
  code: string;
  position: Point;
  description?: ControlDescription;
  text?: string;
  pins?: boolean[];
}

export interface EventVisit {
  controlKey: string;
  points: number | null;
  /** Paper millimetres from the circle's centre to its number. */
  numberOffset: Point | null;
}

export type EventOverlay = { geometry: OverlayGeometry } & (
  | Pick<TextOverlay, 'kind' | 'text' | 'fontPt'>
  | Pick<MaskOverlay, 'kind' | 'maskInvert'>
  | Pick<SymbolOverlay, 'kind' | 'symbol' | 'rotation'>
  | { kind: 'outOfBounds' }
);

export interface EventCourse {
  name: string;
  /** Shared by the variations of one course; empty when there is none. */
  family: string;
  mode: CourseMode;
  /** The whole route, including its start and finish. */
  visits: EventVisit[];
  climbMetres: number | null;
  /** Set only when it differs from the event's scale. */
  printScaleDenominator?: number;
  descriptionStyle?: DescriptionStyle;
  overlays?: EventOverlay[];
}

export interface EventLeg {
  fromKey: string;
  toKey: string;
  bends: Point[];
  marked: boolean;
}

/** Something in the file that is not imported. */
export interface Omission {
  kind: keyof Catalogue['courseFile']['omissions'];
  /** The control code, course name or value concerned. */
  subject?: string;
}

/** What an event's units are, and what the file says about its map. */
export interface EventFrame {
  metresPerUnit: number | null;
  /** Set only when the units are map millimetres. */
  scaleDenominator: number | null;
  extent: Rect | null;
  /** Set when the origin is the bottom-left corner of a bitmap of known resolution. */
  pixelsPerUnit: number | null;
}

/** The content of a course file, independent of its format. */
export interface CourseEvent extends EventFrame {
  format: 'iof2' | 'iof3' | 'purplePen';
  name: string;
  /** Empty when the file does not name its map. */
  mapFileName: string;
  controls: EventControl[];
  courses: EventCourse[];
  legs: EventLeg[];
  /** Shown on every course. */
  overlays: EventOverlay[];
  omissions: Omission[];
}
