import { listChangedItems } from '@/core/collections';
import { getCircleBounds } from '@/core/geometry/rect';
import { createSpatialIndex } from '@/core/geometry/spatial-index';
import { isDeepEqual } from '@/core/structural-sharing';
import type { Rect, Size } from '@/types/geometry';

import type { PlacedSymbol } from './course-geometry';
import type { PlacedNumber } from './number-placement';

/** Everything that the numbers of a page without legs depend on. */
interface PageInput {
  symbols: readonly PlacedSymbol[];
  blockedAreas: readonly Rect[];
  settings: { fontSize: number; pageSize: Size; area: Rect };
}

interface NumberedPage extends PageInput {
  numbers: Map<PlacedSymbol, PlacedNumber>;
}

type NumberPlacer = (symbol: PlacedSymbol) => PlacedNumber;

/** Affects only how many numbers the next page recomputes, never their positions. */
let latestPage: NumberedPage | null = null;

/**
 * Wraps `placeNumber`, which is then skipped for each number of the previous page that has no change
 * in its search area. A number that moves is itself a change for the numbers placed after it.
 */
export function reuseUnaffectedNumbers(input: PageInput, placeNumber: NumberPlacer): NumberPlacer {
  const previousPage = isDeepEqual(latestPage?.settings, input.settings) ? latestPage : null;
  const changedAreas = previousPage ? listChangedAreas(previousPage, input) : [];
  const changeIndex = createSpatialIndex<Rect>(input.settings.pageSize, changedAreas.length, 0);
  const recordChange = (area: Rect) => changeIndex.insertItem(area, area);
  changedAreas.forEach(recordChange);

  const numbers = new Map<PlacedSymbol, PlacedNumber>();
  latestPage = { ...input, numbers };
  return (symbol) => {
    const previous = previousPage?.numbers.get(symbol);
    const isUnaffected = previous && changeIndex.findItems(previous.searchArea).length === 0;
    const number = isUnaffected ? previous : placeNumber(symbol);
    if (!isUnaffected && !isDeepEqual(previous?.bounds, number.bounds)) {
      if (previous) recordChange(previous.bounds);
      recordChange(number.bounds);
    }
    numbers.set(symbol, number);
    return number;
  };
}

/** Earlier numbers take precedence, so a symbol that changes its order counts as a change. */
function listChangedAreas(previous: NumberedPage, next: PageInput): Rect[] {
  const areas = isDeepEqual(previous.blockedAreas, next.blockedAreas)
    ? []
    : [...previous.blockedAreas, ...next.blockedAreas];
  for (const symbol of listChangedItems(previous.symbols, next.symbols)) {
    areas.push(getCircleBounds(symbol));
    const removedNumber = previous.numbers.get(symbol);
    if (removedNumber) areas.push(removedNumber.bounds);
  }
  return areas;
}
