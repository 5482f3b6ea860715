export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

export function getMean(values: readonly number[]): number {
  return sumNumbers(values) / values.length;
}
