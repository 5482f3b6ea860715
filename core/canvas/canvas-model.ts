import { resolveCourse } from '@/core/course/resolve-course';
import { getImageBounds } from '@/core/document/image-extent';
import { getBoundingRect, getRectCorners, inflateRect } from '@/core/geometry/rect';
import { buildMapPage } from '@/core/page/map-page';
import { getCourseBounds, getPrintFrame } from '@/core/page/print-frame';
import type { Translator } from '@/locales/translator';
import type { Control, ControlKind } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { CanvasModel, EditorTool, EditorViewState } from '@/types/editor';
import type { Point, Rect } from '@/types/geometry';

/** Paper millimetres. Includes the number and surroundings of the outermost controls. */
const COURSE_VIEW_MARGIN_MM = 20;

export function isControlTool(tool: EditorTool | null): tool is ControlKind {
  return tool === 'control' || tool === 'start' || tool === 'finish' || tool === 'crossing';
}

/** A control tool also shows them, so the setter reuses a control instead of duplicating it. */
export function shouldShowOtherControls(view: EditorViewState): boolean {
  return view.activeCourseId !== null && (view.isAddingVisits || isControlTool(view.tool));
}

export function buildCanvasModel(
  document: MapDocument,
  activeCourseId: string | null,
  options: { translator: Translator; showOtherControls: boolean; date: Date | null },
): CanvasModel {
  const resolved = resolveCourse(document, activeCourseId);
  const courseId = resolved.course?.id ?? null;
  const page = buildMapPage(document, courseId, { ...options, isEditing: true });
  return { document, courseId, resolved, page };
}

/** Image pixels: the image together with the page. */
export function getCanvasBounds(document: MapDocument, courseId: string | null): Rect {
  const { imageRect } = getPrintFrame(document, courseId);
  return getBoundingRect([getImageBounds(document), imageRect].flatMap(getRectCorners));
}

/** Image pixels: the course and its surroundings, or the image when the course is empty. */
export function getCourseViewRect(document: MapDocument, courseId: string | null): Rect {
  const resolved = resolveCourse(document, courseId);
  const bounds = getCourseBounds(resolved);
  if (!bounds || resolved.visits.length === 0) return getImageBounds(document);
  return inflateRect(bounds, COURSE_VIEW_MARGIN_MM / getPrintFrame(document, courseId).mmPerPixel);
}

export function convertToImagePoint({ page: { frame } }: CanvasModel, paperPoint: Point): Point {
  return {
    x: frame.imageRect.x + paperPoint.x / frame.mmPerPixel,
    y: frame.imageRect.y + paperPoint.y / frame.mmPerPixel,
  };
}

/** Image pixels. */
export function getCircleRadius({ resolved, page }: CanvasModel): number {
  return resolved.layout.circleMm / 2 / page.frame.mmPerPixel;
}

/** No page prints these, but the master map's canvas still shows them. */
export function getOutOfUseControls({ document, courseId }: CanvasModel): Control[] {
  if (courseId !== null) return [];
  return document.controls.filter((control) => control.postState === 'outOfUse');
}
