import { listPermutations } from '@/core/collections';
import { formatLetterIndex } from '@/core/text';
import type { Course } from '@/types/course';

import type { Loop } from './loops';

/** Four loops have 24 orders; six would have 720. */
const MAX_LOOP_ORDER_COUNT = 24;

export interface LoopOrder {
  /** For example "ACB". */
  letters: string;
  controlIds: string[];
}

/** Sorted by letters. Past the limit, each loop still comes first equally often. */
export function buildLoopOrders(course: Course, loops: readonly Loop[]): LoopOrder[] {
  const letteredLoops = loops.map((loop, index) => ({ ...loop, letter: formatLetterIndex(index) }));
  const cycleCount = Math.max(1, Math.floor(MAX_LOOP_ORDER_COUNT / loops.length));
  return listPermutations(letteredLoops.slice(1), cycleCount)
    .flatMap((rest) => listRotations([...letteredLoops.slice(0, 1), ...rest]))
    .slice(0, MAX_LOOP_ORDER_COUNT)
    .map((order) => ({
      letters: order.map((loop) => loop.letter).join(''),
      controlIds: substituteLoops(course.controlIds, loops, order),
    }))
    .sort((a, b) => a.letters.localeCompare(b.letters));
}

function listRotations<Item>(items: readonly Item[]): Item[][] {
  return items.map((_, offset) => [...items.slice(offset), ...items.slice(0, offset)]);
}

/** Puts each of `replacements` into the index range of the corresponding item of `loops`. */
function substituteLoops(
  controlIds: readonly string[],
  loops: readonly Loop[],
  replacements: readonly Loop[],
): string[] {
  const leadingIds = controlIds.slice(0, loops[0]?.startIndex);
  const followingIds = replacements.flatMap((replacement, index) => [
    ...replacement.controlIds,
    ...controlIds.slice(loops[index]?.endIndex, loops[index + 1]?.startIndex),
  ]);
  return [...leadingIds, ...followingIds];
}
