import { formatLetterIndex } from '@/core/course/letters';
import { MAX_CONTROL_CODE, MIN_CONTROL_CODE } from '@/core/document/codes';
import { compareControlCodes } from '@/core/document/queries';
import { applyChanges, mapPreservingIdentity } from '@/core/edits/entity-list';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';

const LABEL_FORMATTERS = {
  numbers: (index: number) => String(index + 1),
  letters: formatLetterIndex,
  none: () => null,
};

export type LabelScheme = keyof typeof LABEL_FORMATTERS;

/** The controls that have a flag and a punch, by ascending code. */
export function getPunchedControls(controls: readonly Control[]): Control[] {
  return controls.filter(({ kind }) => kind === 'control').sort(compareControlCodes);
}

export function updateControls(
  document: MapDocument,
  changesById: ReadonlyMap<string, Partial<Control>>,
): MapDocument {
  return applyChanges(document, {
    controls: mapPreservingIdentity(document.controls, (control) =>
      applyChanges(control, changesById.get(control.id) ?? {}),
    ),
  });
}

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
