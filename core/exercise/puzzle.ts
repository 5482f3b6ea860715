import { createCentredRect, inflateRect } from '@/core/geometry/rect';
import { findPlacement, PLACEMENT_COSTS, type PageContent } from '@/core/page/block-placement';
import type { PageContext } from '@/core/page/page-context';
import { createRandomSource, shuffleItems } from '@/core/random';
import { formatLetterIndex } from '@/core/text';
import type { Control } from '@/types/control';
import type { ExerciseOfKind } from '@/types/exercise';
import type { ResolvedCourse } from '@/types/resolved-course';

import { getCutOutArea, getCutOutBorderSize, type CutOut, type PlacedCutOut } from './cut-outs';
import { getPuzzlePieceSide } from './exercise-scale';

type Puzzle = ExerciseOfKind<'puzzle'>;

const ROTATIONS = [90, 180, 270];
const MIRRORINGS = [true, false];
const ZOOMS = [1.4, 0.8, 1.2];

/** The letter of each control's piece, in alphabetical order. That is never the course's order. */
export function getPuzzleLetters({ visits }: ResolvedCourse, seed: number): Map<Control, string> {
  const controls = [...new Set(visits.map((visit) => visit.control))];
  const shuffled = shuffleItems(controls, createRandomSource(seed));
  if (shuffled.every((control, index) => control === controls[index])) shuffled.reverse();
  return new Map(shuffled.map((control, index) => [control, formatLetterIndex(index)]));
}

/** One lettered square per control. All have the same outer size, so they form a grid. */
export function createPuzzleCutOuts(context: PageContext, puzzle: Puzzle): CutOut[] {
  const letters = [...getPuzzleLetters(context.resolved, puzzle.seed)];
  const random = createRandomSource(puzzle.seed + 1);
  // Round-robin assignment uses every value, even with very few pieces.
  const distributeValues = <Value>(values: Value[]) =>
    shuffleItems(
      letters.map((_, index) => values[index % values.length] as Value),
      random,
    );
  const rotations = distributeValues(puzzle.rotate ? ROTATIONS : [0]);
  const mirrorings = distributeValues(puzzle.mirror ? MIRRORINGS : [false]);
  const zooms = distributeValues(puzzle.zoom ? ZOOMS : [1]);

  const side = getPuzzlePieceSide(context, puzzle.sizeMetres);
  const area = getCutOutArea(context);
  const border = getCutOutBorderSize(false);
  const fullSideMm = side * context.frame.mmPerPixel * Math.max(...zooms);
  const sideMm = Math.min(fullSideMm, area.width - border.width, area.height - border.height);

  return letters.map(([control, letter], index) => ({
    key: `letter-${letter}`,
    caption: letter,
    note: '',
    size: { width: sideMm + border.width, height: sideMm + border.height },
    source: createCentredRect(control, { width: side, height: side }),
    orientation: {
      rotation: rotations[index] ?? 0,
      mirrorH: mirrorings[index] ?? false,
      mirrorV: false,
      zoom: ((zooms[index] ?? 1) * sideMm) / fullSideMm,
    },
    labels: new Map([[control, '']]),
    legs: [],
  }));
}

/** One grid of all `cutOuts` on the map page, or null when every such grid would cover the course. */
export function placeBesideCourse(
  context: PageContext,
  puzzle: Puzzle,
  cutOuts: readonly CutOut[],
  content: PageContent,
): PlacedCutOut[] | null {
  const [firstCutOut] = cutOuts;
  if (!firstCutOut) return null;
  const { size } = firstCutOut;
  const holeMm = getPuzzlePieceSide(context, puzzle.sizeMetres) * context.frame.mmPerPixel;
  const holes = content.controls.map((rect) => inflateRect(rect, (holeMm - rect.width) / 2));
  const contentWithHoles = { ...content, blocks: [...content.blocks, ...holes] };
  const { width: maxWidth, height: maxHeight } = content.printableArea;

  const [grid] = cutOuts
    .map((_, index) => ({
      columnCount: index + 1,
      width: (index + 1) * size.width,
      height: Math.ceil(cutOuts.length / (index + 1)) * size.height,
    }))
    .filter(({ width, height }) => width <= maxWidth && height <= maxHeight)
    .map((shape) => ({
      ...shape,
      ...findPlacement(shape, 'bottomLeft', contentWithHoles, PLACEMENT_COSTS.detail),
    }))
    .sort((a, b) => a.cost - b.cost);
  if (!grid || grid.cost >= PLACEMENT_COSTS.detail) return null;

  return cutOuts.map((cutOut, index) => {
    const x = grid.bounds.x + (index % grid.columnCount) * size.width;
    const y = grid.bounds.y + Math.floor(index / grid.columnCount) * size.height;
    return { cutOut, bounds: { x, y, ...size } };
  });
}
