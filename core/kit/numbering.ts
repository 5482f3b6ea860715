import { MAX_CONTROL_CODE, MIN_CONTROL_CODE } from '@/core/document/codes';
import { getPunchedControls } from '@/core/document/queries';
import { updateControls } from '@/core/edits/control-edits';
import { formatLetterIndex } from '@/core/text';
import type { MapDocument } from '@/types/document';

const LABEL_FORMATTERS = {
  numbers: (index: number) => String(index + 1),
  letters: formatLetterIndex,
  none: () => null,
};

export type LabelScheme = keyof typeof LABEL_FORMATTERS;

/** The highest first code that leaves a valid code for each of `controlCount` controls. */
export function getMaxFirstCode(controlCount: number): number {
  return MAX_CONTROL_CODE - controlCount + 1;
}

/** Keeps the order of the codes. Changes nothing when a code would be out of range. */
export function renumberCodes(document: MapDocument, firstCode: number): MapDocument {
  const controls = getPunchedControls(document.controls);
  if (firstCode < MIN_CONTROL_CODE || firstCode > getMaxFirstCode(controls.length)) return document;
  return updateControls(
    document,
    new Map(controls.map(({ id }, index) => [id, { code: firstCode + index }])),
  );
}

/** Labels the controls in the order of their codes. */
export function labelControls(document: MapDocument, scheme: LabelScheme): MapDocument {
  const formatLabel = LABEL_FORMATTERS[scheme];
  const controls = getPunchedControls(document.controls);
  return updateControls(
    document,
    new Map(controls.map(({ id }, index) => [id, { label: formatLabel(index) }])),
  );
}
