import { createLatestValueCache } from '@/core/memoize';
import { INK_BLACK } from '@/core/scene/colours';
import { formatRectPath } from '@/core/scene/path-data';
import { measureText } from '@/core/scene/text-metrics';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { Translator } from '@/locales/translator';
import type { Rect } from '@/types/geometry';
import type { Shape } from '@/types/scene';

import { BLOCK_PADDING_MM, buildBackground, createTextBlock, type Block } from './blocks';
import type { PageContext } from './page-context';
import { roundUpToSeries } from './round-scale';

const FONT_SIZE_MM = 3;
const BLOCK_HEIGHT_MM = 9;
const CAPTION_BASELINE_MM = 3.6;
const BAR_TOP_MM = 5.6;
const BAR_HEIGHT_MM = 1.4;
const BAR_LABEL_BASELINE_MM = 7.35;
const BAR_OUTLINE_MM = 0.15;
const MIN_BAR_LENGTH_MM = 20;
const BAR_MANTISSAS = [1, 2, 2.5, 5];
const BAR_DIVISION_COUNT = 5;

export function formatScaleCaption(scaleDenominator: number | null, { t }: Translator): string {
  return scaleDenominator === null ? t('page.notToScale') : `1:${scaleDenominator}`;
}

/** Formatting a date is a slow call into the platform on Hermes. */
const getCachedBlock = createLatestValueCache<Block>();

/** The scale and the date, over a scale bar when the map is calibrated. */
export function createScaleBlock(context: PageContext): Block {
  const { frame, date, translator } = context;
  const dependencies = [frame.scaleDenominator, date?.toDateString(), translator];
  return getCachedBlock(dependencies, () => layOutScaleBlock(context));
}

function layOutScaleBlock({ frame, date, translator }: PageContext): Block {
  const caption = [
    formatScaleCaption(frame.scaleDenominator, translator),
    ...(date ? [translator.formatDate(date)] : []),
  ].join(DETAIL_SEPARATOR);
  if (frame.scaleDenominator === null) {
    return createTextBlock('scale', [{ text: caption, fontSize: FONT_SIZE_MM, bold: false }]);
  }

  const metresPerMm = frame.scaleDenominator / 1000;
  const barMetres = Math.ceil(roundUpToSeries(MIN_BAR_LENGTH_MM * metresPerMm, BAR_MANTISSAS));
  const barWidth = barMetres / metresPerMm;
  const bar = { x: BLOCK_PADDING_MM, y: BAR_TOP_MM, width: barWidth, height: BAR_HEIGHT_MM };
  const barLabel = translator.formatDistance(barMetres);
  const barLabelX = bar.x + bar.width + BLOCK_PADDING_MM;
  const contentRight = Math.max(
    barLabelX + measureText(barLabel, FONT_SIZE_MM),
    BLOCK_PADDING_MM + measureText(caption, FONT_SIZE_MM),
  );
  const size = { width: contentRight + BLOCK_PADDING_MM, height: BLOCK_HEIGHT_MM };
  const textStyle = { kind: 'text', fontSize: FONT_SIZE_MM, fill: INK_BLACK } as const;
  return {
    key: 'scale',
    size,
    buildShapes: (isOverImage) => [
      ...buildBackground(size, isOverImage),
      { ...textStyle, key: 'caption', text: caption, x: BLOCK_PADDING_MM, y: CAPTION_BASELINE_MM },
      ...buildBarShapes(bar),
      { ...textStyle, key: 'bar-label', text: barLabel, x: barLabelX, y: BAR_LABEL_BASELINE_MM },
    ],
  };
}

function buildBarShapes(bar: Rect): Shape[] {
  const width = bar.width / BAR_DIVISION_COUNT;
  let filledData = '';
  for (let index = 0; index < BAR_DIVISION_COUNT; index += 2) {
    filledData += formatRectPath({ ...bar, x: bar.x + index * width, width });
  }
  const outlineData = formatRectPath(bar);
  return [
    { kind: 'path', key: 'bar-divisions', data: filledData, fill: INK_BLACK },
    { kind: 'path', key: 'bar', data: outlineData, stroke: INK_BLACK, strokeWidth: BAR_OUTLINE_MM },
  ];
}
