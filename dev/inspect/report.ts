import { checkMap } from '@/core/check/check-map';
import { describeFinding } from '@/core/check/describe-finding';
import { getCourseTotals } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';

import type { OpenedMap } from './open-file';

export function buildReport(maps: OpenedMap[], translator: Translator) {
  return {
    courses: maps.flatMap(({ document }) => measureCourses(document)),
    findings: maps.flatMap(({ document, warnings }) => [
      ...warnings,
      ...checkMap(document, translator).map((finding) =>
        describeFinding(document, finding, translator),
      ),
    ]),
  };
}

export function measureCourses(document: MapDocument) {
  return document.courses.map(({ id, name }) => {
    const resolved = resolveCourse(document, id);
    const { lengthMetres, minutes } = getCourseTotals(document, resolved);
    return {
      name,
      codes: resolved.visits.map(({ code }) => code),
      legsM: resolved.legs.map((leg) => leg.lengthMetres),
      lengthM: lengthMetres,
      minutes,
    };
  });
}
