import { UserFacingError } from '@/core/errors';
import { detectFileKind, decodeFileHeader } from '@/core/file-kind';
import type { Catalogue } from '@/locales/en';

type ForeignKind = keyof Catalogue['courseFile']['foreign'];

const SIGNATURES: [RegExp, ForeignKind][] = [
  [/^$/, 'empty'],
  [/^%PDF/, 'pdf'],
  [/^\xAD\x0C/, 'ocadMap'],
  [/<map [^>]*openorienteering/, 'mapperMap'],
];

const ROOT_ELEMENT_KINDS = new Map<string, ForeignKind>([
  ['ResultList', 'resultList'],
  ['StartList', 'startList'],
  ['EntryList', 'entryList'],
  ['CompetitorList', 'entryList'],
  ['gpx', 'track'],
  ['kml', 'track'],
]);

/** Throws when the first bytes show that the file is of another type. */
export function rejectForeignSignature(bytes: Uint8Array): void {
  const header = decodeFileHeader(bytes);
  const kind = detectFileKind(bytes) ?? SIGNATURES.find(([pattern]) => pattern.test(header))?.[1];
  if (kind) throw new UserFacingError(`courseFile.foreign.${kind}`);
}

export function createForeignXmlError(rootName: string): UserFacingError {
  const kind = ROOT_ELEMENT_KINDS.get(rootName) ?? 'otherXml';
  return new UserFacingError(`courseFile.foreign.${kind}`, { name: rootName });
}
