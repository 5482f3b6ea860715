import { DEFAULT_TEXT_PT } from '@/core/document/defaults';
import { getImageBounds } from '@/core/document/image-extent';
import { translatePoint } from '@/core/geometry/point';
import { getBoxPoints } from '@/core/geometry/polygon';
import {
  createCentredRect,
  getBoundingRect,
  getRectCentre,
  getRectCorners,
  intersectRects,
  isPointInRect,
} from '@/core/geometry/rect';
import type { MapDocument } from '@/types/document';
import type { AreaShape, AreaTool, CanvasModel, EditorTool, EditorViewState } from '@/types/editor';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Overlay, OverlayGeometry, SymbolOverlay } from '@/types/overlay';

export const MIN_POLYGON_VERTEX_COUNT = 3;
const MIN_AREA_SIDE_PIXELS = 2;
const PIECE_GAP_MM = 5;

export function isAreaTool(tool: EditorTool | null): tool is AreaTool {
  return tool === 'mask' || tool === 'outOfBounds' || tool === 'puzzle';
}

export function getDraftShape(view: Pick<EditorViewState, 'tool' | 'areaShape'>): AreaShape {
  return view.tool === 'puzzle' ? 'rectangle' : view.areaShape;
}

export function hasUsableSize({ width, height }: Size): boolean {
  return Math.min(width, height) >= MIN_AREA_SIDE_PIXELS;
}

export function clipToImage(document: MapDocument, rect: Rect): Rect {
  return intersectRects(getImageBounds(document), rect);
}

export function createTextOverlay(
  model: CanvasModel,
  id: string,
  point: Point,
  text: string,
): Overlay {
  const base = createOverlayBase(model, id, { shape: 'point', points: [point] });
  return { ...base, kind: 'text', text, fontPt: DEFAULT_TEXT_PT };
}

export function createSymbolOverlay(
  model: CanvasModel,
  id: string,
  point: Point,
  symbol: SymbolOverlay['symbol'],
): Overlay {
  const base = createOverlayBase(model, id, { shape: 'point', points: [point] });
  return { ...base, kind: 'symbol', symbol, rotation: 0 };
}

/** The overlay that the armed area tool makes from `points`. Null when they enclose nothing. */
export function createAreaOverlay(
  model: CanvasModel,
  view: EditorViewState,
  id: string,
  points: readonly Point[],
): Overlay | null {
  const shape = getDraftShape(view);
  const drawnBounds = getBoundingRect(points);
  const bounds = view.tool === 'puzzle' ? clipToImage(model.document, drawnBounds) : drawnBounds;
  if (!hasUsableSize(bounds)) return null;
  const base = createOverlayBase(model, id, {
    shape,
    points: shape === 'polygon' ? [...points] : getBoxPoints(bounds),
  });
  if (view.tool === 'mask') return { ...base, kind: 'mask', maskInvert: view.maskInvert };
  if (view.tool === 'outOfBounds') return { ...base, kind: 'outOfBounds' };
  return {
    ...base,
    kind: 'puzzle',
    puzzle: {
      src: bounds,
      dest: findPiecePosition(model, bounds),
      rotation: 0,
      mirrorH: false,
      mirrorV: false,
      zoom: 1,
      hideSource: false,
    },
  };
}

/** A new overlay belongs to the course being edited, or else to the master map. */
function createOverlayBase(model: CanvasModel, id: string, geometry: OverlayGeometry) {
  return { id, mapId: model.document.id, courseId: model.courseId, geometry };
}

/** A position beside `source`, on the page if possible. A piece over its source is invisible. */
function findPiecePosition({ page: { frame } }: CanvasModel, source: Rect): Point {
  const gap = PIECE_GAP_MM / frame.mmPerPixel;
  const centre = getRectCentre(source);
  const candidates = [
    translatePoint(centre, source.width + gap, 0),
    translatePoint(centre, -source.width - gap, 0),
    translatePoint(centre, 0, source.height + gap),
    translatePoint(centre, 0, -source.height - gap),
  ];
  const isOnPage = (candidate: Point) =>
    getRectCorners(createCentredRect(candidate, source)).every((corner) =>
      isPointInRect(corner, frame.imageRect),
    );
  return candidates.find(isOnPage) ?? translatePoint(centre, gap, gap);
}
