import { findLegStyle } from '@/core/document/queries';
import { applyChanges } from '@/core/immutable';
import type { LegStyle } from '@/types/course';
import type { MapDocument } from '@/types/document';

/** `changes.bends` runs from `fromId` to `toId`. A straight, unmarked leg stores no style. */
export function updateLegStyle(
  document: MapDocument,
  fromId: string,
  toId: string,
  changes: Partial<Pick<LegStyle, 'bends' | 'marked'>>,
): MapDocument {
  const current: LegStyle = findLegStyle(document, fromId, toId) ?? {
    fromId,
    toId,
    bends: [],
    marked: false,
  };
  const updated = applyChanges<LegStyle>(current, changes);
  if (updated === current) return document;
  const endIds = [fromId, toId];
  const otherStyles = document.legStyles.filter(
    (style) => !endIds.includes(style.fromId) || !endIds.includes(style.toId),
  );
  const isDefault = updated.bends.length === 0 && !updated.marked;
  return { ...document, legStyles: isDefault ? otherStyles : [...otherStyles, updated] };
}
