import { getCardContent } from '@/core/card/card-content';
import { createEntryColumns, ONE_LINE_DESCRIPTION_WIDTH_MM } from '@/core/card/entry-columns';
import { sumFixedWidths } from '@/core/card/table';
import { updateLayout, updatePageSetup } from '@/core/edits/layout-edits';
import { buildMapPage } from '@/core/page/map-page';
import { getPageFit } from '@/core/page/page-fit';
import { splitPaper } from '@/core/page/paper';
import type { MapDocument } from '@/types/document';
import type { PackSettings, SheetOptions } from '@/types/export';
import type { Scene } from '@/types/scene';

import { buildSetterPages, getBodyRect, paginateTable } from './setter-pages';

const CHECK_COLUMN_WIDTH_MM = 16;
const PUNCH_COLUMN_WIDTH_MM = 14;
const ROW_HEIGHT_MM = 8.5;
const TWO_LINE_ROW_HEIGHT_MM = 16;

/** The all-controls map. Its scale, which the page states, is reduced if a control needs that. */
export function buildFlagMap(
  { paperFormat, copierMode }: PackSettings,
  { document, translator, date }: SheetOptions,
): Scene {
  const paper = `${paperFormat}${splitPaper(document.paper).orientation}` as const;
  // Masks and pieces hide terrain that the setter needs, and the list has the descriptions.
  const overlays = document.overlays.filter(({ kind }) => kind !== 'mask' && kind !== 'puzzle');
  const plainDocument = updateLayout({ ...document, paper, overlays, frameCentre: null }, null, {
    showDescPanel: false,
    titlePos: null,
  });
  const options = { translator, date, copierMode, audience: 'setter' } as const;
  return buildMapPage(fitAllControls(plainDocument), null, options).scene;
}

/** A checklist for hanging and collecting the flags. */
export function buildFlagList(options: SheetOptions): Scene[] {
  const { document, translator } = options;
  const { t } = translator;
  const { entries, facts, hasAnswers } = getCardContent(document, null, true, translator);
  const { code, description, answer, punch } = createEntryColumns(translator, false);
  const columns = [
    code,
    description,
    ...(hasAnswers ? [answer] : []),
    ...(entries.some(({ pins }) => pins) ? [{ ...punch, width: PUNCH_COLUMN_WIDTH_MM }] : []),
    { header: t('lessonPack.flagHung'), width: CHECK_COLUMN_WIDTH_MM },
    { header: t('lessonPack.flagCollected'), width: CHECK_COLUMN_WIDTH_MM },
  ];
  const body = getBodyRect(options);
  const isOneLine = body.width - sumFixedWidths(columns) >= ONE_LINE_DESCRIPTION_WIDTH_MM;
  const rowHeight = isOneLine ? ROW_HEIGHT_MM : TWO_LINE_ROW_HEIGHT_MM;
  const heading = {
    title: t('lessonPack.flagListTitle'),
    facts,
    badge: t('lessonPack.teacherBadge'),
  };
  return buildSetterPages(heading, paginateTable(columns, entries, body, rowHeight), options);
}

function fitAllControls(document: MapDocument): MapDocument {
  const { cutOffControls, fixes } = getPageFit(document, null);
  const fix = fixes.find(({ kind }) => kind !== 'largerPaper');
  const needsFix = fix && cutOffControls.length > 0;
  return needsFix ? updatePageSetup(document, null, fix.changes) : document;
}
