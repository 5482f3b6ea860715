/** A part of a line or a circle, as distances along it. */
export interface Span {
  start: number;
  end: number;
}

/** Shorter remnants between two gaps would print as isolated dots. */
const MIN_SPAN_MM = 0.6;

/** The parts of 0…`length` that no gap covers. `gaps` may overlap and exceed that range. */
export function subtractGaps(length: number, gaps: readonly Span[]): Span[] {
  const spans: Span[] = [];
  let start = 0;
  for (const gap of [...gaps].sort((a, b) => a.start - b.start)) {
    const end = Math.min(gap.start, length);
    if (end - start >= MIN_SPAN_MM) spans.push({ start, end });
    start = Math.max(start, gap.end);
  }
  if (length - start >= MIN_SPAN_MM) spans.push({ start, end: length });
  return spans;
}
