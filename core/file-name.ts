/** At four UTF-8 bytes per code point, this stays under the 255-byte limit of file systems. */
const MAX_STEM_CODE_POINT_COUNT = 60;
const DEFAULT_STEM = 'Pinpunch';

/** Reserved in paths or URIs, control characters, and marks that reverse the text direction. */
const UNSAFE_CHARACTERS = /[<>:"/\\|?*%#\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]/g;
const LONE_SURROGATE = /^[\ud800-\udfff]$/;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** A name that every common file system accepts. `extension` has no leading dot. */
export function createSafeFileName(title: string, extension: string): string {
  const text = title.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const stem = Array.from(text)
    .filter((character) => !LONE_SURROGATE.test(character))
    .slice(0, MAX_STEM_CODE_POINT_COUNT)
    .join('')
    .replace(OUTER_DOTS_AND_SPACES, '')
    .replace(WINDOWS_DEVICE_NAME, '_$&');
  return `${stem || DEFAULT_STEM}.${extension}`;
}
