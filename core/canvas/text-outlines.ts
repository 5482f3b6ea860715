import { createDependencyCache, memoizeByIdentity } from '@/core/memoize';
import { PAPER_WHITE } from '@/core/scene/colours';
import { measureText, TEXT_ANCHOR_FRACTIONS } from '@/core/scene/text-metrics';
import { BOLD_OUTLINES, REGULAR_OUTLINES } from '@/generated/page-font-outlines';
import { BOLD_WIDTHS, REGULAR_WIDTHS, WIDTH_UNITS_PER_EM } from '@/generated/page-font-widths';
import type { GroupShape, PathShape, SceneLayer, Shape, TextShape } from '@/types/scene';

/** Small enough that an edit re-parses little path data, large enough that there are few views. */
const TARGET_BATCH_SIZE = 32;
const COLUMN_WIDTH_EM = 3;

type TextBatch = [TextShape, ...TextShape[]];

const getCachedGroup = createDependencyCache<GroupShape>();

/**
 * Replaces text with merged glyph paths. An SVG text with a halo is four native views, and Android
 * rebuilds its typeface on every repaint, which is too slow for a map with hundreds of codes.
 * Text with a character that has no outline stays text.
 */
export const outlineLayerText = memoizeByIdentity((layer: SceneLayer): SceneLayer =>
  layer.kind === 'image' ? layer : { ...layer, shapes: outlineShapes(layer.shapes) },
);

/**
 * Texts are batched by their position on the page, not in `shapes`, so that removing or moving one
 * leaves the other batches unchanged. The bucket count is a power of two so that it rarely changes.
 */
const outlineShapes = memoizeByIdentity((shapes: readonly Shape[]): Shape[] => {
  const entries: (Shape | TextBatch)[] = [];
  const bucketCount = 2 ** Math.max(0, Math.floor(Math.log2(shapes.length / TARGET_BATCH_SIZE)));
  let openBatchesByBucket: TextBatch[][] = [];
  for (const shape of shapes) {
    if (shape.kind !== 'text' || formatGlyphPath(shape) === null) {
      // This shape may cover earlier text, so later text must not join a batch beneath it.
      openBatchesByBucket = [];
      entries.push(
        shape.kind === 'group' ? { ...shape, shapes: outlineShapes(shape.shapes) } : shape,
      );
      continue;
    }
    const columnIndex = Math.floor(Math.abs(shape.x) / (COLUMN_WIDTH_EM * shape.fontSize));
    const openBatches = (openBatchesByBucket[columnIndex % bucketCount] ??= []);
    const batch = openBatches.find((texts) => hasSamePaint(texts[0], shape));
    if (batch) {
      batch.push(shape);
    } else {
      const newBatch: TextBatch = [shape];
      openBatches.push(newBatch);
      entries.push(newBatch);
    }
  }
  return entries.map((entry) =>
    Array.isArray(entry) ? getCachedGroup(entry[0], entry, () => mergeTexts(entry)) : entry,
  );
});

function hasSamePaint(a: TextShape, b: TextShape): boolean {
  return a.fontSize === b.fontSize && a.fill === b.fill && a.haloWidth === b.haloWidth;
}

/** In font units. The outlines are relative, so one absolute move places each glyph. */
const formatGlyphPath = memoizeByIdentity((shape: TextShape): string | null => {
  const { text, bold, anchor = 'start' } = shape;
  const outlines = bold ? BOLD_OUTLINES : REGULAR_OUTLINES;
  const widths = bold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  const unitsPerMm = WIDTH_UNITS_PER_EM / shape.fontSize;
  const y = Math.round(shape.y * unitsPerMm);
  let x = Math.round(
    shape.x * unitsPerMm -
      measureText(text, WIDTH_UNITS_PER_EM, bold) * TEXT_ANCHOR_FRACTIONS[anchor],
  );
  let data = '';
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    const outline = outlines[codeUnit];
    if (outline === undefined) return null;
    data += `M${x} ${y}${outline}`;
    x += widths[codeUnit] ?? 0;
  }
  return data;
});

function mergeTexts(texts: TextBatch): GroupShape {
  const [{ fontSize, fill, haloWidth = 0 }] = texts;
  const scale = fontSize / WIDTH_UNITS_PER_EM;
  const data = texts.map(formatGlyphPath).join('');
  const glyphs: PathShape = { kind: 'path', key: 'glyphs', data, fill };
  const halo: PathShape = {
    kind: 'path',
    key: 'halo',
    data,
    stroke: PAPER_WHITE,
    strokeWidth: (2 * haloWidth) / scale,
    lineJoin: 'round',
  };
  return {
    kind: 'group',
    transform: [scale, 0, 0, scale, 0, 0],
    shapes: haloWidth > 0 ? [halo, glyphs] : [glyphs],
  };
}
