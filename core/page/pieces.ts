import { getImageBounds } from '@/core/document/image-extent';
import {
  composeMatrices,
  createRotation,
  createScaling,
  createTranslation,
  transformPoint,
  transformPoints,
} from '@/core/geometry/matrix';
import { intersectPolygonSets } from '@/core/geometry/polygon-set';
import { getRectCentre, getRectCorners, intersectRects, isPointInRect } from '@/core/geometry/rect';
import { placeSymbol, type PlacedSymbol } from '@/core/overprint/course-geometry';
import { buildImageLayer } from '@/core/overprint/overprint-paint';
import { INK_BLACK, PAPER_WHITE } from '@/core/scene/colours';
import { formatPolygonPath, formatPolygonSetPath } from '@/core/scene/path-data';
import type { Matrix, Point, Rect } from '@/types/geometry';
import type { PuzzleSettings } from '@/types/overlay';
import type { SceneLayer, Shape } from '@/types/scene';

import { buildMaskShapes, getHiddenArea } from './masks';
import type { PageContext } from './page-context';

const EDGE_WIDTH_MM = 0.25;

/** A rectangle of the image that is drawn again elsewhere: a puzzle piece or a memory card. */
export interface Piece {
  /** The overlay's id, when the piece is an overlay. */
  key: string;
  /** Image pixels. */
  source: Rect;
  imageToPaper: Matrix;
  /** Paper millimetres. */
  outline: Point[];
  /** A course's piece hides what the master map's masks hide. */
  respectsMapMasks: boolean;
}

export type PieceOrientation = Pick<PuzzleSettings, 'rotation' | 'mirrorH' | 'mirrorV' | 'zoom'>;

/** Mirrors, zooms, then rotates `source` about its centre, which lands on `paperCentre`. */
export function getPieceTransform(
  source: Rect,
  { rotation, mirrorH, mirrorV, zoom }: PieceOrientation,
  mmPerPixel: number,
  paperCentre: Point,
): Matrix {
  const sourceCentre = getRectCentre(source);
  const scale = zoom * mmPerPixel;
  return composeMatrices(
    createTranslation(-sourceCentre.x, -sourceCentre.y),
    createScaling(mirrorH ? -scale : scale, mirrorV ? -scale : scale),
    createRotation(rotation),
    createTranslation(paperCentre.x, paperCentre.y),
  );
}

export function createPiece(fields: Omit<Piece, 'outline'>): Piece {
  const corners = getRectCorners(fields.source);
  return {
    ...fields,
    outline: transformPoints(fields.imageToPaper, corners),
  };
}

export function placeOverlayPieces({ overlays, frame }: PageContext): Piece[] {
  return overlays
    .filter((overlay) => overlay.kind === 'puzzle')
    .map(({ id, courseId, puzzle }) => {
      const paperCentre = transformPoint(frame.imageToPaper, puzzle.dest);
      return createPiece({
        key: id,
        source: puzzle.src,
        imageToPaper: getPieceTransform(puzzle.src, puzzle, frame.mmPerPixel, paperCentre),
        respectsMapMasks: courseId !== null,
      });
    });
}

/** Repeats on `piece` those of `symbols` whose control lies in its source. */
export function repeatSymbolsOnPiece(
  { resolved }: PageContext,
  piece: Piece,
  symbols: readonly PlacedSymbol[],
): PlacedSymbol[] {
  return symbols
    .filter(({ control }) => isPointInRect(control, piece.source))
    .map(({ control, label }) => ({
      ...placeSymbol(resolved, control, piece.imageToPaper, label),
      key: `${piece.key}/${control.id}`,
      manualOffset: null,
    }));
}

/** White backings (the image may be transparent), the images, then the map's masks and the edges. */
export function buildPieceLayers(
  context: PageContext,
  key: string,
  pieces: readonly Piece[],
): SceneLayer[] {
  if (pieces.length === 0) return [];
  const data = formatPolygonSetPath(pieces.map((piece) => piece.outline));
  // A mirrored outline runs the other way, and would cancel an overlapping one in a single path.
  const backings = pieces.map((piece): Shape => ({
    kind: 'path',
    key: piece.key,
    data: formatPolygonPath(piece.outline),
    fill: PAPER_WHITE,
  }));
  const edges: Shape = {
    kind: 'path',
    key: 'edges',
    data,
    stroke: INK_BLACK,
    strokeWidth: EDGE_WIDTH_MM,
  };
  return [
    { kind: 'shapes', key: `${key}-backings`, shapes: backings },
    ...buildPieceImages(context, pieces),
    { kind: 'shapes', key: `${key}-edges`, shapes: [...buildPieceMasks(context, pieces), edges] },
  ];
}

function buildPieceImages(context: PageContext, pieces: readonly Piece[]): SceneLayer[] {
  const imageBounds = getImageBounds(context.document);
  return pieces
    .map(({ key, source, imageToPaper }) =>
      buildImageLayer(context, `piece-${key}`, intersectRects(source, imageBounds), imageToPaper),
    )
    .filter(({ source }) => source.width > 0 && source.height > 0);
}

function buildPieceMasks({ document }: PageContext, pieces: readonly Piece[]): Shape[] {
  const hiddenByMap = getHiddenArea(document, null);
  return pieces
    .filter((piece) => piece.respectsMapMasks && hiddenByMap.length > 0)
    .flatMap(({ key, source, imageToPaper }) => {
      const hiddenArea = intersectPolygonSets(hiddenByMap, [getRectCorners(source)]);
      return buildMaskShapes(key, hiddenArea, imageToPaper);
    });
}
