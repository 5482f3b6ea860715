export type FileKind = 'archive' | 'json' | 'image';

/** Enough for every signature, and for an XML declaration. */
export const FILE_HEADER_BYTE_COUNT = 256;

const SIGNATURES: [RegExp, FileKind][] = [
  [/^PK(\x03\x04|\x05\x06)/, 'archive'],
  [/^(\xEF\xBB\xBF)?\s*[{[]/, 'json'],
  // Behind a comment or a Markdown fence. The map reader then names that as the cause.
  [/^(\xEF\xBB\xBF)?\s*(\/[/*]|#|```)[^{]*\{\s*"/, 'json'],
  [/^(\xFF\xD8\xFF|\x89PNG|GIF8|RIFF[^]{4}WEBP|BM[^]{4}\0{4}|II\*\0|MM\0\*|[^]{4}ftyp)/, 'image'],
];

/** One character per byte. */
export function decodeFileHeader(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes.subarray(0, FILE_HEADER_BYTE_COUNT));
}

/** Uses the content, because Android pickers often drop the extension. Null for any other file. */
export function detectFileKind(bytes: Uint8Array): FileKind | null {
  const header = decodeFileHeader(bytes);
  return SIGNATURES.find(([signature]) => signature.test(header))?.[1] ?? null;
}
