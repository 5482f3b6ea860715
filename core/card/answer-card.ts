import { fillSheetWithCopies, imposeScenes } from '@/core/scene/imposition';
import type { CardSettings, SheetOptions } from '@/types/export';
import type { Scene } from '@/types/scene';

import { getCardContent } from './card-content';
import { buildGridCards } from './grid-card';
import { buildTableCard } from './table-card';

export const CARD_STYLES: readonly CardSettings['style'][] = ['table', 'grid'];

/** Whole pages. A null `courseId` gives the card of all controls. */
export function buildAnswerCardPages(
  courseId: string | null,
  { style, isKey }: CardSettings,
  options: SheetOptions,
): Scene[] {
  const { document, translator, pageSize } = options;
  const content = getCardContent(document, courseId, isKey, translator);
  if (style === 'table') return buildTableCard(content, options);
  const cards = buildGridCards(content, options);
  return isKey ? imposeScenes(pageSize, cards) : fillSheetWithCopies(pageSize, cards);
}
