import { buildAnswerCardPages } from '@/core/card/answer-card';
import { getCardContent } from '@/core/card/card-content';
import { getCardPageSize } from '@/core/export/sheet-paper';
import { useObjectState } from '@/hooks/use-object-state';
import type { CardSettings } from '@/types/export';

import { usePrintContext } from './use-print-context';

export function useAnswerCard(courseId: string | null) {
  const context = usePrintContext();
  const { document, translator } = context;
  const [card, updateCard] = useObjectState<CardSettings>({ style: 'table', isKey: false });
  const { title, entries } = getCardContent(document, courseId, card.isKey, translator);
  const pageSize = getCardPageSize(document, courseId);
  const rows = entries.map(({ number, code, words, answer }) =>
    [number, code, words, answer].filter(Boolean).join(', '),
  );

  return {
    courseName: title,
    controlCount: entries.length,
    card,
    pages: buildAnswerCardPages(courseId, card, { ...context, pageSize }),
    /** The card's rows as text, for screen readers. */
    summary: translator.t('card.summary', { controls: rows.join('; ') }),
    updateCard,
  };
}
