import { DEFAULT_OVERPRINT_COLOUR } from '@/core/document/defaults';
import type { PageContext } from '@/core/page/page-context';
import type { Control } from '@/types/control';
import type { Visit } from '@/types/resolved-course';

import { findColourName } from './colour-names';

/** The text beside each circle: "3", "2/5" for repeated visits, or "45(10)" for code and points. */
export function getControlLabels(context: PageContext): Map<Control, string> {
  const labels = new Map<Control, string>();
  for (const visit of context.resolved.visits) {
    const earlierLabel = labels.get(visit.control);
    const label = formatVisitLabel(context, visit);
    labels.set(visit.control, earlierLabel ? `${earlierLabel}/${label}` : label);
  }
  return context.copierMode ? appendColourNames(context, labels) : labels;
}

export function formatVisitLabel({ resolved, audience }: PageContext, visit: Visit): string {
  const { number, code, participantCode, control } = visit;
  if (number !== null) return String(number);
  const showsBothCodes = audience === 'setter' && participantCode !== code;
  const label = showsBothCodes ? `${participantCode}-${code}` : participantCode;
  const hasPoints = resolved.mode === 'score' && control.points !== null;
  return hasPoints ? `${label}(${control.points})` : label;
}

/** Copier mode prints in black, so colours that tell controls apart are written out. */
function appendColourNames(
  { translator }: PageContext,
  labels: Map<Control, string>,
): Map<Control, string> {
  const colours = new Set([...labels.keys()].map((control) => control.colour.toUpperCase()));
  if (colours.size < 2) return labels;
  return new Map(
    [...labels].map(([control, label]) => {
      if (control.colour.toUpperCase() === DEFAULT_OVERPRINT_COLOUR) return [control, label];
      const colourName = translator.t(`common.colours.${findColourName(control.colour)}`);
      return [control, `${label} ${colourName}`];
    }),
  );
}
