import { getBoundingRect } from '@/core/geometry/rect';
import { placeLeg, placeSymbol } from '@/core/overprint/course-geometry';
import { buildMapSymbolShapes } from '@/core/overprint/map-symbols';
import { buildOverprint } from '@/core/overprint/overprint';
import { buildBlockShape, placeBlockAt, type PlacedBlock } from '@/core/page/blocks';
import type { PageContext } from '@/core/page/page-context';
import {
  buildPieceLayers,
  createPiece,
  getPieceTransform,
  type Piece,
  type PieceOrientation,
} from '@/core/page/pieces';
import { createScaleBlock } from '@/core/page/scale-block';
import { createTitleBlock } from '@/core/page/text-blocks';
import { INK_BLACK, INK_GREY, PAPER_WHITE } from '@/core/scene/colours';
import { formatRectPath } from '@/core/scene/path-data';
import { fitText } from '@/core/scene/text-metrics';
import type { Control } from '@/types/control';
import type { Rect, Size } from '@/types/geometry';
import type { Leg } from '@/types/resolved-course';
import type { Scene, SceneLayer, Shape } from '@/types/scene';

const HEADER_GAP_MM = 2;
const PADDING_MM = 2;
const CAPTION = { fontSize: 4.5, height: 4.5, baseline: 5.1 };
const NOTE = { fontSize: 2.6, height: 3 };
const CUT_LINE = { stroke: INK_GREY, strokeWidth: 0.1 };

/** A captioned cut-out of the map: a memory card or a lettered puzzle piece. */
export interface CutOut {
  key: string;
  /** Printed above the map. */
  caption: string;
  /** Printed below the map; may be empty. */
  note: string;
  /** Paper millimetres, including the texts and the padding. */
  size: Size;
  /** Image pixels. */
  source: Rect;
  orientation: PieceOrientation;
  /** The controls to draw, with their labels. */
  labels: Map<Control, string>;
  legs: Leg[];
}

export interface PlacedCutOut {
  cutOut: CutOut;
  bounds: Rect;
}

/** How much larger than its map a cut-out is. */
export function getCutOutBorderSize(hasNote: boolean): Size {
  const textHeight = CAPTION.height + (hasNote ? NOTE.height : 0);
  return { width: 2 * PADDING_MM, height: 2 * PADDING_MM + textHeight };
}

/** The part of a sheet below its header. */
export function getCutOutArea(context: PageContext): Rect {
  const { printableArea: area } = context;
  const headerHeight = Math.max(...placeHeader(context).map(({ bounds }) => bounds.height));
  const offset = headerHeight + HEADER_GAP_MM;
  return { ...area, y: area.y + offset, height: area.height - offset };
}

/**
 * Fills sheets row by row, edge to edge so that one cut serves two. Each of `cutOuts` must fit in
 * `getCutOutArea`.
 */
export function buildCutOutSheets(context: PageContext, cutOuts: readonly CutOut[]): Scene[] {
  const shapes = placeHeader(context).map((block) => buildBlockShape(block, false));
  return arrangeOnSheets(cutOuts, getCutOutArea(context)).map((placedCutOuts) => ({
    ...context.size,
    layers: [
      { kind: 'shapes', key: 'blocks', shapes },
      ...buildCutOutLayers(context, placedCutOuts),
    ],
  }));
}

export function buildCutOutLayers(
  context: PageContext,
  placedCutOuts: readonly PlacedCutOut[],
): SceneLayer[] {
  const entries = placedCutOuts.map((placed) => ({ placed, piece: placePiece(context, placed) }));
  const data = placedCutOuts.map(({ bounds }) => formatRectPath(bounds)).join('');
  const contents = entries.map(({ placed, piece }) => buildContent(context, placed, piece));
  return [
    {
      kind: 'shapes',
      key: 'cut-out-borders',
      shapes: [{ kind: 'path', data, fill: PAPER_WHITE, ...CUT_LINE }],
    },
    ...buildPieceLayers(
      context,
      'cut-outs',
      entries.map(({ piece }) => piece),
    ),
    { kind: 'shapes', key: 'cut-out-contents', shapes: contents },
  ];
}

function placeHeader(context: PageContext): PlacedBlock[] {
  const { printableArea: area } = context;
  const scale = placeBlockAt(createScaleBlock(context), { x: Infinity, y: area.y }, area);
  const titleArea = { ...area, width: area.width - scale.bounds.width, height: area.height / 8 };
  return [placeBlockAt(createTitleBlock(context), area, titleArea), scale];
}

function arrangeOnSheets(cutOuts: readonly CutOut[], area: Rect): PlacedCutOut[][] {
  const sheets: PlacedCutOut[][] = [];
  let y = Infinity;
  for (const row of packIntoRows(cutOuts, area.width)) {
    if (y + row.height > area.y + area.height) {
      sheets.push([]);
      y = area.y;
    }
    let { x } = area;
    for (const cutOut of row.cutOuts) {
      sheets.at(-1)?.push({ cutOut, bounds: { x, y, ...cutOut.size } });
      x += cutOut.size.width;
    }
    y += row.height;
  }
  return sheets;
}

/** First fit by decreasing height. Cut-outs of equal size keep their order. */
function packIntoRows(cutOuts: readonly CutOut[], maxWidth: number) {
  const rows: (Size & { cutOuts: CutOut[] })[] = [];
  for (const cutOut of [...cutOuts].sort((a, b) => b.size.height - a.size.height)) {
    const row = rows.find(({ width }) => width + cutOut.size.width <= maxWidth);
    if (row) {
      row.cutOuts.push(cutOut);
      row.width += cutOut.size.width;
    } else {
      rows.push({ ...cutOut.size, cutOuts: [cutOut] });
    }
  }
  return rows;
}

function placePiece({ frame }: PageContext, { cutOut, bounds }: PlacedCutOut): Piece {
  const { key, source, orientation, note } = cutOut;
  const centre = {
    x: bounds.x + bounds.width / 2,
    y: bounds.y + (bounds.height + CAPTION.height - (note ? NOTE.height : 0)) / 2,
  };
  const imageToPaper = getPieceTransform(source, orientation, frame.mmPerPixel, centre);
  return createPiece({ key, source, imageToPaper, respectsMapMasks: true });
}

function buildContent(context: PageContext, { cutOut, bounds }: PlacedCutOut, piece: Piece): Shape {
  const { imageToPaper } = piece;
  const mapArea = getBoundingRect(piece.outline);
  const geometry = {
    symbols: [...cutOut.labels].map(([control, label]) => ({
      ...placeSymbol({ ...context.resolved, legs: cutOut.legs }, control, imageToPaper, label),
      manualOffset: null,
    })),
    legs: cutOut.legs.map((leg) => placeLeg(leg, imageToPaper)),
  };
  const buildText = (text: string, y: number, fontSize: number, bold: boolean): Shape => ({
    kind: 'text',
    ...fitText(text, bounds.width - 2 * PADDING_MM, fontSize, bold),
    x: bounds.x + PADDING_MM,
    y: bounds.y + y,
    bold,
    fill: INK_BLACK,
  });
  const shapes = [
    ...buildMapSymbolShapes(context, imageToPaper, mapArea),
    ...buildOverprint(context, geometry, mapArea).shapes,
    buildText(cutOut.caption, CAPTION.baseline, CAPTION.fontSize, true),
  ];
  if (cutOut.note) {
    shapes.push(buildText(cutOut.note, bounds.height - PADDING_MM, NOTE.fontSize, false));
  }
  return { kind: 'group', key: cutOut.key, shapes };
}
