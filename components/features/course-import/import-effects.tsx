import { Banner } from '@/components/ui';
import { describeImportEffects } from '@/core/formats/import-effects';
import { mergeEvent } from '@/core/formats/merge-event';
import type { CourseImport, ImportDraft } from '@/hooks/import/use-course-import';
import { useServices } from '@/hooks/use-app-context';
import { useTranslator } from '@/hooks/use-translator';

/** Warns of what the import changes on the courses that the map already has. */
export function ImportEffects({ wizard, draft }: { wizard: CourseImport; draft: ImportDraft }) {
  const translator = useTranslator();
  const { generateId } = useServices();
  const { event, resolutions } = wizard;
  const { document, placement } = draft;
  const merged = mergeEvent(document, event, { ...placement, resolutions, generateId, translator });
  return describeImportEffects(document, merged, translator).map((effect) => (
    <Banner key={effect} tone="warning" message={effect} />
  ));
}
