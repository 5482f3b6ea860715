import { appendToGroup } from '@/core/collections';
import { getControlName } from '@/core/document/control-name';
import { getPunchedControls } from '@/core/document/queries';
import type { Translator } from '@/locales/translator';
import type { MapDocument } from '@/types/document';

/** The names of the controls that use each punch, in code order. Unused punches have no entry. */
export function getControlNamesByPunchId(
  document: MapDocument,
  translator: Translator,
): Map<string | null, string[]> {
  const namesByPunchId = new Map<string | null, string[]>();
  for (const control of getPunchedControls(document.controls)) {
    if (control.punchId === null) continue;
    appendToGroup(namesByPunchId, control.punchId, getControlName(document, control, translator));
  }
  return namesByPunchId;
}
