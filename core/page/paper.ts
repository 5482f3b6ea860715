import { createRectFromSize, inflateRect } from '@/core/geometry/rect';
import type { Translator } from '@/locales/translator';
import type { Rect, Size } from '@/types/geometry';
import type { Paper } from '@/types/layout';

export const MM_PER_INCH = 25.4;
export const MM_PER_POINT = MM_PER_INCH / 72;

/** Printers cannot reach this border. */
export const UNPRINTABLE_MARGIN_MM = 5;

/** Whole points, because Android's print adapter drops fractions. */
export const PAPER_SIZES_PT: Record<Paper, Size> = {
  A5P: { width: 420, height: 595 },
  A5L: { width: 595, height: 420 },
  A4P: { width: 595, height: 842 },
  A4L: { width: 842, height: 595 },
  A3P: { width: 842, height: 1191 },
  A3L: { width: 1191, height: 842 },
  LetterP: { width: 612, height: 792 },
  LetterL: { width: 792, height: 612 },
};

export function getPaperSizeMm(paper: Paper): Size {
  const { width, height } = PAPER_SIZES_PT[paper];
  return { width: width * MM_PER_POINT, height: height * MM_PER_POINT };
}

export const PAPER_FORMATS = ['A4', 'A3', 'A5', 'Letter'] as const;

export function splitPaper(paper: Paper) {
  const format = PAPER_FORMATS.find((candidate) => paper.startsWith(candidate)) ?? 'A4';
  return { format, orientation: paper.endsWith('P') ? 'P' : 'L' } as const;
}

export function turnPaper(paper: Paper): Paper {
  const { format, orientation } = splitPaper(paper);
  return `${format}${orientation === 'P' ? 'L' : 'P'}`;
}

export function formatPaperName(paper: Paper, { t }: Translator): string {
  const { format, orientation } = splitPaper(paper);
  return t(`layout.paperNames.${orientation}`, { format });
}

export function getPrintableArea(size: Size): Rect {
  return inflateRect(createRectFromSize(size), -UNPRINTABLE_MARGIN_MM);
}
