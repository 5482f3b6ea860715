import type { Size } from '@/types/geometry';

/** The scale denominators of one decade: 1:1000, 1:1250, 1:1500, … 1:7500. */
const SCALE_MANTISSAS = [1, 1.25, 1.5, 2, 2.5, 3, 4, 5, 6, 7.5];

/** Paper sizes are rounded to whole points, so an image of the nominal size is slightly larger. */
export const FIT_TOLERANCE_MM = 0.5;

/** The smallest `mantissa × 10^n` that is at least `value`. `mantissas` ascend from 1 to below 10. */
export function roundUpToSeries(value: number, mantissas: readonly number[]): number {
  const decade = getDecade(value);
  return (mantissas.find((mantissa) => mantissa * decade >= value) ?? 10) * decade;
}

/** The denominator of the largest round scale at which the ground fits on the page. */
export function findLargestFittingScale(groundSizeMetres: Size, pageSizeMm: Size): number {
  const exactDenominator = Math.max(
    (groundSizeMetres.width * 1000) / (pageSizeMm.width + FIT_TOLERANCE_MM),
    (groundSizeMetres.height * 1000) / (pageSizeMm.height + FIT_TOLERANCE_MM),
    1,
  );
  return Math.ceil(roundUpToSeries(exactDenominator, SCALE_MANTISSAS));
}

/** The denominator of the first round scale that is smaller than 1:`denominator`. */
export function getNextSmallerScale(denominator: number): number {
  return Math.ceil(roundUpToSeries(denominator + 1, SCALE_MANTISSAS));
}

function getDecade(value: number): number {
  return 10 ** Math.floor(Math.log10(value));
}
