import fc from 'fast-check';

import { buildSite } from '@/test/fixtures/sites';
import { generateAndMeasure } from '@/test/support/class-set';

const CASES = ['middle', 'corner'].flatMap((startPosition) => [
  { courseCount: 15, controlsPerCourse: 6, controlCount: 20, startPosition },
  { courseCount: 30, controlsPerCourse: 8, controlCount: 30, startPosition },
]);

function listViolatedConstraints(set) {
  const courseCount = set.orders.length;
  const isViolated = {
    unequalLengths: set.lengthDeviation > 0.01,
    unevenLoad: set.loadDifference > 3,
    sharedFirstControls: set.firstControlCount < courseCount,
    sharedLegs: set.maxLegUseCount > 2,
    dogLegs: set.dogLegCourseCount > 0,
    crossings: set.crossingCourseCount > courseCount / 10,
  };
  return Object.keys(isViolated).filter((kind) => isViolated[kind]);
}

describe.each(CASES)(
  '$courseCount courses of $controlsPerCourse from $controlCount controls, start in the $startPosition',
  ({ controlCount, startPosition, ...request }) => {
    const checkRandomSites = (shape, numRuns, checkSet) =>
      fc.assert(
        fc.property(fc.noShrink(fc.nat()), (seed) => {
          const site = buildSite({ seed, shape, controlCount, startPosition });
          checkSet(generateAndMeasure(site, { ...request, seed }));
        }),
        { seed: 1, numRuns },
      );

    test('a uniform site satisfies every constraint', () => {
      checkRandomSites('uniform', 4, (set) => expect(listViolatedConstraints(set)).toEqual([]));
    });

    test.each(['clustered', 'thin'])('a %s site reports exactly its violations', (shape) => {
      checkRandomSites(shape, 1, (set) => {
        expect(set.violations.map(({ kind }) => kind)).toEqual(listViolatedConstraints(set));
      });
    });
  },
);
