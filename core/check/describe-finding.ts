import { getControlName } from '@/core/document/control-name';
import { findControl, findCourse } from '@/core/document/queries';
import { formatNameList } from '@/core/name-list';
import type { Translator } from '@/locales/translator';
import type { Control } from '@/types/control';
import type { MapDocument } from '@/types/document';
import type { Finding } from '@/types/finding';

export function getFindingControls(document: MapDocument, { controlIds }: Finding): Control[] {
  return controlIds.flatMap((controlId) => findControl(document, controlId) ?? []);
}

/** A sentence that names the finding's controls and courses. */
export function describeFinding(
  document: MapDocument,
  finding: Finding,
  translator: Translator,
): string {
  const { t } = translator;
  const { kind, courseIds, measurement } = finding;
  const controlNames = getFindingControls(document, finding).map((control) =>
    getControlName(document, control, translator),
  );
  const courseNames = courseIds.map((id) => {
    const name = findCourse(document, id)?.name ?? t('check.allControlsMap');
    // A bare number would read as one more control code.
    return /^\d+$/.test(name) ? t('course.defaultName', { number: name }) : name;
  });
  return t(`check.findings.${kind}.message`, {
    // A finding without controls is about its courses, so their count selects the plural form.
    count: controlNames.length || courseNames.length,
    controls: formatNameList(controlNames, translator),
    courses: formatNameList(courseNames, translator),
    // Rounding up could print a value equal to the limit.
    value: Math.floor(measurement?.value ?? 0),
    limit: measurement?.limit ?? 0,
  });
}
