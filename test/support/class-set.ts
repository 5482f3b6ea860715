import { randomUUID } from 'node:crypto';

import { addGeneratedSet } from '@/core/class-set/add-generated-set';
import { generateClassSet } from '@/core/class-set/generate-class-set';
import { DEFAULT_REQUEST } from '@/core/class-set/request';
import { getCourseTotals } from '@/core/course/course-totals';
import { findDogLegControls } from '@/core/course/dog-leg';
import { resolveCourse } from '@/core/course/resolve-course';
import { findCrossingFraction } from '@/core/geometry/polyline';
import { sumNumbers } from '@/core/numbers';
import { createTranslator } from '@/locales/translator';

const ADD_OPTIONS = { generateId: randomUUID, translator: createTranslator('en') };

/** Generates a set and measures it on the resulting map, independently of the generator's tables. */
export function generateAndMeasure(site, requestFields = {}) {
  const generatedSet = generateClassSet(site, { ...DEFAULT_REQUEST, ...requestFields });
  const document = addGeneratedSet(site, generatedSet, ADD_OPTIONS);
  const courses = document.courses.map(({ id }) => resolveCourse(document, id));
  const lengths = courses.map((course) => getCourseTotals(document, course).lengthMetres);
  const orders = document.courses.map(({ controlIds }) => controlIds);
  const legs = courses.flatMap((course) => course.legs);
  const legKeys = legs
    .filter(({ from, to }) => from.kind === 'control' && to.kind === 'control')
    .map(({ from, to }) => [from.id, to.id].sort().join());
  const visitCounts = site.controls
    .filter(({ kind }) => kind === 'control')
    .map(({ id }) => countOccurrences(orders.flat(), id));
  return {
    document,
    orders,
    legs,
    lengths,
    violations: generatedSet.violations,
    lengthDeviation: getMaxDeviation(lengths),
    firstControlCount: new Set(orders.map(([firstId]) => firstId)).size,
    loadDifference: Math.max(...visitCounts) - Math.min(...visitCounts),
    maxLegUseCount: Math.max(...legKeys.map((key) => countOccurrences(legKeys, key))),
    dogLegCourseCount: courses.filter((course) => findDogLegControls(course).length > 0).length,
    crossingCourseCount: courses.filter(doesCourseCrossItself).length,
  };
}

/** As a fraction of `reference`, which defaults to the mean. */
export function getMaxDeviation(values, reference = sumNumbers(values) / values.length) {
  return Math.max(...values.map((value) => Math.abs(value / reference - 1)));
}

function countOccurrences(items, item) {
  return items.filter((other) => other === item).length;
}

function doesCourseCrossItself({ legs }) {
  return legs.some((a) =>
    legs.some((b) => findCrossingFraction(a.from, a.to, b.from, b.to) !== null),
  );
}
