import type { MessageKey, Translator } from '@/locales/translator';
import type { Control, ControlKind } from '@/types/control';
import type { MapDocument } from '@/types/document';

import { getDisplayCode } from './codes';

const KIND_NAME_KEYS: Record<ControlKind, MessageKey> = {
  control: 'control.noCode',
  start: 'common.start',
  finish: 'common.finish',
  crossing: 'common.crossingPoint',
};

/** The label or code, or else the kind, numbered from its second occurrence: "Start", "Start 2". */
export function getControlName(
  document: Pick<MapDocument, 'controls'>,
  control: Control,
  { t }: Translator,
): string {
  const displayCode = getDisplayCode(control);
  if (displayCode !== '') return displayCode;
  const index = document.controls
    .filter((other) => other.kind === control.kind && getDisplayCode(other) === '')
    .findIndex((other) => other.id === control.id);
  const kindName = t(KIND_NAME_KEYS[control.kind]);
  return index > 0 ? `${kindName} ${index + 1}` : kindName;
}
