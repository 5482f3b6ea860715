import { getBoundingRect } from '@/core/geometry/rect';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';
import type { MapPageOptions } from '@/types/map-page';

import { CORNERS, findPlacement, type PageContent } from './block-placement';
import { placeBlockAt, scaleToFit, type Block, type PlacedBlock } from './blocks';
import { createNorthArrowBlock } from './north';
import { collectPageContent } from './page-content';
import { createPageContext, type PageContext } from './page-context';
import { findAutomaticPanel, placePanelAt } from './panel-placement';
import { placeOverlayPieces, type Piece } from './pieces';
import { createScaleBlock } from './scale-block';
import { createTitleBlock, placeTextOverlays } from './text-blocks';

interface PageItems {
  pieces: Piece[];
  title: PlacedBlock | null;
  descriptionPanel: PlacedBlock | null;
}

export interface PageLayout extends PageItems {
  context: PageContext;
  texts: PlacedBlock[];
  /** All blocks, from bottom to top. */
  blocks: PlacedBlock[];
  content: PageContent;
}

/** What the user positioned. The title and the panel are null when hidden or automatic. */
export function placeFixedItems(context: PageContext): PageItems {
  const { showTitle, titlePos, descPanelPos } = context.resolved.layout;
  const pieces = placeOverlayPieces(context);
  // Stored positions refer to the full paper, so a slot ignores them.
  if (context.pageSize) return { pieces, title: null, descriptionPanel: null };
  return {
    pieces,
    title:
      showTitle && titlePos
        ? placeBlockAt(createTitleBlock(context), titlePos, context.printableArea)
        : null,
    descriptionPanel: descPanelPos && placePanelAt(context, descPanelPos),
  };
}

/**
 * Positions everything but the numbers, and draws nothing. Whatever the user positioned comes
 * first, then the automatic blocks from the largest to the smallest.
 */
export function layOutPage(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): PageLayout {
  const context = createPageContext(document, courseId, options);
  const fixed = placeFixedItems(context);
  const pieceBounds = fixed.pieces.map((piece) => getBoundingRect(piece.outline));
  const content = collectPageContent(context, pieceBounds);

  const blocks: PlacedBlock[] = [];
  const addBlock = (placed: PlacedBlock) => {
    blocks.push(placed);
    content.blocks.push(placed.bounds);
    return placed;
  };
  const addAutomaticBlock = (block: Block, preferredCorner: Point) => {
    const size = scaleToFit(block.size, 1, context.printableArea);
    return addBlock({ block, bounds: findPlacement(size, preferredCorner, content).bounds });
  };

  const texts = placeTextOverlays(context).map(addBlock);
  let title = fixed.title && addBlock(fixed.title);
  const descriptionPanel = fixed.descriptionPanel ?? findAutomaticPanel(context, content);
  if (descriptionPanel) addBlock(descriptionPanel);
  if (context.resolved.layout.showTitle) {
    title ??= addAutomaticBlock(createTitleBlock(context), CORNERS.topLeft);
  }
  addAutomaticBlock(createScaleBlock(context), CORNERS.bottomLeft);
  const northArrow = createNorthArrowBlock(context);
  if (northArrow) addAutomaticBlock(northArrow, CORNERS.topRight);

  return { context, pieces: fixed.pieces, texts, title, descriptionPanel, blocks, content };
}
