import { getBoundingRect, inflateRect } from '@/core/geometry/rect';
import { getFitFactor, scaleSize } from '@/core/geometry/size';
import { formatVisitLabel } from '@/core/overprint/control-labels';
import type { PageContext } from '@/core/page/page-context';
import { findLargestFittingScale } from '@/core/page/round-scale';
import { formatScaleCaption } from '@/core/page/scale-block';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { Control } from '@/types/control';
import type { ExerciseOfKind } from '@/types/exercise';
import type { Size } from '@/types/geometry';
import type { Leg, Visit } from '@/types/resolved-course';

import { getCutOutArea, getCutOutBorderSize, type CutOut } from './cut-outs';
import { getExerciseLegs } from './exercise-legs';
import { convertMetresToPixels } from './exercise-scale';

/** Wide enough for the caption. */
const MIN_CARD_WIDTH_MM = 34;

/** One leg as the runner counts it: `legs` has several entries when it has crossing points. */
interface Stage {
  from: StageEnd;
  to: StageEnd;
  legs: Leg[];
}

interface StageEnd {
  control: Control;
  /** Undefined at a start or finish. */
  visit: Visit | undefined;
}

/** One card per leg, north up and at the course's scale unless the leg is too long for the sheet. */
export function createMemoryCards(
  context: PageContext,
  { marginMetres }: ExerciseOfKind<'memory'>,
): CutOut[] {
  const { resolved, frame, translator } = context;
  const margin = Math.max(
    convertMetresToPixels(context, marginMetres),
    resolved.layout.circleMm / frame.mmPerPixel,
  );
  const area = getCutOutArea(context);
  const border = getCutOutBorderSize(true);
  const maxMapSize = { width: area.width - border.width, height: area.height - border.height };

  const stages = listStages(context);
  return stages.map(({ from, to, legs }, index) => {
    const source = inflateRect(getBoundingRect(legs.flatMap((leg) => leg.points)), margin);
    const { zoom, scaleDenominator } = fitScale(context, source, maxMapSize);
    const mmPerPixel = frame.mmPerPixel * zoom;
    const labels = new Map(legs.map((leg) => [leg.to, '']));
    for (const { control, visit } of [from, to]) {
      labels.set(control, visit ? formatVisitLabel(context, visit) : '');
    }
    return {
      key: `leg-${index}`,
      caption: formatCaption(context, from, to, index === stages.length - 1),
      note: [formatScaleCaption(scaleDenominator, translator), resolved.course?.name].join(
        DETAIL_SEPARATOR,
      ),
      size: {
        width: Math.max(source.width * mmPerPixel + border.width, MIN_CARD_WIDTH_MM),
        height: source.height * mmPerPixel + border.height,
      },
      source,
      orientation: { rotation: 0, mirrorH: false, mirrorV: false, zoom },
      labels,
      legs,
    };
  });
}

function listStages({ resolved }: PageContext): Stage[] {
  const pendingVisits = [...resolved.visits];
  const takeVisit = (control: Control): StageEnd => {
    const index = pendingVisits.findIndex((visit) => visit.control === control);
    return { control, visit: index < 0 ? undefined : pendingVisits.splice(index, 1)[0] };
  };
  const stages: Stage[] = [];
  for (const leg of getExerciseLegs(resolved)) {
    const previous = stages.at(-1);
    if (previous && leg.from.kind === 'crossing') {
      previous.legs.push(leg);
      previous.to = takeVisit(leg.to);
    } else {
      const from = previous?.to.control === leg.from ? previous.to : takeVisit(leg.from);
      stages.push({ from, to: takeVisit(leg.to), legs: [leg] });
    }
  }
  return stages;
}

/** Reduces to a round scale when `source` (image pixels) would be larger than `maxSize` (mm). */
function fitScale({ document, frame }: PageContext, source: Size, maxSize: Size) {
  const { scaleDenominator, mmPerPixel } = frame;
  const { metresPerPixel } = document;
  const zoom = getFitFactor(source, maxSize) / mmPerPixel;
  if (zoom >= 1) return { zoom: 1, scaleDenominator };
  if (scaleDenominator === null || metresPerPixel === null) return { zoom, scaleDenominator };
  const groundSize = scaleSize(source, metresPerPixel);
  const reducedDenominator = findLargestFittingScale(groundSize, maxSize);
  return { zoom: scaleDenominator / reducedDenominator, scaleDenominator: reducedDenominator };
}

/** For example "Start – 1 (31)", where 31 is the code to check on arrival. */
function formatCaption(
  { translator, resolved }: PageContext,
  from: StageEnd,
  to: StageEnd,
  isLast: boolean,
): string {
  const formatEnd = ({ visit }: StageEnd, isFinish: boolean) =>
    visit
      ? String(visit.number ?? visit.participantCode)
      : translator.t(isFinish ? 'common.finish' : 'common.start');
  const fromName = formatEnd(from, false);
  const toName = formatEnd(to, isLast && to.control === resolved.finish);
  const code = to.visit?.number ? to.visit.participantCode : '';
  return code ? `${fromName} – ${toName} (${code})` : `${fromName} – ${toName}`;
}
