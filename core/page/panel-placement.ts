import {
  buildDescriptionSheet,
  measureDescriptionSheet,
} from '@/core/descriptions/description-sheet';
import { createShapeScene } from '@/core/scene/place-scene';
import type { Point, Size } from '@/types/geometry';
import type { Scene } from '@/types/scene';

import {
  findPlacement,
  getImageCoverage,
  PLACEMENT_COSTS,
  type PageContent,
} from './block-placement';
import { buildBlockShape, placeBlockAt, type Block, type PlacedBlock } from './blocks';
import type { PageContext } from './page-context';

/** An automatic panel shrinks to these cell sizes rather than cover a control or a leg. */
const REDUCED_CELL_MM = 5;
const MIN_CELL_MM = 4;
/** Of the printable height. A lower panel has more columns. */
const HEIGHT_FRACTIONS = [1, 0.5, 0.25];

/** Excludes any position on a control or on ten legs. */
const MAX_PANEL_COST = 10 * PLACEMENT_COSTS.leg;

/** Null when the panel is hidden. */
export function placePanelAt(context: PageContext, position: Point): PlacedBlock | null {
  const { resolved, printableArea } = context;
  if (!isPanelEnabled(context)) return null;
  const block = createPanelBlock(context, resolved.layout.descCellMm, printableArea);
  return placeBlockAt(block, position, printableArea);
}

/** For a course page with no panel: a sheet of its own for the panel, if there should be one. */
export function buildOverflowPanelScenes(context: PageContext): Scene[] {
  const { resolved, pageSize, printableArea, isEditing, showSolution } = context;
  const isParticipantSheet = resolved.course !== null && !pageSize && !isEditing && !showSolution;
  if (!isParticipantSheet || resolved.visits.length === 0) return [];
  const panel = placePanelAt(context, printableArea);
  return panel ? [createShapeScene(context.size, [buildBlockShape(panel, false)])] : [];
}

function isPanelEnabled({ resolved, exercise, showSolution }: PageContext): boolean {
  const revealsHiddenControls = exercise?.kind === 'line' && !showSolution;
  return resolved.layout.showDescPanel && !revealsHiddenControls;
}

/** Null when the panel is hidden or would cover a control. */
export function findAutomaticPanel(context: PageContext, content: PageContent): PlacedBlock | null {
  const { course, visits } = context.resolved;
  // The setter needs all of the master map to place controls on.
  const needsBlankPaper = course === null;
  if (!isPanelEnabled(context) || visits.length === 0) return null;
  let best: PlacedBlock | null = null;
  let costLimit = MAX_PANEL_COST;
  for (const block of generatePanelVariants(context)) {
    if (needsBlankPaper && !fitsBesideImage(context, block.size)) continue;
    const { bounds, cost } = findPlacement(block.size, 'topRight', content, costLimit);
    if (cost >= costLimit || (needsBlankPaper && getImageCoverage(bounds, content) > 0)) continue;
    best = { block, bounds };
    // A later, less preferred variant has to cover about one leg less.
    costLimit = cost - PLACEMENT_COSTS.leg / 2;
    if (cost < PLACEMENT_COSTS.leg) break;
  }
  return best;
}

function fitsBesideImage({ imageArea: image, size: page }: PageContext, size: Size): boolean {
  return (
    size.width < Math.max(image.x, page.width - image.x - image.width) ||
    size.height < Math.max(image.y, page.height - image.y - image.height)
  );
}

/** Blocks of distinct sizes that fit on the page, the preferred one first. */
function* generatePanelVariants(context: PageContext): Generator<Block> {
  const { resolved, pageSize, printableArea } = context;
  const cellLimits = pageSize ? [MIN_CELL_MM] : [Infinity, REDUCED_CELL_MM, MIN_CELL_MM];
  const seenWidths = new Set<number>();
  for (const cellLimit of cellLimits) {
    for (const fraction of HEIGHT_FRACTIONS) {
      const cellMm = Math.min(resolved.layout.descCellMm, cellLimit);
      // An unlimited width prevents truncation; a variant that is too wide is skipped instead.
      const maxSize = { width: Infinity, height: printableArea.height * fraction };
      const block = createPanelBlock(context, cellMm, maxSize);
      const { width } = block.size;
      if (!seenWidths.has(width) && width <= printableArea.width) yield block;
      seenWidths.add(width);
    }
  }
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
