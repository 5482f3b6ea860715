import { getMinutesPerKm } from '@/core/course/course-totals';
import { clampNumber, roundToStep } from '@/core/numbers';
import type { ClassSetRequest } from '@/types/class-set';
import type { CourseLevel } from '@/types/course';

export interface Target {
  unit: 'metres' | 'minutes';
  value: number;
}

/** A request as the user states it. */
export interface ClassSetSettings extends Omit<ClassSetRequest, 'targetLengthMetres'> {
  target: Target | null;
  level: CourseLevel;
}

export const TARGET_RANGES = {
  metres: { min: 50, max: 20_000, step: 50 },
  minutes: { min: 1, max: 180, step: 1 },
};

export function createRequest({ target, level, ...request }: ClassSetSettings): ClassSetRequest {
  const metresPerUnit = target?.unit === 'minutes' ? 1000 / getMinutesPerKm(level, 'easy') : 1;
  return { ...request, targetLengthMetres: target && target.value * metresPerUnit };
}

/** Rounds `value` to a step of the unit's range. */
export function createTarget(unit: Target['unit'], value: number): Target {
  const { min, max, step } = TARGET_RANGES[unit];
  return { unit, value: clampNumber(roundToStep(value, step), min, max) };
}
