import { BOLD_WIDTHS, REGULAR_WIDTHS, WIDTH_UNITS_PER_EM } from '@/generated/page-font-widths';

/** Height of Arimo's capitals and digits as a fraction of the font size. */
export const CAP_HEIGHT_RATIO = 0.688;
export const LINE_HEIGHT_RATIO = 1.2;
/** The position of each anchor, as a fraction of the text's width. */
export const TEXT_ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

const ELLIPSIS = '…';
const DEFAULT_MIN_SIZE_RATIO = 0.7;
/** Absorbs rounding, so that text always fits the width that `measureText` gave for it. */
const WIDTH_TOLERANCE = 1e-6;

interface FittedText {
  text: string;
  fontSize: number;
}

/** Advance width in the unit of `fontSize`, without kerning. A missing glyph counts as 1 em. */
export function measureText(text: string, fontSize: number, bold = false): number {
  const widths = bold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let unitCount = 0;
  for (let index = 0; index < text.length; index++) {
    unitCount += widths[text.charCodeAt(index)] ?? WIDTH_UNITS_PER_EM;
  }
  return (unitCount * fontSize) / WIDTH_UNITS_PER_EM;
}

/** Breaks at newlines and spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(text: string, maxWidth: number, fontSize: number, bold = false): string[] {
  const lines: string[] = [];
  for (const paragraph of text.split(/\r\n|\r|\n/)) {
    let line = '';
    for (const word of paragraph.split(/[ \t]+/).filter(Boolean)) {
      const extendedLine = line === '' ? word : `${line} ${word}`;
      if (measureText(extendedLine, fontSize, bold) <= maxWidth + WIDTH_TOLERANCE) {
        line = extendedLine;
        continue;
      }
      if (line !== '') lines.push(line);
      const segments = splitAtWidth(word, maxWidth, fontSize, bold);
      line = segments.pop() ?? '';
      lines.push(...segments);
    }
    lines.push(line);
  }
  return lines;
}

/** Fits `text` on one line: reduces the size down to `minFontSize`, then truncates with "…". */
export function fitText(
  text: string,
  maxWidth: number,
  fontSize: number,
  bold = false,
  minFontSize = fontSize * DEFAULT_MIN_SIZE_RATIO,
): FittedText {
  const line = text.replace(/[\r\n\t]+/g, ' ');
  const width = measureText(line, fontSize, bold);
  if (line === '' || width <= maxWidth + WIDTH_TOLERANCE) return { text: line, fontSize };
  const reducedFontSize = (fontSize * maxWidth) / width;
  if (reducedFontSize >= minFontSize) return { text: line, fontSize: reducedFontSize };
  const prefixWidth = maxWidth - measureText(ELLIPSIS, minFontSize, bold);
  const [prefix = ''] = splitAtWidth(line, prefixWidth, minFontSize, bold);
  return { text: prefix.trimEnd() + ELLIPSIS, fontSize: minFontSize };
}

/** Each segment has at least one code point, even if that is wider than `maxWidth`. */
function splitAtWidth(text: string, maxWidth: number, fontSize: number, bold: boolean): string[] {
  const segments: string[] = [];
  let segment = '';
  let segmentWidth = 0;
  for (const character of text) {
    const width = measureText(character, fontSize, bold);
    if (segment !== '' && width > 0 && segmentWidth + width > maxWidth + WIDTH_TOLERANCE) {
      segments.push(segment);
      segment = '';
      segmentWidth = 0;
    }
    segment += character;
    segmentWidth += width;
  }
  return [...segments, segment];
}
