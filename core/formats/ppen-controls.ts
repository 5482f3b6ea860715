import { parseFeatureSize, serialiseFeatureSize } from '@/core/descriptions/feature-size';
import { findCellSymbol } from '@/core/descriptions/symbols';
import type { ControlDescription, ControlKind, DescriptionColumn } from '@/types/control';
import type { EventControl, Omission } from '@/types/course-event';

import { findChild, getChildren, getChildText, readPoint, type XmlElement } from './xml';

const CONTROL_KINDS = new Map<string | undefined, ControlKind>([
  ['normal', 'control'],
  ['start', 'start'],
  ['map-exchange', 'start'],
  ['finish', 'finish'],
  ['crossing-point', 'crossing'],
]);

/** "Mandatory crossing" and "navigate to finish", which our sheets derive from the route. */
const DEFAULT_INSTRUCTION_IDS = ['13.3', '14.3'];

export function readPpenControls(root: XmlElement, omissions: Omission[]): EventControl[] {
  const isExchange = ({ attributes }: XmlElement) => Number(attributes.kind === 'map-exchange');
  // A new course takes the map's first start, which must not be a map exchange.
  return getChildren(root, 'control')
    .sort((a, b) => isExchange(a) - isExchange(b))
    .flatMap((element) => readControl(element, omissions) ?? []);
}

function readControl(element: XmlElement, omissions: Omission[]): EventControl | null {
  const code = getChildText(element, 'code');
  const reportOmission = (kind: Omission['kind']) => omissions.push({ kind, subject: code });
  const kind = CONTROL_KINDS.get(element.attributes.kind);
  const position = readPoint(findChild(element, 'location'));
  if (!kind || !position) {
    reportOmission(element.attributes.kind === 'map-issue' ? 'mapIssue' : 'controlWithoutPosition');
    return null;
  }

  const punchPattern = getChildText(element, 'punch-pattern').replace(/\s/g, '');
  const hasValidPunch = /^[01]{49}$/.test(punchPattern) && punchPattern.includes('1');
  if (punchPattern.includes('1') && !hasValidPunch) reportOmission('punch');
  if (findChild(element, 'circle-gaps') ?? findChild(element, 'gaps') ?? element.attributes.gaps) {
    reportOmission('circleGaps');
  }
  const instructionId = findDescriptionBox(element, 'all')?.attributes['iof-2004-ref'];
  const hasOwnInstruction = instructionId && !DEFAULT_INSTRUCTION_IDS.includes(instructionId);
  if (hasOwnInstruction || findChild(element, 'description-text-line')) {
    reportOmission('descriptionRows');
  }
  return {
    key: element.attributes.id ?? '',
    kind,
    code,
    position,
    description: readDescription(element, () => reportOmission('unknownSymbol')),
    text: getChildText(element, 'description-text'),
    pins: hasValidPunch ? [...punchPattern].map((digit) => digit === '1') : undefined,
  };
}

function findDescriptionBox(control: XmlElement, boxName: string): XmlElement | undefined {
  return getChildren(control, 'description').find(({ attributes }) => attributes.box === boxName);
}

function readDescription(control: XmlElement, onUnknownSymbol: () => void): ControlDescription {
  const readCell = (column: DescriptionColumn) => {
    const box = findDescriptionBox(control, column.toUpperCase());
    const symbolId = box?.attributes['iof-2004-ref'];
    if (!symbolId) return column === 'f' && box?.text ? normaliseSize(box.text) : null;
    if (findCellSymbol(column, symbolId)) return symbolId;
    onUnknownSymbol();
    return null;
  };
  return {
    c: readCell('c'),
    d: readCell('d'),
    e: readCell('e'),
    f: readCell('f'),
    g: readCell('g'),
    h: readCell('h'),
  };
}

function normaliseSize(text: string): string {
  const size = parseFeatureSize(text);
  return size ? serialiseFeatureSize(size) : text;
}
