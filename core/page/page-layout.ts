import { getBoundingRect } from '@/core/geometry/rect';
import type { MapDocument } from '@/types/document';
import type { Point } from '@/types/geometry';
import type { MapPageOptions } from '@/types/map-page';

import { CORNERS, findPlacement, type PageContent } from './block-placement';
import { placeBlockAt, scaleToFit, type Block, type PlacedBlock } from './blocks';
import { createNorthArrowBlock } from './north';
import { collectPageContent } from './page-content';
import { createPageContext, type PageContext } from './page-context';
import { placeDescriptionPanel } from './panel-placement';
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
 * Positions everything but the numbers, and draws nothing. Whatever the user positioned comes
 * first, then the automatic blocks from the largest to the smallest.
 */
export function layOutPage(
  document: MapDocument,
  courseId: string | null,
  options: MapPageOptions,
): PageLayout {
  const context = createPageContext(document, courseId, options);
  const { printableArea, pageSize, resolved } = context;
  const { showTitle, titlePos } = resolved.layout;
  const pieces = placeOverlayPieces(context);
  const pieceBounds = pieces.map((piece) => getBoundingRect(piece.outline));
  const content = collectPageContent(context, pieceBounds);

  const blocks: PlacedBlock[] = [];
  const addBlock = (placed: PlacedBlock) => {
    blocks.push(placed);
    content.blocks.push(placed.bounds);
    return placed;
  };
  const addAutomaticBlock = (block: Block, preferredCorner: Point) => {
    const size = scaleToFit(block.size, 1, printableArea);
    return addBlock({ block, bounds: findPlacement(size, preferredCorner, content).bounds });
  };

  const texts = placeTextOverlays(context).map(addBlock);
  // Stored positions refer to the full paper, so a slot ignores them.
  let title =
    showTitle && titlePos && !pageSize
      ? addBlock(placeBlockAt(createTitleBlock(context), titlePos, printableArea))
      : null;
  const descriptionPanel = placeDescriptionPanel(context, content);
  if (descriptionPanel) addBlock(descriptionPanel);
  if (showTitle) title ??= addAutomaticBlock(createTitleBlock(context), CORNERS.topLeft);
  addAutomaticBlock(createScaleBlock(context), CORNERS.bottomLeft);
  const northArrow = createNorthArrowBlock(context);
  if (northArrow) addAutomaticBlock(northArrow, CORNERS.topRight);

  return { context, pieces, texts, title, descriptionPanel, blocks, content };
}
