import { ReductionBanner } from '@/components/features/image-import/reduction-banner';
import { ActionButton, Banner, ListRow, RowGroup, SplitLayout } from '@/components/ui';
import { applyNewEdition, findControlsOutsideImage } from '@/core/alignment/new-edition';
import { getControlName } from '@/core/document/control-name';
import { getSimilarityRotation } from '@/core/geometry/similarity';
import { DETAIL_SEPARATOR } from '@/core/text';
import type { EditionWizard } from '@/hooks/import/use-new-edition';
import { useTranslator } from '@/hooks/use-translator';

import { EditionPreview } from './edition-preview';

export function EditionReviewStep({ wizard }: { wizard: EditionWizard }) {
  const translator = useTranslator();
  const { t } = translator;
  const { document, image, transform, preparation } = wizard;
  if (!image) return null;

  const edited = applyNewEdition(document, { ...image, imageUri: document.imageUri, transform });
  const outsideNames = findControlsOutsideImage(edited).map((control) =>
    getControlName(edited, control, translator),
  );
  const losesCalibration = document.metresPerPixel !== null && edited.metresPerPixel === null;
  const degrees = transform ? Math.round(Math.abs(getSimilarityRotation(transform))) : 0;
  const controlCount = edited.controls.filter(({ kind }) => kind === 'control').length;
  const details = [
    t('common.controlCount', { count: controlCount }),
    t('common.courseCount', { count: edited.courses.length }),
    ...(degrees > 0 ? [t('edition.review.turned', { degrees })] : []),
  ];

  return (
    <SplitLayout
      preview={<EditionPreview document={edited} image={{ uri: image.uri, ...image.size }} />}
      footer={
        <ActionButton
          label={t('edition.review.apply')}
          isLoading={wizard.isBusy}
          onPress={wizard.applyEdition}
        />
      }
    >
      {outsideNames.length > 0 && (
        <Banner
          tone="warning"
          message={t('edition.review.outside', {
            count: outsideNames.length,
            names: outsideNames.join(', '),
          })}
        />
      )}
      {losesCalibration && <Banner tone="warning" message={t('edition.review.calibrationLost')} />}
      <RowGroup>
        <ListRow
          icon="layers-outline"
          label={t(transform ? 'edition.review.matched' : 'edition.review.kept')}
          description={details.join(DETAIL_SEPARATOR)}
        />
      </RowGroup>
      {preparation.status === 'ready' && <ReductionBanner image={preparation.image} />}
    </SplitLayout>
  );
}
