import { resolveCourse } from '@/core/course/resolve-course';
import { getDisplayCode } from '@/core/document/codes';
import type { PageContext } from '@/core/page/page-context';
import { MM_PER_POINT } from '@/core/page/paper';
import type { Shape, TextShape } from '@/types/scene';

import { formatSymbolPath } from './control-symbols';
import { placeSymbol, type PlacedSymbol } from './course-geometry';
import { buildCasing } from './overprint-paint';

const FAINT_COLOUR = '#7D7480';
const EDGE_MM = 0.25;
const CODE_SIZE_RATIO = 0.7;

/** The map's controls that the course does not use. They cut no legs and displace no numbers. */
export function placeOtherControls({ document, resolved, frame }: PageContext): PlacedSymbol[] {
  const usedControls = new Set(resolved.route);
  return resolveCourse(document, null)
    .route.filter((control) => !usedControls.has(control))
    .map((control) => placeSymbol(resolved, control, frame.imageToPaper, getDisplayCode(control)));
}

export function buildOtherControlShapes(
  { resolved: { layout } }: PageContext,
  symbols: readonly PlacedSymbol[],
): Shape[] {
  if (symbols.length === 0) return [];
  const data = symbols
    .map(({ control, centre }) => formatSymbolPath(control.kind, centre, layout.circleMm))
    .join('');
  const buildCode = ({ key, label, centre, radius }: PlacedSymbol): TextShape => ({
    kind: 'text',
    key,
    text: label,
    x: centre.x + radius,
    y: centre.y - radius / 2,
    fontSize: layout.numberPt * MM_PER_POINT * CODE_SIZE_RATIO,
    fill: FAINT_COLOUR,
    haloWidth: EDGE_MM,
  });
  return [
    buildCasing('other-controls-casing', data, layout.lineMm + 2 * EDGE_MM),
    { kind: 'path', key: 'other-controls', data, stroke: FAINT_COLOUR, strokeWidth: layout.lineMm },
    ...symbols.filter((symbol) => symbol.label !== '').map(buildCode),
  ];
}
