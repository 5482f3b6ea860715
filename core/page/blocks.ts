import { createRectFromSize } from '@/core/geometry/rect';
import { getFitFactor, scaleSize } from '@/core/geometry/size';
import { createDependencyCache } from '@/core/memoize';
import { clampNumber, sumNumbers } from '@/core/numbers';
import { INK_BLACK, PAPER_WHITE } from '@/core/scene/colours';
import { formatRectPath } from '@/core/scene/path-data';
import { CAP_HEIGHT_RATIO, LINE_HEIGHT_RATIO, measureText } from '@/core/scene/text-metrics';
import type { Point, Rect, Size } from '@/types/geometry';
import type { Shape } from '@/types/scene';

export const BLOCK_PADDING_MM = 1.5;
export const BACKGROUND_PAINT = { fill: PAPER_WHITE, stroke: INK_BLACK, strokeWidth: 0.15 };

/** A box on the page, such as the title. Layout reads only `size`; drawing is deferred. */
export interface Block {
  key: string;
  size: Size;
  /** The shapes have their origin at the block's top-left corner. */
  buildShapes: (isOverImage: boolean) => readonly Shape[];
}

export interface PlacedBlock {
  block: Block;
  /** Paper millimetres. The block is scaled to this size. */
  bounds: Rect;
}

export interface TextLine {
  text: string;
  fontSize: number;
  bold: boolean;
}

/** A framed white box, which keeps a block legible over an aerial photo. */
export function buildBackground(size: Size, isOverImage: boolean): Shape[] {
  if (!isOverImage) return [];
  const data = formatRectPath(createRectFromSize(size));
  return [{ kind: 'path', key: 'background', data, ...BACKGROUND_PAINT }];
}

/** `lines` must not be empty. */
export function createTextBlock(key: string, lines: readonly TextLine[]): Block {
  const widths = lines.map(({ text, fontSize, bold }) => measureText(text, fontSize, bold));
  const textHeight = sumNumbers(lines.map((line) => line.fontSize * LINE_HEIGHT_RATIO));
  const size = {
    width: Math.max(...widths) + 2 * BLOCK_PADDING_MM,
    height: textHeight + BLOCK_PADDING_MM,
  };
  const buildShapes = (isOverImage: boolean) => {
    const shapes = buildBackground(size, isOverImage);
    let lineTop = BLOCK_PADDING_MM / 2;
    for (const line of lines) {
      const y = lineTop + (line.fontSize * (LINE_HEIGHT_RATIO + CAP_HEIGHT_RATIO)) / 2;
      if (line.text)
        shapes.push({ kind: 'text', ...line, x: BLOCK_PADDING_MM, y, fill: INK_BLACK });
      lineTop += line.fontSize * LINE_HEIGHT_RATIO;
    }
    return shapes;
  };
  return { key, size, buildShapes };
}

/** `size`, reduced if it is larger than `maxSize`. */
export function shrinkToFit(size: Size, maxSize: Size): Size {
  return scaleSize(size, Math.min(1, getFitFactor(size, maxSize)));
}

/** Puts the top-left corner as near to `position` as keeps the block inside `area`. */
export function placeBlockAt(block: Block, position: Point, area: Rect): PlacedBlock {
  const size = shrinkToFit(block.size, area);
  const x = clampNumber(position.x, area.x, area.x + area.width - size.width);
  const y = clampNumber(position.y, area.y, area.y + area.height - size.height);
  return { block, bounds: { x, y, ...size } };
}

const getCachedShape = createDependencyCache<Shape>();

export function buildBlockShape({ block, bounds }: PlacedBlock, isOverImage: boolean): Shape {
  const scale = bounds.width / block.size.width;
  return getCachedShape(block, [scale, bounds.x, bounds.y, isOverImage], () => ({
    kind: 'group',
    key: block.key,
    transform: [scale, 0, 0, scale, bounds.x, bounds.y],
    shapes: block.buildShapes(isOverImage),
  }));
}
