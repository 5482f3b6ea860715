import { hasSymbols } from '@/core/descriptions/symbols';
import { generateFreeCodes } from '@/core/document/codes';
import { createControl } from '@/core/document/defaults';
import { createUniqueName } from '@/core/document/names';
import { transformPoint } from '@/core/geometry/matrix';
import type { Translator } from '@/locales/translator';
import type { Control, Punch } from '@/types/control';
import type { CourseEvent, EventControl } from '@/types/course-event';
import type { IdGenerator, MapDocument } from '@/types/document';
import type { Matrix } from '@/types/geometry';

import {
  findCodeClashes,
  isSameSite,
  parseNumericCode,
  type ClashResolution,
} from './code-clashes';
import { getControlPoints } from './normalise-event';

export interface MergeOptions {
  eventToImage: Matrix;
  /** By the key of the file's control. A clash with no entry takes its default resolution. */
  resolutions?: ReadonlyMap<string, ClashResolution>;
  generateId: IdGenerator;
  translator: Translator;
}

interface MergedControls {
  document: MapDocument;
  controlsByKey: ReadonlyMap<string, Control>;
}

export function mergeControls(
  document: MapDocument,
  event: CourseEvent,
  options: MergeOptions,
): MergedControls {
  const clashes = new Map(
    findCodeClashes(document, event, options.eventToImage).map((clash) => [clash.key, clash]),
  );
  const { punches, punchIdsByKey } = mergePunches(document, event, options);
  const pointsByKey = getControlPoints(event.courses);
  const assignCode = createCodeAssigner(document, event);
  const controlsById = new Map(document.controls.map((control) => [control.id, control]));
  const controlsByKey = new Map<string, Control>();

  /** What the file does not state stays as `base` has it. */
  const applyFileDetails = (base: Control, source: EventControl): Control => ({
    ...base,
    ...transformPoint(options.eventToImage, source.position),
    description:
      source.description && hasSymbols(source.description) ? source.description : base.description,
    text: source.text || base.text,
    punchId: punchIdsByKey.get(source.key) ?? base.punchId,
    points: pointsByKey.get(source.key) ?? base.points,
  });

  const resolveControl = (source: EventControl): Control => {
    const { key, kind } = source;
    const clash = clashes.get(key);
    const resolution = options.resolutions?.get(key) ?? clash?.defaultResolution;
    if (clash && resolution === 'keepExisting') return clash.existingControl;
    if (clash && resolution === 'replace') return applyFileDetails(clash.existingControl, source);

    const position = transformPoint(options.eventToImage, source.position);
    const isCounterpart = (other: Control) =>
      other.kind === kind &&
      other.postState !== 'outOfUse' &&
      isSameSite(document, other, position);
    const counterpart = kind !== 'control' && document.controls.find(isCounterpart);
    if (counterpart) return counterpart;

    const identity = kind === 'control' ? assignCode(source.code, clash !== undefined) : {};
    const fields = { id: options.generateId(), mapId: document.id, kind, ...position, ...identity };
    return applyFileDetails(createControl(fields), source);
  };

  for (const source of event.controls) {
    const control = resolveControl(source);
    controlsById.set(control.id, control);
    controlsByKey.set(source.key, control);
  }
  const controls = [...controlsById.values()];
  const usedPunchIds = new Set(controls.map(({ punchId }) => punchId));
  const addedPunches = punches.filter(({ id }) => usedPunchIds.has(id));
  return {
    document: { ...document, controls, punches: [...document.punches, ...addedPunches] },
    controlsByKey,
  };
}

/** A control whose code is taken gets the lowest code that neither the map nor the file uses. */
function createCodeAssigner(document: MapDocument, event: CourseEvent) {
  const fileCodes = new Set(event.controls.map(({ code }) => Number(code)));
  const freeCodes = [...generateFreeCodes(document)].filter((code) => !fileCodes.has(code));
  const assignedCodes = new Set<string>();
  return (fileCode: string, isClashing: boolean): Pick<Control, 'code' | 'label'> => {
    if (fileCode && !isClashing && !assignedCodes.has(fileCode)) {
      assignedCodes.add(fileCode);
      const code = parseNumericCode(fileCode);
      return { code, label: code === null ? fileCode : null };
    }
    return { code: freeCodes.shift() ?? null, label: null };
  };
}

/** Returns only the new punches. A pattern that the library already has is reused. */
function mergePunches(document: MapDocument, event: CourseEvent, options: MergeOptions) {
  const idsByPattern = new Map(document.punches.map(({ id, pins }) => [pins.join(), id]));
  const takenNames = document.punches.map(({ name }) => name);
  const punches: Punch[] = [];
  const punchIdsByKey = new Map<string, string>();
  for (const { key, code, pins } of event.controls) {
    if (!pins) continue;
    let id = idsByPattern.get(pins.join());
    if (!id) {
      id = options.generateId();
      const name = options.translator.t('courseFile.punchName', { code });
      punches.push({ id, mapId: document.id, name: createUniqueName(name, takenNames), pins });
      idsByPattern.set(pins.join(), id);
    }
    punchIdsByKey.set(key, id);
  }
  return { punches, punchIdsByKey };
}
