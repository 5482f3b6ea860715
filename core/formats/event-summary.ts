import type { NamedPoint } from '@/core/alignment/point-matching';
import { describeControl } from '@/core/descriptions/description-words';
import { hasSymbols } from '@/core/descriptions/symbols';
import type { Catalogue } from '@/locales/en';
import { courseFile } from '@/locales/en/course-file';
import type { Translator } from '@/locales/translator';
import type { ControlKind } from '@/types/control';
import type { CourseEvent, Omission } from '@/types/course-event';

import { getControlPoints } from './normalise-event';

export type ContentKind = keyof Catalogue['courseFile']['contents'];

interface OmissionGroup {
  kind: Omission['kind'];
  label: string;
  /** Comma-separated; may be empty. */
  subjects: string;
}

export function countEventContents(event: CourseEvent): Record<ContentKind, number> {
  const { controls, courses, legs, overlays } = event;
  const countKind = (kind: ControlKind) =>
    controls.filter((control) => control.kind === kind).length;
  return {
    starts: countKind('start'),
    finishes: countKind('finish'),
    crossings: countKind('crossing'),
    descriptions: controls.filter(
      ({ text, description }) => text || (description && hasSymbols(description)),
    ).length,
    punches: controls.filter(({ pins }) => pins).length,
    scores: getControlPoints(courses).size,
    shapedLegs: legs.length,
    placedNumbers: courses.flatMap(({ visits }) => visits).filter((visit) => visit.numberOffset)
      .length,
    overlays: new Set([...overlays, ...courses.flatMap((course) => course.overlays ?? [])]).size,
  };
}

/** In the order of the message catalogue, which puts what changes a course before what is cosmetic. */
export function groupOmissions({ omissions }: CourseEvent, { t }: Translator): OmissionGroup[] {
  return (Object.keys(courseFile.omissions) as Omission['kind'][]).flatMap((kind) => {
    const group = omissions.filter((omission) => omission.kind === kind);
    if (group.length === 0) return [];
    const subjects = [...new Set(group.flatMap(({ subject }) => subject || []))].join(', ');
    return { kind, label: t(`courseFile.omissions.${kind}`), subjects };
  });
}

/** The points that the user can find on the image. A crossing point has no identifying code. */
export function listNamedPoints({ controls }: CourseEvent, translator: Translator): NamedPoint[] {
  const counts = { start: 0, finish: 0 };
  return controls.flatMap(({ kind, code, position, description, text = '' }) => {
    if (kind === 'crossing') return [];
    const feature = description ? describeControl({ text, description }, translator) : text;
    if (kind === 'control') return { ...position, feature, name: code };
    const ordinal = ++counts[kind];
    const name = translator.t(`common.${kind}`) + (ordinal > 1 ? ` ${ordinal}` : '');
    return { ...position, feature, name };
  });
}
