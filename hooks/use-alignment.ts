import { useState } from 'react';

import {
  createInitialMatches,
  evaluateMatches,
  findNearestIndex,
  isMatchComplete,
  type NamedPoint,
  type PointMatch,
  type PointMatches,
} from '@/core/alignment/point-matching';
import type { DisplayImage } from '@/types/canvas';
import type { Point } from '@/types/geometry';

export const MATCH_INDICES = [0, 1, 2] as const;
export type MatchIndex = (typeof MATCH_INDICES)[number];

interface AlignmentOptions {
  /** When null, the user matches `knownPoints` in place of landmarks on an image. */
  sourceImage: DisplayImage | null;
  /** Source coordinates, in any unit, with y growing downward. */
  knownPoints: readonly NamedPoint[];
  /** A change of image clears the matches. */
  targetImage: DisplayImage | null;
}

interface Progress {
  targetUri: string | undefined;
  matches: PointMatches;
  activeIndex: MatchIndex;
}

/** The state of an AlignmentEditor. `transform` maps source coordinates to target pixels. */
export function useAlignment(options: AlignmentOptions) {
  const { sourceImage, knownPoints, targetImage } = options;
  const targetUri = targetImage?.uri;
  const [storedProgress, setProgress] = useState<Progress | null>(null);
  const progress: Progress =
    storedProgress && storedProgress.targetUri === targetUri
      ? storedProgress
      : {
          targetUri,
          matches: createInitialMatches(sourceImage ? [] : knownPoints),
          activeIndex: 0,
        };
  const { matches, activeIndex } = progress;

  const setPoint = (index: MatchIndex, side: keyof PointMatch, point: Point) => {
    const snapsToKnownPoint = side === 'source' && !sourceImage;
    const position = snapsToKnownPoint ? knownPoints[findNearestIndex(knownPoints, point)] : point;
    const updated: [...PointMatches] = [...matches];
    updated[index] = { ...matches[index], [side]: position ?? null };
    const completesMatch = !isMatchComplete(matches[index]) && isMatchComplete(updated[index]);
    const incompleteIndex = ([0, 1] as const).find((other) => !isMatchComplete(updated[other]));
    const nextIndex = completesMatch ? (incompleteIndex ?? index) : activeIndex;
    setProgress({ targetUri, matches: updated, activeIndex: nextIndex });
  };

  return {
    ...options,
    ...evaluateMatches(matches, targetImage ?? { width: 0, height: 0 }, sourceImage),
    matches,
    activeIndex,
    setPoint,
    selectMatch: (index: MatchIndex) => setProgress({ ...progress, activeIndex: index }),
  };
}

export type Alignment = ReturnType<typeof useAlignment>;
