import { getPrintFrame } from '@/core/page/print-frame';
import { getNextSmallerScale } from '@/core/page/round-scale';
import type { PackSettings, PrintContext } from '@/types/export';

import { listHandoutExceptions, planHandout } from './handout';
import { applyPackSettings } from './pack-document';

/** Beyond this, the circles cover the detail that they mark. */
const MAX_REDUCTION_FACTOR = 4;

/**
 * The largest round scale below the courses' own at which every handout is laid out as `settings`
 * ask. `scaleDenominator` is null when the map is uncalibrated or no such scale exists.
 */
export function* findPackScale(
  settings: PackSettings,
  context: PrintContext,
): Generator<void, Pick<PackSettings, 'scaleDenominator'>, undefined> {
  const { document } = context;
  const ownDenominators = settings.courseIds.flatMap(
    (courseId) => getPrintFrame(document, courseId).scaleDenominator ?? [],
  );
  if (ownDenominators.length === 0) return { scaleDenominator: null };

  const maxDenominator = MAX_REDUCTION_FACTOR * Math.max(...ownDenominators);
  let scaleDenominator = getNextSmallerScale(Math.min(...ownDenominators));
  while (scaleDenominator <= maxDenominator) {
    if (yield* doAllHandoutsFit({ ...settings, scaleDenominator }, context)) {
      return { scaleDenominator };
    }
    scaleDenominator = getNextSmallerScale(scaleDenominator);
  }
  return { scaleDenominator: null };
}

function* doAllHandoutsFit(settings: PackSettings, context: PrintContext) {
  const document = applyPackSettings(context.document, settings);
  for (const courseId of settings.courseIds) {
    const handout = planHandout(courseId, settings, { ...context, document });
    yield;
    if (listHandoutExceptions(handout, settings).length > 0) return false;
  }
  return true;
}
