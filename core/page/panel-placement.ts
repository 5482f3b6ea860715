import {
  buildDescriptionSheet,
  measureDescriptionSheet,
} from '@/core/descriptions/description-sheet';
import type { Size } from '@/types/geometry';

import {
  CORNERS,
  findPlacement,
  getImageCoverage,
  PLACEMENT_COSTS,
  type PageContent,
} from './block-placement';
import { placeBlockAt, scaleToFit, type Block, type PlacedBlock } from './blocks';
import type { PageContext } from './page-context';

/** An automatic panel shrinks to these cell sizes rather than cover a control or a leg. */
const REDUCED_CELL_MM = 5;
const MIN_CELL_MM = 4;
/** Of the printable height. A lower panel has more columns. */
const HEIGHT_FRACTIONS = [1, 0.5, 0.25];

/** Null when the panel is hidden, or when it is automatic and optional and there is no room. */
export function placeDescriptionPanel(
  context: PageContext,
  content: PageContent,
): PlacedBlock | null {
  const { resolved, pageSize, printableArea } = context;
  const { descPanelPos, descCellMm } = resolved.layout;
  if (!isPanelEnabled(context)) return null;
  if (descPanelPos && !pageSize) {
    const block = createPanelBlock(context, descCellMm, printableArea);
    return placeBlockAt(block, descPanelPos, printableArea);
  }

  const panel = findAutomaticPanel(context, content);
  // A course on full paper keeps its panel whatever it covers, and the course check reports that.
  const isOptional = !resolved.course || pageSize !== undefined;
  return panel && isOptional && panel.cost >= PLACEMENT_COSTS.control ? null : panel;
}

function isPanelEnabled({ resolved, exercise, showSolution }: PageContext): boolean {
  const revealsHiddenControls = exercise?.kind === 'line' && !showSolution;
  return resolved.layout.showDescPanel && !revealsHiddenControls;
}

function findAutomaticPanel(context: PageContext, content: PageContent) {
  const { resolved, printableArea } = context;
  if (resolved.visits.length === 0) return null;
  let best: (PlacedBlock & { cost: number }) | null = null;
  for (const block of listPanelVariants(context)) {
    const size = scaleToFit(block.size, 1, printableArea);
    const { bounds, cost } = findPlacement(size, CORNERS.topRight, content);
    // The setter needs all of the master map to place controls on.
    if (!resolved.course && getImageCoverage(bounds, content) > 0) continue;
    if (cost < PLACEMENT_COSTS.leg) return { block, bounds, cost };
    if (!best || cost <= best.cost - PLACEMENT_COSTS.leg) best = { block, bounds, cost };
  }
  return best;
}

/** Blocks of distinct sizes, the preferred one first. */
function listPanelVariants(context: PageContext): Block[] {
  const { resolved, pageSize, printableArea } = context;
  const cellLimits = pageSize ? [MIN_CELL_MM] : [Infinity, REDUCED_CELL_MM, MIN_CELL_MM];
  const variants: Block[] = [];
  for (const cellLimit of cellLimits) {
    for (const fraction of HEIGHT_FRACTIONS) {
      const cellMm = Math.min(resolved.layout.descCellMm, cellLimit);
      // An unlimited width prevents truncation; a variant that is too wide is skipped instead.
      const maxSize = { width: Infinity, height: printableArea.height * fraction };
      const block = createPanelBlock(context, cellMm, maxSize);
      const isNew = variants.every(({ size }) => size.width !== block.size.width);
      if (isNew && block.size.width <= printableArea.width) variants.push(block);
    }
  }
  return variants;
}

function createPanelBlock(context: PageContext, cellMm: number, maxSize: Size): Block {
  const { document, resolved, translator, audience } = context;
  const options = { translator, audience, cellMm, maxSize, style: resolved.layout.descStyle };
  return {
    key: 'description-panel',
    size: measureDescriptionSheet(resolved, options),
    buildShapes: () => buildDescriptionSheet(document, resolved, options).shapes,
  };
}
