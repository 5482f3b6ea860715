import { isLandscape } from '@/core/geometry/size';
import { getPaperSizeMm, splitPaper } from '@/core/page/paper';
import { getPrintFrame } from '@/core/page/print-frame';
import { getSheetCapacity } from '@/core/scene/imposition';
import type { MapDocument } from '@/types/document';
import type { Size } from '@/types/geometry';
import type { Paper, PaperFormat } from '@/types/layout';

const FORMATS_BY_AREA: readonly PaperFormat[] = ['A5', 'Letter', 'A4', 'A3'];

export function getMapPageSize(document: MapDocument, courseId: string | null): Size {
  return getPaperSizeMm(getPrintFrame(document, courseId).paper);
}

/** A card without its map is portrait, which suits a table. */
export function getCardPageSize(document: MapDocument, courseId: string | null): Size {
  return getPaperSizeMm(`${splitPaper(getPrintFrame(document, courseId).paper).format}P`);
}

/** The smallest paper that holds each of `pageSizes`, in the orientation of most of them. */
export function findCommonPaper(pageSizes: readonly Size[]): Paper {
  const format = FORMATS_BY_AREA.find((candidate) =>
    pageSizes.every((size) => getSheetCapacity(getPaperSizeMm(`${candidate}P`), size) > 0),
  );
  return `${format ?? 'A3'}${areMostLandscape(pageSizes) ? 'L' : 'P'}`;
}

export function areMostLandscape(sizes: readonly Size[]): boolean {
  return 2 * sizes.filter(isLandscape).length > sizes.length;
}
