export type SimulatedCondition =
  'photosDenied' | 'photoSavingDenied' | 'noMailAccount' | 'diskFull';

/** A condition holds while the URL has a query parameter of that name, as in `/?diskFull`. */
export function isSimulated(condition: SimulatedCondition): boolean {
  return new URLSearchParams(location.search).has(condition);
}
