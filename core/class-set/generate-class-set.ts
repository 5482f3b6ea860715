import { createRandomSource } from '@/core/random';
import type { ClassSetRequest, GeneratedSet } from '@/types/class-set';
import type { MapDocument } from '@/types/document';

import { LENGTH_TOLERANCES } from './costs';
import { getDraftControls } from './draft-course';
import { buildLegGraph } from './leg-graph';
import { planLineCourses } from './line-courses';
import { planCourses } from './request';
import { selectSite } from './site';
import { planStarRotation } from './star-rotation';
import {
  findDuplicateViolations,
  findLineViolations,
  findStarViolations,
  findTargetViolations,
} from './violations';

/**
 * A resumable computation: each `next()` does a few milliseconds of work and yields the progress
 * from 0 to 1. The result depends only on the arguments, on every JavaScript engine.
 */
export function* generateClassSetInSteps(
  document: MapDocument,
  request: ClassSetRequest,
): Generator<number, GeneratedSet> {
  const random = createRandomSource(request.seed);
  const site = selectSite(document, request, random);
  const isStar = request.kind === 'starRotation';
  const graph = yield* buildLegGraph(document, site, { hasInnerLegs: !isStar });
  const plans = planCourses(request, site.controls.length);
  const targetLength = site.targetPixels && site.targetPixels * graph.unitsPerPixel;

  const lengthTolerance = LENGTH_TOLERANCES[request.kind];
  const courses = isStar
    ? yield* planStarRotation(graph, plans, targetLength, random)
    : yield* planLineCourses(graph, plans, targetLength, lengthTolerance, random);
  const findViolations = isStar ? findStarViolations : findLineViolations;
  const violations = [
    ...findTargetViolations(courses, targetLength),
    ...findViolations(graph, courses, lengthTolerance),
    ...findDuplicateViolations(courses),
  ];
  if (site.controls.length < request.controlsPerCourse) {
    violations.unshift({ kind: 'fewerControls', count: site.controls.length });
  }
  return {
    kind: request.kind,
    startId: site.start?.id ?? null,
    finishId: site.finish?.id ?? null,
    courses: courses.map((course) => ({
      tier: course.tier,
      controlIds: getDraftControls(course).flatMap(({ control }) => control?.id ?? []),
    })),
    violations,
  };
}

export function generateClassSet(document: MapDocument, request: ClassSetRequest): GeneratedSet {
  const steps = generateClassSetInSteps(document, request);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
