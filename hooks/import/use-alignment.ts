import { useState } from 'react';

import {
  classifySpacing,
  createInitialMatches,
  evaluateMatches,
  findNearestIndex,
  isMatchComplete,
  type NamedPoint,
  type PointMatch,
  type PointMatches,
} from '@/core/alignment/point-matching';
import type { DecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { DisplayImage } from '@/types/canvas';
import type { Point } from '@/types/geometry';

interface AlignmentOptions {
  /** When null, the user matches `knownPoints` in place of landmarks on an image. */
  sourceImage: DecodedImage | null;
  /** Source coordinates, in any unit, with y growing downward. */
  knownPoints: readonly NamedPoint[];
  /** A change of image clears the matches. */
  targetImage: DisplayImage | null;
}

interface MatchingState {
  targetUri: string | undefined;
  matches: PointMatches;
  activeIndex: number;
}

/** The state of an AlignmentEditor. `transform` maps source coordinates to target pixels. */
export function useAlignment(options: AlignmentOptions) {
  const { sourceImage, knownPoints, targetImage } = options;
  const targetUri = targetImage?.uri;
  const [storedState, setState] = useState<MatchingState | null>(null);
  const state: MatchingState =
    storedState && storedState.targetUri === targetUri
      ? storedState
      : {
          targetUri,
          matches: createInitialMatches(sourceImage ? [] : knownPoints),
          activeIndex: 0,
        };
  const { matches, activeIndex } = state;

  const activeMatch = matches[activeIndex];
  const activeSource = activeMatch?.source;

  const setPoint = (index: number, side: keyof PointMatch, point: Point) => {
    const match = matches[index];
    const snapsToKnownPoint = side === 'source' && !sourceImage;
    const position = snapsToKnownPoint ? knownPoints[findNearestIndex(knownPoints, point)] : point;
    if (!match || !position) return;
    const updatedMatch = { ...match, [side]: position };
    const updated: [...PointMatches] = [...matches];
    updated[index] = updatedMatch;
    // Completing a match activates the next required one, so matching needs no other tap.
    const requiredIndex = updated.slice(0, 2).findIndex((other) => !isMatchComplete(other));
    const advances = !isMatchComplete(match) && isMatchComplete(updatedMatch) && requiredIndex >= 0;
    setState({
      targetUri,
      matches: updated,
      activeIndex: advances ? requiredIndex : activeIndex,
    });
  };

  /** Once the active match is complete, a tap close to any marker adjusts that marker. */
  const markPoint = (side: keyof PointMatch, point: Point) => {
    const image = side === 'source' ? sourceImage : targetImage;
    const nearbyIndex = matches
      .map((match) => match[side])
      .findIndex(
        (marker) => marker && image && classifySpacing(marker, point, image) !== 'sufficient',
      );
    const isAdjusting = nearbyIndex >= 0 && activeMatch && isMatchComplete(activeMatch);
    setPoint(isAdjusting ? nearbyIndex : activeIndex, side, point);
  };

  return {
    ...options,
    ...evaluateMatches(matches, targetImage ?? { width: 0, height: 0 }, sourceImage),
    matches,
    activeIndex,
    /** Index in `knownPoints` of the active match's source, or -1. */
    activeKnownIndex:
      activeSource && !sourceImage ? findNearestIndex(knownPoints, activeSource) : -1,
    setPoint,
    markPoint,
    selectMatch: (index: number) => setState({ ...state, activeIndex: index }),
  };
}

export type Alignment = ReturnType<typeof useAlignment>;
