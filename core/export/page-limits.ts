import { UserFacingError } from '@/core/errors';
import type { ExportFormat } from '@/types/export';

const PAGE_LIMITS = {
  pdf: { max: 200, messageKey: 'exporting.errors.tooManyPdfPages' },
  png: { max: 3, messageKey: 'exporting.errors.tooManyPngPages' },
} as const;

/** Null when one file of `format` can hold `pageCount` pages. */
export function findPageLimitError(
  format: ExportFormat,
  pageCount: number,
): UserFacingError | null {
  const { max, messageKey } = PAGE_LIMITS[format];
  return pageCount > max ? new UserFacingError(messageKey, { max, total: pageCount }) : null;
}
