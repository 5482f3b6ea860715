import type { EventFrame, Omission } from '@/types/course-event';

/** Anything outside this range is a placeholder or a misplaced separator, such as "15,000". */
const MIN_FILE_SCALE = 100;
const MAX_FILE_SCALE = 1_000_000;

export function isPlausibleScale(scale: number | null): scale is number {
  return scale !== null && scale >= MIN_FILE_SCALE && scale <= MAX_FILE_SCALE;
}

/** The scale fields of an event in map millimetres. An implausible scale is reported and ignored. */
export function resolveMapScale(
  scale: number | null,
  omissions: Omission[],
): Pick<EventFrame, 'metresPerUnit' | 'scaleDenominator'> {
  if (isPlausibleScale(scale)) {
    return { metresPerUnit: scale / 1000, scaleDenominator: Math.round(scale) };
  }
  if (scale !== null) omissions.push({ kind: 'scale', subject: `1:${scale}` });
  return { metresPerUnit: null, scaleDenominator: null };
}
