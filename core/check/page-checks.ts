import { transformPoint } from '@/core/geometry/matrix';
import { getPolygonEdges, isPointInPolygon } from '@/core/geometry/polygon';
import { getDistanceToSegment } from '@/core/geometry/polyline';
import {
  getBoundingRect,
  getDistanceToRect,
  getRectCorners,
  isPointInRect,
} from '@/core/geometry/rect';
import { getSymbolRadius } from '@/core/page/control-symbols';
import { findCutOffControls } from '@/core/page/page-fit';
import { layOutPage } from '@/core/page/page-layout';
import type { Translator } from '@/locales/translator';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Finding, FindingKind } from '@/types/finding';
import type { Point } from '@/types/geometry';

const MM_PER_INCH = 25.4;
/** Below this resolution single pixels show at reading distance. */
const MIN_DOTS_PER_INCH = 100;

interface Circle {
  control: Control;
  centre: Point;
  radius: number;
}

export function checkPage(
  document: MapDocument,
  courseId: string | null,
  translator: Translator,
): Finding[] {
  const { context, title, descriptionPanel, pieces } = layOutPage(document, courseId, {
    translator,
    date: null,
  });
  const { frame, resolved } = context;
  const circles = [...new Set(resolved.route)].map((control) => ({
    control,
    centre: transformPoint(frame.imageToPaper, control),
    radius: getSymbolRadius(control.kind, resolved.layout.circleMm),
  }));

  const findings: Finding[] = [];
  const addFinding = (kind: FindingKind, controls: Control[]) => {
    if (controls.length === 0) return;
    findings.push({ kind, controlIds: controls.map(({ id }) => id), courseIds: [courseId] });
  };

  // Courses have frames of their own, so the all-controls page need not hold a large map.
  if (courseId !== null || document.courses.length === 0) {
    addFinding('offPage', findCutOffControls(document, courseId));
    const value = Math.round(MM_PER_INCH / frame.mmPerPixel);
    if (value < MIN_DOTS_PER_INCH) {
      const measurement = { value, limit: MIN_DOTS_PER_INCH };
      findings.push({ kind: 'coarseImage', controlIds: [], courseIds: [courseId], measurement });
    }
  }
  if (descriptionPanel)
    addFinding('underPanel', findCoveredControls(circles, getRectCorners(descriptionPanel.bounds)));
  if (title) addFinding('underTitle', findCoveredControls(circles, getRectCorners(title.bounds)));
  for (const { outline, source } of pieces) {
    // A piece repeats the circles of its own source area, so it does not hide them.
    const controls = findCoveredControls(circles, outline);
    addFinding(
      'underPiece',
      controls.filter((control) => !isPointInRect(control, source)),
    );
  }
  return findings;
}

function findCoveredControls(circles: Circle[], outline: readonly Point[]): Control[] {
  const bounds = getBoundingRect(outline);
  return circles
    .filter(({ centre, radius }) => getDistanceToRect(centre, bounds) < radius)
    .filter(
      ({ centre, radius }) =>
        isPointInPolygon(centre, outline) ||
        getPolygonEdges(outline).some(
          ([from, to]) => getDistanceToSegment(centre, from, to) < radius,
        ),
    )
    .map(({ control }) => control);
}
