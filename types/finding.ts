export type FindingKind =
  | 'noStart'
  | 'offPage'
  | 'underPanel'
  | 'underTitle'
  | 'underPiece'
  | 'duplicateCode'
  | 'samePunch'
  | 'lookAlikePunch'
  | 'outOfBounds'
  | 'upsideDownCode'
  | 'tooClose'
  | 'tooCloseOnSameFeature'
  | 'opposingLegs'
  | 'dogLeg'
  | 'missingPunch'
  | 'missingPoints'
  | 'missingDescription'
  | 'coarseImage'
  | 'unusedControl';

/** One result of the course check. It holds no text; `describeFinding` formats its message. */
export interface Finding {
  kind: FindingKind;
  controlIds: string[];
  /** Null is the all-controls page. Empty when the finding is about the map itself. */
  courseIds: (string | null)[];
  /** The measured value and its limit: metres, or dots per inch for `coarseImage`. */
  measurement?: { value: number; limit: number };
}
