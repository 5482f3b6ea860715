import { listChangedItems, splitIntoChunks } from '@/core/collections';
import { getCircleBounds } from '@/core/geometry/rect';
import type { SpatialIndex } from '@/core/geometry/spatial-index';
import { createLatestValueCache } from '@/core/memoize';
import type { PageContext } from '@/core/page/page-context';
import type { ResolvedCourse } from '@/types/resolved-course';

import { formatSymbolPath, getSymbolRadius } from './control-symbols';
import type { PlacedSymbol } from './course-geometry';
import { getInkColour, type Stroke } from './overprint-paint';

/** The painter parses a changed path again, so an edit should change only a short one. */
const SYMBOLS_PER_BATCH = 48;

interface DrawnPage {
  symbols: readonly PlacedSymbol[];
  paths: Map<PlacedSymbol, string>;
}

// Showing a course must not evict the master map's paths, of which there are many more.
const getLatestMasterPage = createLatestValueCache<DrawnPage>();
const getLatestCoursePage = createLatestValueCache<DrawnPage>();

/** Batches of one stroke per colour. */
export function buildSymbolStrokes(
  context: PageContext,
  symbols: readonly PlacedSymbol[],
  symbolIndex: SpatialIndex<PlacedSymbol>,
): Stroke[][] {
  const paths = updateSymbolPaths(context.resolved, symbols, symbolIndex);
  return splitIntoChunks(symbols, SYMBOLS_PER_BATCH).map((batch, batchIndex) => {
    const dataByColour = new Map<string, string>();
    batch.forEach((symbol) => {
      const colour = getInkColour(context, symbol.control.colour);
      dataByColour.set(colour, (dataByColour.get(colour) ?? '') + paths.get(symbol));
    });
    return [...dataByColour].map(([colour, data]) => ({
      key: `symbols-${batchIndex}-${colour}`,
      data,
      colour,
    }));
  });
}

/** Draws only the symbols that overlap a difference from the previous page. */
function updateSymbolPaths(
  resolved: ResolvedCourse,
  symbols: readonly PlacedSymbol[],
  symbolIndex: SpatialIndex<PlacedSymbol>,
): ReadonlyMap<PlacedSymbol, string> {
  const getLatestPage = resolved.course ? getLatestCoursePage : getLatestMasterPage;
  const page = getLatestPage([resolved.layout.circleMm, resolved.finish], () => ({
    symbols: [],
    paths: new Map(),
  }));
  const findNeighbours = (symbol: PlacedSymbol) => symbolIndex.findItems(getCircleBounds(symbol));
  const changedSymbols = listChangedItems(page.symbols, symbols);
  changedSymbols.forEach((symbol) => page.paths.delete(symbol));
  const isMostlyNew = changedSymbols.length >= symbols.length;
  for (const symbol of isMostlyNew ? symbols : new Set(changedSymbols.flatMap(findNeighbours))) {
    page.paths.set(symbol, formatCutSymbolPath(resolved, symbol, findNeighbours(symbol)));
  }
  page.symbols = symbols;
  return page.paths;
}

function formatCutSymbolPath(
  { layout: { circleMm }, finish }: ResolvedCourse,
  symbol: PlacedSymbol,
  neighbours: readonly PlacedSymbol[],
): string {
  const { control, centre, direction } = symbol;
  const circles = neighbours
    .filter((other) => other !== symbol && isCircular(other))
    .map((other) => ({
      centre: other.centre,
      radius: getSymbolRadius(other.control.kind, circleMm),
    }));
  const data = formatSymbolPath(control.kind, centre, circleMm, direction, circles);
  const isSharedStart = control === finish && control.kind === 'start';
  return isSharedStart ? data + formatSymbolPath('finish', centre, circleMm) : data;
}

function isCircular({ control }: PlacedSymbol): boolean {
  return control.kind === 'control' || control.kind === 'finish';
}
