import { removeConsecutiveRepeats } from '@/core/collections';
import { createCourse } from '@/core/document/defaults';
import { createUniqueName, MAX_NAME_LENGTH } from '@/core/document/names';
import { findLegStyle } from '@/core/document/queries';
import { transformPoint, transformPoints } from '@/core/geometry/matrix';
import { getSimilarityScale } from '@/core/geometry/similarity';
import { truncateText } from '@/core/text';
import type { Control } from '@/types/control';
import type { Course, CourseSet, LegStyle } from '@/types/course';
import type { CourseEvent, EventCourse, EventOverlay } from '@/types/course-event';
import type { MapDocument } from '@/types/document';
import type { Matrix } from '@/types/geometry';
import type { Overlay } from '@/types/overlay';

import { mergeControls, type MergeOptions } from './merge-controls';

interface MergeContext extends MergeOptions {
  mapId: string;
  controlsByKey: ReadonlyMap<string, Control>;
}

/** Adds the event's controls and courses to `original`. Its calibration is left as it is. */
export function mergeEvent(
  original: MapDocument,
  event: CourseEvent,
  options: MergeOptions,
): MapDocument {
  const { document, controlsByKey } = mergeControls(original, event, options);
  const context = { ...options, mapId: document.id, controlsByKey };
  const setsByFamily = createFamilySets(event, context);
  const takenNames = document.courses.map(({ name }) => name);
  const overlays = convertOverlays(event.overlays, null, context);

  const courses = event.courses.map((source) => {
    const preferredName = source.name || options.translator.t('courseFile.unnamedCourse');
    const manualNumberPos = convertNumberOffsets(source, context);
    const layout: Course['layout'] = {};
    if (source.descriptionStyle) layout.descStyle = source.descriptionStyle;
    if (Object.keys(manualNumberPos).length > 0) layout.autoNumbers = false;
    const course = createCourse({
      id: options.generateId(),
      mapId: document.id,
      name: createUniqueName(preferredName.replace(/\s+/g, ' '), takenNames),
      type: source.mode === 'line' ? 'competition' : source.mode,
      mode: source.mode,
      ...convertRoute(source, context),
      manualNumberPos,
      layout,
      scaleDenominator: source.printScaleDenominator ?? null,
      // Programs write 0 or -1 for an unknown climb.
      climbMetres: source.climbMetres && source.climbMetres > 0 ? source.climbMetres : null,
      setId: setsByFamily.get(source.family)?.id ?? null,
    });
    takenNames.push(course.name);
    overlays.push(...convertOverlays(source.overlays ?? [], course.id, context));
    return course;
  });

  return {
    ...document,
    courses: [...document.courses, ...courses],
    courseSets: [...document.courseSets, ...setsByFamily.values()],
    legStyles: [...document.legStyles, ...convertLegs(original, event, context)],
    overlays: [...document.overlays, ...overlays],
  };
}

/** A family of one course is not grouped. */
function createFamilySets(event: CourseEvent, context: MergeContext): Map<string, CourseSet> {
  const seenFamilies = new Set<string>();
  const sets = new Map<string, CourseSet>();
  for (const { family } of event.courses) {
    if (family && seenFamilies.has(family) && !sets.has(family)) {
      const name = truncateText(family, MAX_NAME_LENGTH);
      sets.set(family, { id: context.generateId(), name, kind: 'variations' });
    }
    seenFamilies.add(family);
  }
  return sets;
}

function convertRoute(
  { mode, visits }: EventCourse,
  { controlsByKey }: MergeContext,
): Pick<Course, 'startId' | 'finishId' | 'controlIds'> {
  const route = visits.flatMap(({ controlKey }) => controlsByKey.get(controlKey) ?? []);
  if (mode !== 'line') {
    return {
      startId: route.find(({ kind }) => kind === 'start')?.id ?? null,
      finishId: route.find(({ kind }) => kind === 'finish')?.id ?? null,
      controlIds: [...new Set(route.filter(({ kind }) => kind === 'control').map(({ id }) => id))],
    };
  }
  const isEndpoint = (control?: Control) => control?.kind === 'start' || control?.kind === 'finish';
  const start = isEndpoint(route[0]) ? route.shift() : undefined;
  const finish = isEndpoint(route.at(-1)) ? route.pop() : undefined;
  return {
    startId: start?.id ?? null,
    finishId: finish?.id ?? null,
    controlIds: removeConsecutiveRepeats(route.map(({ id }) => id)),
  };
}

/** Offsets are paper millimetres, so they turn with the placement but keep their length. */
function convertNumberOffsets(
  { visits }: EventCourse,
  { controlsByKey, eventToImage }: MergeContext,
): Course['manualNumberPos'] {
  const [a, b, c, d] = eventToImage;
  const scale = getSimilarityScale(eventToImage);
  const rotation: Matrix = [a / scale, b / scale, c / scale, d / scale, 0, 0];
  const offsets: Course['manualNumberPos'] = {};
  for (const { controlKey, numberOffset } of visits) {
    const control = controlsByKey.get(controlKey);
    if (control?.kind !== 'control' || !numberOffset) continue;
    const { x, y } = transformPoint(rotation, numberOffset);
    offsets[control.id] ??= { dx: x, dy: y };
  }
  return offsets;
}

/** A leg that the map has already shaped keeps its shape. */
function convertLegs(original: MapDocument, event: CourseEvent, context: MergeContext): LegStyle[] {
  return event.legs.flatMap(({ fromKey, toKey, bends, marked }) => {
    const fromId = context.controlsByKey.get(fromKey)?.id;
    const toId = context.controlsByKey.get(toKey)?.id;
    if (!fromId || !toId || findLegStyle(original, fromId, toId)) return [];
    return { fromId, toId, marked, bends: transformPoints(context.eventToImage, bends) };
  });
}

function convertOverlays(
  overlays: EventOverlay[],
  courseId: string | null,
  context: MergeContext,
): Overlay[] {
  return overlays.map((overlay) => ({
    ...overlay,
    id: context.generateId(),
    mapId: context.mapId,
    courseId,
    geometry: {
      ...overlay.geometry,
      points: transformPoints(context.eventToImage, overlay.geometry.points),
    },
  }));
}
