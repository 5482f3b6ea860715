import {
  composeMatrices,
  createRotation,
  createTranslation,
  transformPoint,
  transformPoints,
} from '@/core/geometry/matrix';
import { getRectCorners, intersectRects } from '@/core/geometry/rect';
import { getInkColour } from '@/core/overprint/overprint-paint';
import { INK_BLACK } from '@/core/scene/colours';
import { formatHatchPath } from '@/core/scene/hatching';
import { formatCirclePath, formatPolygonPath } from '@/core/scene/path-data';
import { CAP_HEIGHT_RATIO } from '@/core/scene/text-metrics';
import type { Point } from '@/types/geometry';
import type { NorthSettings } from '@/types/layout';
import type { Shape } from '@/types/scene';

import { BACKGROUND_PAINT, type Block } from './blocks';
import type { PageContext } from './page-context';
import { roundUpToSeries } from './round-scale';

const LINE_COLOUR = '#0086CB';
const LINE_WIDTH_MM = 0.18;
const MIN_LINE_SPACING_MM = 20;
const SPACING_MANTISSAS = [1, 1.5, 2, 2.5, 3, 5];

/** Millimetres from the centre of the arrow's disc, with north up. */
const DISC_RADIUS_MM = 7;
const ARROW_OUTLINE: Point[] = [
  { x: 0, y: -2.2 },
  { x: 2.2, y: 5.2 },
  { x: 0, y: 3.6 },
  { x: -2.2, y: 5.2 },
];
const LETTER_CENTRE: Point = { x: 0, y: -4.3 };
const LETTER_SIZE_MM = 3.8;

/** Corridors and windows hide the image's own north lines, so they may add ours to one course. */
function getNorthStyle({ document, exercise }: PageContext): NorthSettings['style'] {
  const hidesImage = exercise?.kind === 'corridor' || exercise?.kind === 'windows';
  return hidesImage && exercise.showNorthLines ? 'lines' : document.north.style;
}

/** The lines are a round ground distance apart: 300 m at 1:15000, 100 m at 1:5000. */
export function buildNorthLines(context: PageContext): Shape[] {
  const { document, frame, imageArea, printableArea } = context;
  if (getNorthStyle(context) !== 'lines') return [];
  const metresPerMm = (frame.scaleDenominator ?? 1000) / 1000;
  const spacing =
    roundUpToSeries(MIN_LINE_SPACING_MM * metresPerMm, SPACING_MANTISSAS) / metresPerMm;
  const outline = getRectCorners(intersectRects(imageArea, printableArea));
  const data = formatHatchPath([outline], document.north.angleDegrees, spacing);
  const stroke = getInkColour(context, LINE_COLOUR);
  return [{ kind: 'path', key: 'north-lines', data, stroke, strokeWidth: LINE_WIDTH_MM }];
}

/** North lines get the arrow too, since lines alone do not say which end is north. */
export function createNorthArrowBlock(context: PageContext): Block | null {
  const { document, translator } = context;
  if (getNorthStyle(context) === 'none') return null;
  const centre = { x: DISC_RADIUS_MM, y: DISC_RADIUS_MM };
  const transform = composeMatrices(
    createRotation(document.north.angleDegrees),
    createTranslation(centre.x, centre.y),
  );
  const buildShapes = (): Shape[] => {
    const arrow = transformPoints(transform, ARROW_OUTLINE);
    const letterCentre = transformPoint(transform, LETTER_CENTRE);
    return [
      { kind: 'path', data: formatCirclePath(centre, DISC_RADIUS_MM), ...BACKGROUND_PAINT },
      { kind: 'path', data: formatPolygonPath(arrow), fill: INK_BLACK },
      {
        kind: 'text',
        text: translator.t('page.north'),
        x: letterCentre.x,
        y: letterCentre.y + (LETTER_SIZE_MM * CAP_HEIGHT_RATIO) / 2,
        anchor: 'middle',
        fontSize: LETTER_SIZE_MM,
        bold: true,
        fill: INK_BLACK,
      },
    ];
  };
  const size = { width: 2 * DISC_RADIUS_MM, height: 2 * DISC_RADIUS_MM };
  return { key: 'north-arrow', size, buildShapes };
}
