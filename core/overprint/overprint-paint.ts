import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import type { PageContext } from '@/core/page/page-context';
import { INK_BLACK, PAPER_WHITE } from '@/core/scene/colours';
import type { Matrix, Rect } from '@/types/geometry';
import type { ImageLayer, PathShape } from '@/types/scene';

/** No map detail is then darker than mid grey, so a copier keeps it apart from the course. */
const COPIER_IMAGE_OPACITY = 0.5;

/** The visible width of the white edge that keeps the overprint legible on a dark photo. */
const COPIER_EDGE_MM = 0.6;
const EDGE_MM = 0.15;

/** Thinner lines break up on a photocopy. */
const MIN_COPIER_LINE_MM = 0.5;

export function buildImageLayer(
  { copierMode }: PageContext,
  key: string,
  source: Rect,
  transform: Matrix,
): ImageLayer {
  const layer = { kind: 'image', key, source, transform } as const;
  return copierMode ? { ...layer, opacity: COPIER_IMAGE_OPACITY } : layer;
}

/** `colour` defaults to that of the course's legs. */
export function getInkColour({ copierMode, resolved }: PageContext, colour?: string): string {
  return copierMode ? INK_BLACK : (colour ?? resolved.course?.colour ?? DEFAULT_OVERPRINT_COLOUR);
}

function getLineWidth({ copierMode, resolved }: PageContext): number {
  return copierMode ? Math.max(resolved.layout.lineMm, MIN_COPIER_LINE_MM) : resolved.layout.lineMm;
}

export function getEdgeWidth({ copierMode }: PageContext): number {
  return copierMode ? COPIER_EDGE_MM : EDGE_MM;
}

export interface Stroke {
  key: string;
  data: string;
  colour: string;
  fill?: string;
  dash?: readonly number[];
}

/** Skips empty strokes. Each batch has one white casing, which lies under all of the batches. */
export function buildStrokeShapes(context: PageContext, ...batches: Stroke[][]): PathShape[] {
  const strokeWidth = getLineWidth(context);
  const casings: PathShape[] = [];
  const lines: PathShape[] = [];
  for (const batch of batches) {
    const strokes = batch.filter(({ data }) => data !== '');
    const [firstStroke] = strokes;
    if (!firstStroke) continue;
    const data = strokes.map((stroke) => stroke.data).join('');
    const casingWidth = strokeWidth + 2 * getEdgeWidth(context);
    casings.push(buildCasing(`${firstStroke.key}-casing`, data, casingWidth));
    for (const { colour, ...path } of strokes) {
      lines.push({ kind: 'path', ...path, stroke: colour, strokeWidth });
    }
  }
  return [...casings, ...lines];
}

export function buildCasing(key: string, data: string, strokeWidth: number): PathShape {
  return {
    kind: 'path',
    key,
    data,
    stroke: PAPER_WHITE,
    strokeWidth,
    lineCap: 'round',
    lineJoin: 'round',
  };
}
