import { findPunch, getPunchedControls } from '@/core/document/queries';
import { updateControls } from '@/core/edits/control-edits';
import { getLookAlikeKey } from '@/core/punch/pins';
import { generateDistinctPatterns } from '@/core/punch/presets';
import type { Translator } from '@/locales/translator';
import type { Punch } from '@/types/control';
import type { IdGenerator, MapDocument } from '@/types/document';

/** A control keeps its punch unless a control with a lower code has the same one or a look-alike. */
export function assignDistinctPunches(
  document: MapDocument,
  generateId: IdGenerator,
  translator: Translator,
): MapDocument {
  const usedKeys = new Set<string>();
  const controlIds: string[] = [];
  for (const control of getPunchedControls(document.controls)) {
    const punch = findPunch(document, control.punchId);
    const key = punch && getLookAlikeKey(punch.pins);
    if (key === null || usedKeys.has(key)) controlIds.push(control.id);
    else usedKeys.add(key);
  }
  return assignUnusedPunches(document, controlIds, generateId, translator);
}

/** Gives each of `controlIds` a punch unlike any in use, and extends the library if it runs out. */
export function assignUnusedPunches(
  document: MapDocument,
  controlIds: readonly string[],
  generateId: IdGenerator,
  { t }: Translator,
): MapDocument {
  if (controlIds.length === 0) return document;
  const unusedPunches = getUnusedPunches(document);
  const newPunches = generateDistinctPatterns(
    controlIds.length - unusedPunches.length,
    document.punches.map(({ pins }) => pins),
  ).map((pins, index) => ({
    id: generateId(),
    mapId: document.id,
    name: t('punch.numberedName', { number: document.punches.length + index + 1 }),
    pins,
  }));
  const punches = [...unusedPunches, ...newPunches];
  return updateControls(
    { ...document, punches: [...document.punches, ...newPunches] },
    new Map(controlIds.map((id, index) => [id, { punchId: punches[index]?.id ?? null }])),
  );
}

/** The library's punches that look like neither a punch in use nor each other. */
function getUnusedPunches(document: MapDocument): Punch[] {
  const excludedKeys = new Set<string>();
  for (const { punchId } of document.controls) {
    const punch = findPunch(document, punchId);
    if (punch) excludedKeys.add(getLookAlikeKey(punch.pins));
  }
  const unusedPunches: Punch[] = [];
  for (const punch of document.punches) {
    const key = getLookAlikeKey(punch.pins);
    if (!excludedKeys.has(key)) unusedPunches.push(punch);
    excludedKeys.add(key);
  }
  return unusedPunches;
}
