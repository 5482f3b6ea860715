/** A `crossing` is a mandatory crossing point: part of a route, but never numbered or punched. */
export type ControlKind = 'control' | 'start' | 'finish' | 'crossing';

export type DescriptionColumn = 'c' | 'd' | 'e' | 'f' | 'g' | 'h';

/** Symbol ids such as "1.10" or "11.1NE". Column F may hold a size such as "8x4" instead. */
export type ControlDescription = Record<DescriptionColumn, string | null>;

export type PostState = 'inPlace' | 'needsRepair' | 'outOfUse';

export interface Control {
  id: string;
  mapId: string;
  kind: ControlKind;
  /** Image pixels. */
  x: number;
  y: number;
  code: number | null;
  description: ControlDescription;
  /** `#RRGGBB`. */
  colour: string;
  punchId: string | null;
  /** Free-text description; when empty, the words are derived from the symbols. */
  text: string;
  /** Printed in place of `code`; unique within the map. */
  label: string | null;
  /** Printed only on answer keys and control markers. */
  answer: string;
  points: number | null;
  postState: PostState;
  postNote: string;
  /** ISO 8601 timestamp. */
  lastCheckedAt: string | null;
}

export interface Punch {
  id: string;
  mapId: string;
  name: string;
  /** 7 × 7 grid in row-major order. */
  pins: boolean[];
}
