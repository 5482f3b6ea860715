import { getComparableCode } from '@/core/document/codes';
import { createUniqueName } from '@/core/document/names';
import { getPunchedControls } from '@/core/document/queries';
import { updateControls } from '@/core/edits/control-edits';
import type { Control, Punch } from '@/types/control';
import type { IdGenerator, MapDocument } from '@/types/document';

/**
 * Gives the controls of `document` the codes, labels and punches of the controls of `source`. Each
 * code keeps its label and punch, because together they are one physical flag.
 */
export function copyKit(
  document: MapDocument,
  source: MapDocument,
  generateId: IdGenerator,
): MapDocument {
  const { punches, punchIdsBySourceId } = mergeLibraries(document, source, generateId);
  const controls = getPunchedControls(document.controls);
  const sourceControls = getPunchedControls(source.controls);
  const matches = matchControls(controls, sourceControls);
  const copiedCodes = new Set(sourceControls.map(getComparableCode));

  const getChanges = (control: Control): Partial<Control> => {
    const match = matches.get(control);
    if (!match) return copiedCodes.has(getComparableCode(control)) ? { label: null } : {};
    const punchId = punchIdsBySourceId.get(match.punchId) ?? null;
    return { code: match.code ?? control.code, label: match.label, punchId };
  };
  return updateControls(
    punches.length > document.punches.length ? { ...document, punches } : document,
    new Map(controls.map((control) => [control.id, getChanges(control)])),
  );
}

/** Pairs equal codes first, then the remaining controls in order. */
function matchControls(controls: Control[], sourceControls: Control[]) {
  const codes = new Set(controls.map(({ code }) => code));
  const sourcesByCode = new Map(sourceControls.map((control) => [control.code, control]));
  sourcesByCode.delete(null);
  const unmatchedSources = sourceControls.filter(({ code }) => code === null || !codes.has(code));
  return new Map(
    controls.map((control) => [
      control,
      sourcesByCode.get(control.code) ?? unmatchedSources.shift(),
    ]),
  );
}

/** Appends the punches of `source` whose exact pattern is not in the library of `document`. */
function mergeLibraries(document: MapDocument, source: MapDocument, generateId: IdGenerator) {
  const punches = [...document.punches];
  const names = punches.map(({ name }) => name);
  const punchesByPattern = new Map<string, Punch>(
    punches.map((punch) => [punch.pins.join(), punch]),
  );
  const punchIdsBySourceId = new Map<string | null, string>();
  for (const sourcePunch of source.punches) {
    const pattern = sourcePunch.pins.join();
    let punch = punchesByPattern.get(pattern);
    if (!punch) {
      const name = createUniqueName(sourcePunch.name, names);
      punch = { ...sourcePunch, id: generateId(), mapId: document.id, name };
      punches.push(punch);
      names.push(name);
      punchesByPattern.set(pattern, punch);
    }
    punchIdsBySourceId.set(sourcePunch.id, punch.id);
  }
  return { punches, punchIdsBySourceId };
}
