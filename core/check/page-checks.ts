import { invertMatrix, transformPoints } from '@/core/geometry/matrix';
import { getDistanceToOutline, isPointInPolygon } from '@/core/geometry/polygon';
import { getBoundingRect, getRectCorners, inflateRect, isPointInRect } from '@/core/geometry/rect';
import { getSymbolRadius } from '@/core/overprint/control-symbols';
import type { PlacedBlock } from '@/core/page/blocks';
import { createPageContext, type PageContext } from '@/core/page/page-context';
import { findCutOffControls } from '@/core/page/page-fit';
import { layOutPriorityItems } from '@/core/page/page-layout';
import { MM_PER_INCH } from '@/core/page/paper';
import type { Translator } from '@/locales/translator';
import type { Control, ControlKind } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Finding, FindingKind } from '@/types/finding';
import type { Point } from '@/types/geometry';

/** Below this resolution single pixels show at reading distance. */
const MIN_DOTS_PER_INCH = 100;

export function checkPage(
  document: MapDocument,
  courseId: string | null,
  translator: Translator,
): Finding[] {
  const context = createPageContext(document, courseId, { translator, date: null });
  const findings: Finding[] = [];
  const addFinding = (kind: FindingKind, controls: Control[]) => {
    if (controls.length === 0) return;
    findings.push({ kind, controlIds: controls.map(({ id }) => id), courseIds: [courseId] });
  };

  // Courses have frames of their own, so the all-controls page need not hold a large map.
  if (courseId !== null || document.courses.length === 0) {
    addFinding('offPage', findCutOffControls(document, courseId));
    const value = Math.round(MM_PER_INCH / context.frame.mmPerPixel);
    if (value < MIN_DOTS_PER_INCH) {
      const measurement = { value, limit: MIN_DOTS_PER_INCH };
      findings.push({ kind: 'coarseImage', controlIds: [], courseIds: [courseId], measurement });
    }
  }

  const findControlsUnder = (placed: PlacedBlock | null) =>
    placed ? findCoveredControls(context, getRectCorners(placed.bounds)) : [];
  // Legs are costly to place. They affect which controls a title covers, but not whether it does.
  const { title, descriptionPanel, pieces } = layOutPriorityItems(context, []);
  if (findControlsUnder(title).length > 0) {
    addFinding('underTitle', findControlsUnder(layOutPriorityItems(context).title));
  }
  addFinding('underPanel', findControlsUnder(descriptionPanel));
  for (const { outline, source } of pieces) {
    // A piece repeats the circles of its own source area, so it does not hide them.
    const isHidden = (control: Control) => !isPointInRect(control, source);
    addFinding('underPiece', findCoveredControls(context, outline).filter(isHidden));
  }
  return findings;
}

/** Works in image pixels, because transforming the outline is cheaper than every control. */
function findCoveredControls(
  { frame, resolved }: PageContext,
  paperOutline: readonly Point[],
): Control[] {
  const paperToImage = invertMatrix(frame.imageToPaper);
  const outline = transformPoints(paperToImage, paperOutline);
  const getRadius = (kind: ControlKind) =>
    getSymbolRadius(kind, resolved.layout.circleMm) / frame.mmPerPixel;
  // The start is the largest symbol.
  const searchArea = inflateRect(getBoundingRect(outline), getRadius('start'));
  const candidates = new Set(
    resolved.route.filter((control) => isPointInRect(control, searchArea)),
  );
  return [...candidates].filter(
    (control) =>
      isPointInPolygon(control, outline) ||
      getDistanceToOutline(control, outline) < getRadius(control.kind),
  );
}
