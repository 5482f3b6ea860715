import { resolveCourse } from '@/core/course/resolve-course';
import { getActiveExercise } from '@/core/exercise/active-exercise';
import type { MapDocument } from '@/types/document';
import type { MapPage, MapPageOptions } from '@/types/map-page';
import type { Scene } from '@/types/scene';

import { buildMapPage } from './map-page';

/** All the map sheets that one participant gets. Memory cards and puzzles may need several. */
export function buildCourseScenes(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): Scene[] {
  return listPageScenes(buildMapPage(document, courseId, options));
}

/** The coach's page, or null when the course has no exercise. */
export function buildSolutionScene(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): Scene | null {
  if (!getActiveExercise(resolveCourse(document, courseId))) return null;
  return buildMapPage(document, courseId, { ...options, audience: 'setter', showSolution: true })
    .scene;
}

export function listPageScenes({ scene, extraScenes }: MapPage): [Scene, ...Scene[]] {
  return [scene, ...extraScenes];
}
