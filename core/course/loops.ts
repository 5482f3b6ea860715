import { findControl } from '@/core/document/queries';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

/** A run of visits that can be exchanged with the course's other loops. */
export interface Loop {
  /** Range in `Course.controlIds`; `endIndex` is exclusive. */
  startIndex: number;
  endIndex: number;
  controlIds: string[];
}

export interface LoopGroup {
  /** A butterfly's loops enter and exit at one hub; a phi loop's branches use two controls. */
  entryId: string;
  exitId: string;
  loops: Loop[];
}

/** The largest group of exchangeable loops, or null when the course has fewer than two. */
export function findLoopGroup(document: MapDocument, course: Course): LoopGroup | null {
  if (course.mode !== 'line') return null;
  const routeIds = [course.startId, ...course.controlIds, course.finishId];
  const repeatedIds = getRepeatedIds(routeIds).filter(
    (id) => findControl(document, id)?.postState !== 'outOfUse',
  );
  const groups = repeatedIds
    .flatMap((entryId) =>
      repeatedIds.map((exitId) => ({ entryId, exitId, loops: findLoops(course, entryId, exitId) })),
    )
    .filter(({ loops }) => new Set(loops.map((loop) => loop.controlIds.join())).size >= 2);
  return groups.sort((a, b) => b.loops.length - a.loops.length)[0] ?? null;
}

function getRepeatedIds(routeIds: readonly (string | null)[]): string[] {
  const ids = routeIds.filter((id) => id !== null);
  return [...new Set(ids.filter((id, index) => ids.indexOf(id) < index))];
}

function findLoops(course: Course, entryId: string, exitId: string): Loop[] {
  const loops: Loop[] = [];
  let startIndex = course.startId === entryId ? 0 : null;
  [...course.controlIds, course.finishId].forEach((controlId, index) => {
    if (controlId === exitId && startIndex !== null) {
      const controlIds = course.controlIds.slice(startIndex, index);
      if (controlIds.length > 0) loops.push({ startIndex, endIndex: index, controlIds });
      startIndex = null;
    }
    if (controlId === entryId) startIndex = index + 1;
  });
  return loops;
}
