import type { ControlKind } from './control';
import type { MapDocument } from './document';
import type { Point } from './geometry';
import type { MapPage, PageItem } from './map-page';
import type { SymbolOverlay } from './overlay';
import type { ResolvedCourse } from './resolved-course';

/** What is open in the editor's sheet, or in its side panel on a wide screen. */
export type EditorPanel =
  | { kind: 'controlList' }
  | { kind: 'controlDetail'; controlId: string }
  | { kind: 'courseControls' }
  | { kind: 'courseSettings' }
  | { kind: 'overlay'; overlayId: string }
  | { kind: 'title' }
  | { kind: 'descriptionPanel' }
  | { kind: 'north' };

export type AreaTool = 'mask' | 'outOfBounds' | 'puzzle';
export type AreaShape = 'rectangle' | 'ellipse' | 'polygon';

/** These move one existing item to the next tap and then disarm. `move` takes the selection. */
type PositionTool = 'title' | 'descriptionPanel' | 'move';

export type EditorTool = ControlKind | SymbolOverlay['symbol'] | 'text' | AreaTool | PositionTool;

/** View state of the editor. Nothing here is saved. */
export interface EditorViewState {
  /** Null shows the master map. The id may be stale after an undo, so read it with `findCourse`. */
  activeCourseId: string | null;
  selection: PageItem | null;
  /** Index in the selection's handles. When set, the nudge pad moves that handle. */
  handleIndex: number | null;
  panel: EditorPanel | null;
  /** In a course: the other controls show faintly, and tapping a control adds a visit. */
  isAddingVisits: boolean;
  /** In a course: the tools replace the course toolbar. */
  isShowingTools: boolean;
  tool: EditorTool | null;
  areaShape: AreaShape;
  /** `maskInvert` of the next mask. */
  maskInvert: boolean;
  /** Image pixels: the corners tapped so far with an area tool. */
  draftPoints: readonly Point[];
  /** Image pixels. The canvas centres on this point whenever it is set. */
  focusPoint: Point | null;
}

/** What the canvas shows: the document, the active course and that course's page. */
export interface CanvasModel {
  document: MapDocument;
  /** Null for the master map; never stale. */
  courseId: string | null;
  resolved: ResolvedCourse;
  page: MapPage;
}
