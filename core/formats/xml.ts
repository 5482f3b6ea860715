import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { UserFacingError } from '@/core/errors';
import { decodeFileHeader } from '@/core/file-kind';
import { truncateText } from '@/core/text';
import type { Point } from '@/types/geometry';

/** Names have no namespace prefix, and text and attribute values are trimmed. */
export interface XmlElement {
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

/** fast-xml-parser's ordered output: `{ [name]: children, ':@': attributes }` or `{ '#text' }`. */
type ParsedNode = Record<string, ParsedNode[]> & {
  '#text'?: string;
  ':@'?: XmlElement['attributes'];
};

const ENCODING_DECLARATION = /^\s*<\?xml[^>]*encoding\s*=\s*["']([^"']+)["']/;
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Beyond any map or grid coordinate. */
const MAX_MAGNITUDE = 1e8;
const MAX_QUOTED_LENGTH = 40;

export function parseXml(bytes: Uint8Array): XmlElement {
  const text = decodeXml(bytes).trim();
  if (!text.startsWith('<')) throw new UserFacingError('courseFile.foreign.unknown');
  // No course format declares entities, so refusing them all rules out entity expansion.
  if (text.includes('<!ENTITY')) throw new UserFacingError('courseFile.errors.entities');

  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw isRootClosed(text)
      ? new UserFacingError('courseFile.errors.damagedAtLine', { line: validation.err.line })
      : new UserFacingError('courseFile.errors.cutOff');
  }
  const [root] = convertNodes('', {}, parseNodes(text)).children;
  if (!root) throw new UserFacingError('courseFile.errors.cutOff');
  return root;
}

export function findChild(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function getChildren(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

/** Empty when there is no such child. */
export function getChildText(parent: XmlElement | undefined, name: string): string {
  return findChild(parent, name)?.text ?? '';
}

export function readChildNumber(parent: XmlElement | undefined, name: string): number | null {
  return parseXmlNumber(getChildText(parent, name), name);
}

export function readAttributeNumber(element: XmlElement | undefined, name: string): number | null {
  return element ? parseXmlNumber(element.attributes[name], `${element.name} ${name}`) : null;
}

/** Reads the `x` and `y` attributes into a point whose y grows downward. */
export function readPoint(element: XmlElement | undefined, isYUpward = true): Point | null {
  const x = readAttributeNumber(element, 'x');
  const y = readAttributeNumber(element, 'y');
  return x === null || y === null ? null : { x, y: isYUpward ? -y : y };
}

export function readPoints(elements: XmlElement[], isYUpward = true): Point[] {
  return elements.flatMap((element) => readPoint(element, isYUpward) ?? []);
}

/** Accepts a decimal comma, which programs write under some system locales. */
function parseXmlNumber(text: string | undefined, field: string): number | null {
  if (!text) return null;
  const value = Number(text.replace(',', '.'));
  if (DECIMAL_NUMBER.test(text) && Math.abs(value) <= MAX_MAGNITUDE) return value;
  throw new UserFacingError('courseFile.errors.invalidNumber', {
    field,
    value: truncateText(text, MAX_QUOTED_LENGTH),
  });
}

function decodeXml(bytes: Uint8Array): string {
  const encoding = ENCODING_DECLARATION.exec(decodeFileHeader(bytes))?.[1] ?? 'utf-8';
  try {
    return legacyHookDecode(bytes, encoding);
  } catch (cause) {
    throw new UserFacingError('courseFile.errors.encoding', { encoding }, { cause });
  }
}

function isRootClosed(text: string): boolean {
  const rootName = /<([\w:.-]+)/.exec(text)?.[1];
  return text.includes(`</${rootName}>`);
}

function parseNodes(text: string): ParsedNode[] {
  const parser = new XMLParser({
    preserveOrder: true,
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    ignorePiTags: true,
    // Decodes numeric character references such as &#233;.
    htmlEntities: true,
    // Skips building a path string for every node.
    jPath: false,
  });
  try {
    return parser.parse(text);
  } catch (cause) {
    throw new UserFacingError('courseFile.errors.damaged', {}, { cause });
  }
}

function convertNodes(
  name: string,
  attributes: XmlElement['attributes'],
  nodes: ParsedNode[],
): XmlElement {
  const element: XmlElement = { name, attributes, text: '', children: [] };
  for (const node of nodes) {
    const [childName = ''] = Object.keys(node);
    if (childName === '#text') element.text = (element.text + node['#text']).trim();
    else element.children.push(convertNodes(childName, node[':@'] ?? {}, node[childName] ?? []));
  }
  return element;
}
