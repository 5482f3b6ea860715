import { getBoundingRect } from '@/core/geometry/rect';
import type { RectAnchor } from '@/core/geometry/rect-anchors';
import type { MapDocument } from '@/types/document';
import type { MapPageOptions } from '@/types/map-page';

import { findPlacement, type PageContent } from './block-placement';
import { placeBlockAt, shrinkToFit, type Block, type PlacedBlock } from './blocks';
import { createNorthArrowBlock } from './north';
import { collectPageContent } from './page-content';
import { createPageContext, type PageContext } from './page-context';
import { findAutomaticPanel, placePanelAt } from './panel-placement';
import { placeOverlayPieces, type Piece } from './pieces';
import { createScaleBlock } from './scale-block';
import { createTitleBlock, placeTextOverlays } from './text-blocks';

export interface PageLayout {
  context: PageContext;
  pieces: Piece[];
  texts: PlacedBlock[];
  title: PlacedBlock | null;
  descriptionPanel: PlacedBlock | null;
  /** All blocks, from bottom to top. */
  blocks: PlacedBlock[];
  content: PageContent;
}

/**
 * The first stage of `layOutPage`: whatever the user positioned, then the title. The course check
 * needs no more, because an automatic panel never covers a control.
 */
export function layOutPriorityItems(
  context: PageContext,
  legsToAvoid = context.resolved.legs,
): PageLayout {
  const { showTitle, titlePos, descPanelPos } = context.resolved.layout;
  const pieces = placeOverlayPieces(context);
  const pieceBounds = pieces.map((piece) => getBoundingRect(piece.outline));
  const content = collectPageContent(context, legsToAvoid, pieceBounds);
  const page: PlacedBlocks = { blocks: [], content };
  const texts = placeTextOverlays(context).map((text) => addBlock(page, text));

  // Stored positions refer to the full paper, so a slot ignores them.
  const isFullPage = !context.pageSize;
  const descriptionPanel = isFullPage && descPanelPos ? placePanelAt(context, descPanelPos) : null;
  if (descriptionPanel) addBlock(page, descriptionPanel);

  let title: PlacedBlock | null = null;
  if (showTitle) {
    const block = createTitleBlock(context);
    title =
      isFullPage && titlePos
        ? addBlock(page, placeBlockAt(block, titlePos, context.printableArea))
        : addAutomaticBlock(page, block, 'topLeft');
  }
  return { ...page, context, pieces, texts, title, descriptionPanel };
}

/** Positions everything but the numbers, and draws nothing. */
export function layOutPage(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): PageLayout {
  const context = createPageContext(document, courseId, options);
  const layout = layOutPriorityItems(context);
  if (!layout.descriptionPanel) {
    const panel = findAutomaticPanel(context, layout.content);
    layout.descriptionPanel = panel && addBlock(layout, panel);
  }
  addAutomaticBlock(layout, createScaleBlock(context), 'bottomLeft');
  const northArrow = createNorthArrowBlock(context);
  if (northArrow) addAutomaticBlock(layout, northArrow, 'topRight');
  return layout;
}

type PlacedBlocks = Pick<PageLayout, 'blocks' | 'content'>;

function addBlock({ blocks, content }: PlacedBlocks, placed: PlacedBlock): PlacedBlock {
  blocks.push(placed);
  content.blocks.push(placed.bounds);
  return placed;
}

function addAutomaticBlock(
  page: PlacedBlocks,
  block: Block,
  preferredCorner: RectAnchor,
): PlacedBlock {
  const size = shrinkToFit(block.size, page.content.printableArea);
  const { bounds } = findPlacement(size, preferredCorner, page.content);
  return addBlock(page, { block, bounds });
}
