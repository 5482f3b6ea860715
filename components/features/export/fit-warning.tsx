import { Banner } from '@/components/ui';
import { getControlName } from '@/core/document/control-name';
import { updatePageSetup, type PageSetup } from '@/core/edits/layout-edits';
import { formatNameList } from '@/core/name-list';
import { getPageFit } from '@/core/page/page-fit';
import { formatPaperName } from '@/core/page/paper';
import { getPrintFrame } from '@/core/page/print-frame';
import { useApplyEdit, useOpenDocument } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';

/** Renders nothing while the whole map fits on its paper. */
export function FitWarning({ courseId }: { courseId: string | null }) {
  const document = useOpenDocument();
  const applyEdit = useApplyEdit();
  const translator = useTranslator();
  const { t } = translator;
  const { imageFits, cutOffControls, fixes } = getPageFit(document, courseId);
  const isCutOff = cutOffControls.length > 0;
  if (imageFits && !isCutOff) return null;

  const frame = getPrintFrame(document, courseId);
  const names = cutOffControls.map((control) => getControlName(document, control, translator));
  const getParams = ({ paper, scaleDenominator }: Partial<PageSetup>) => ({
    paper: formatPaperName(paper ?? frame.paper, translator),
    scale: scaleDenominator ?? frame.scaleDenominator ?? '',
    names: formatNameList(names, translator),
  });
  return (
    <Banner
      tone={isCutOff ? 'error' : 'warning'}
      title={t(imageFits ? 'exporting.fit.cutOffTitle' : 'exporting.fit.title')}
      message={t(isCutOff ? 'exporting.fit.cutOff' : 'exporting.fit.cropped', getParams(frame))}
      actions={fixes.map(({ kind, changes }) => ({
        label: t(`exporting.fit.${kind}`, getParams(changes)),
        onPress: () => applyEdit((current) => updatePageSetup(current, courseId, changes)),
      }))}
    />
  );
}
