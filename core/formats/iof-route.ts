import type { Control, ControlKind } from '@/types/control';
import type { Leg, ResolvedCourse } from '@/types/resolved-course';

import { getExportedFinish } from './iof-controls';

/** One CourseControl element. */
export interface RouteStop {
  control: Control;
  kind: ControlKind;
  /** The leg that arrives here. */
  leg: Leg | undefined;
}

/** The route as it is run, so a star returns to its start after every control. */
export function listRouteStops(resolved: ResolvedCourse): RouteStop[] {
  const { mode, route, legs, start } = resolved;
  const stops =
    mode === 'star' && start
      ? [createStop(start), ...legs.flatMap(createOutAndBackStops)]
      : route.map((control, index) => createStop(control, legs[index - 1]));

  const finish = getExportedFinish(resolved);
  if (!finish) return stops;
  const endsAtFinish = stops.at(-1)?.control === finish && stops.length > 1;
  const lastLeg = endsAtFinish ? stops.pop()?.leg : undefined;
  return [...stops, { control: finish, kind: 'finish', leg: lastLeg }];
}

function createStop(control: Control, leg?: Leg): RouteStop {
  return { control, kind: control.kind, leg };
}

function createOutAndBackStops(leg: Leg): RouteStop[] {
  const returnLeg = { ...leg, from: leg.to, to: leg.from, points: [...leg.points].reverse() };
  return [createStop(leg.to, leg), createStop(leg.from, returnLeg)];
}
