import { compareControlCodes } from '@/core/document/codes';
import { memoizeByIdentity } from '@/core/memoize';
import type { Control } from '@/types/control';
import type { Leg, ResolvedCourse, Visit } from '@/types/resolved-course';

export type SheetRow =
  | { kind: 'title' }
  | { kind: 'header' }
  | { kind: 'start'; control: Control }
  | { kind: 'visit'; visit: Visit; visitIndex: number }
  | { kind: 'instruction'; instruction: Instruction; distanceMetres: number | null }
  | { kind: 'omitted'; controlCount: number };

export const INSTRUCTION_SYMBOL_IDS = {
  markedRoute: '13.2',
  mandatoryCrossing: '13.3',
  mapExchange: '13.5',
  markedFinish: '14.1',
  funnelFinish: '14.2',
  unmarkedFinish: '14.3',
};

type Instruction = keyof typeof INSTRUCTION_SYMBOL_IDS;

/** The rows of the sheet from top to bottom. */
export const listSheetRows = memoizeByIdentity((resolved: ResolvedCourse): SheetRow[] => [
  { kind: 'title' },
  { kind: 'header' },
  ...(resolved.mode === 'line' ? listLineRows(resolved) : listUnorderedRows(resolved)),
]);

/** Score, star and all-controls sheets have no last leg, so their finish row has no distance. */
function listUnorderedRows(resolved: ResolvedCourse): SheetRow[] {
  const { course, mode, route, start, finish } = resolved;
  const visits = [...resolved.visits];
  // A score runner looks a control up by its code. The letters that hide codes are in order already.
  if (mode === 'score' && !course?.hideCodes) {
    visits.sort((a, b) => compareControlCodes(a.control, b.control));
  }
  const starts = mode === 'allControls' ? route.filter(({ kind }) => kind === 'start') : [start];
  const rows: SheetRow[] = [];
  for (const control of starts) if (control) rows.push({ kind: 'start', control });
  visits.forEach((visit, visitIndex) => rows.push({ kind: 'visit', visit, visitIndex }));
  if (finish) rows.push(createInstructionRow('unmarkedFinish', null));
  return rows;
}

function listLineRows({ route, legs, visits, start, finish }: ResolvedCourse): SheetRow[] {
  const rows: SheetRow[] = [];
  let visitIndex = 0;
  // The legs since the previous control. There are several when the route passes crossing points.
  let approachLegs: Leg[] = [];

  route.forEach((control, routeIndex) => {
    const leg = routeIndex > 0 ? legs[routeIndex - 1] : undefined;
    if (leg) approachLegs.push(leg);
    if (routeIndex > 0 && routeIndex === route.length - 1 && control === finish) {
      rows.push(createInstructionRow(getFinishInstruction(approachLegs), sumLengths(approachLegs)));
      return;
    }
    if (leg && control.kind === 'start' && control !== start) {
      rows.push(createInstructionRow('mapExchange', sumLengths(approachLegs)));
    } else if (leg?.marked) {
      rows.push(createInstructionRow('markedRoute', leg.lengthMetres));
    }
    if (control.kind === 'crossing') {
      rows.push(createInstructionRow('mandatoryCrossing', null));
      return;
    }
    const visit = visits[visitIndex];
    if (control.kind === 'start') rows.push({ kind: 'start', control });
    if (visit?.control === control) rows.push({ kind: 'visit', visit, visitIndex: visitIndex++ });
    approachLegs = [];
  });
  return rows;
}

function getFinishInstruction(approachLegs: Leg[]): Instruction {
  if (approachLegs.every((leg) => leg.marked)) return 'markedFinish';
  return approachLegs.at(-1)?.marked ? 'funnelFinish' : 'unmarkedFinish';
}

function sumLengths(legs: Leg[]): number | null {
  let totalMetres = 0;
  for (const { lengthMetres } of legs) {
    if (lengthMetres === null) return null;
    totalMetres += lengthMetres;
  }
  return totalMetres;
}

function createInstructionRow(instruction: Instruction, distanceMetres: number | null): SheetRow {
  return { kind: 'instruction', instruction, distanceMetres };
}
