import { resolveCourse } from '@/core/course/resolve-course';
import { getSettingMergeKey } from '@/core/edits/history';
import {
  clearLayoutOverrides,
  hasLayoutOverrides,
  updateLayout,
  updatePageSetup,
  type PageSetup,
} from '@/core/edits/layout-edits';
import { buildMapPage } from '@/core/page/map-page';
import { useServices } from '@/hooks/use-app-context';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { LayoutSettings } from '@/types/layout';

export function useLayoutSettings(courseId: string | null) {
  const translator = useTranslator();
  const { getCurrentDate } = useServices();
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const { course, layout } = resolveCourse(document, courseId);

  return {
    course,
    layout,
    mapName: document.name,
    titleText: document.titleText,
    page: buildMapPage(document, courseId, { translator, date: getCurrentDate() }),
    hasOverrides: course !== null && hasLayoutOverrides(course),
    isFrameMoved: (course ?? document).frameCentre !== null,
    changeLayout: (changes: Partial<LayoutSettings>) =>
      applyEdit(
        (current) => updateLayout(current, courseId, changes),
        getSettingMergeKey(courseId ?? document.id, changes),
      ),
    changePageSetup: (changes: Partial<PageSetup>) =>
      applyEdit(
        (current) => updatePageSetup(current, courseId, changes),
        getSettingMergeKey(courseId ?? document.id, changes),
      ),
    changeTitleText: (titleText: string) =>
      applyEdit((current) => ({ ...current, titleText }), 'titleText'),
    clearOverrides: () =>
      course && applyEdit((current) => clearLayoutOverrides(current, course.id)),
  };
}

export type LayoutSettingsModel = ReturnType<typeof useLayoutSettings>;
