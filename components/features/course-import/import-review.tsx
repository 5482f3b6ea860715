import { ReductionBanner } from '@/components/features/image-import/reduction-banner';
import {
  ActionButton,
  Banner,
  NavigationRow,
  RowGroup,
  SplitLayout,
  TextField,
} from '@/components/ui';
import { countControlsOutside } from '@/core/formats/placement';
import type { CourseImport, ImportDraft } from '@/hooks/import/use-course-import';
import { useTranslator } from '@/hooks/use-translator';

import { ImportEffects } from './import-effects';
import { PlacementPreview } from './placement-preview';

export function ImportReview({ wizard, draft }: { wizard: CourseImport; draft: ImportDraft }) {
  const { t } = useTranslator();
  const { event, isNewMap, preparation } = wizard;
  const { document, placement, scale } = draft;
  const outsideCount = countControlsOutside(event, document, placement.eventToImage);
  const keepsCalibration = scale.metresPerPixel === document.metresPerPixel;
  const isRecalibrating = document.metresPerPixel !== null && !keepsCalibration;

  return (
    <SplitLayout
      preview={
        <PlacementPreview
          document={draft.preview.document}
          image={draft.image}
          metresPerPixel={scale.metresPerPixel}
        />
      }
      footer={
        <ActionButton
          label={t(isNewMap ? 'courseFile.review.createMap' : 'courseFile.review.addToMap')}
          disabled={Boolean(scale.error ?? wizard.nameError)}
          isLoading={wizard.isSaving}
          onPress={wizard.importEvent}
        />
      }
    >
      {outsideCount > 0 && (
        <Banner tone="warning" message={t('courseFile.review.outside', { count: outsideCount })} />
      )}
      {document.courses.length > 0 && <ImportEffects wizard={wizard} draft={draft} />}
      {placement.basis !== 'singlePoint' && (
        <RowGroup>
          <NavigationRow
            icon="locate-outline"
            label={t('courseFile.review.misplaced')}
            description={t(`courseFile.review.placements.${placement.basis}`)}
            onPress={wizard.matchControls}
          />
        </RowGroup>
      )}
      <TextField
        label={t(`courseFile.review.${scale.field}`)}
        value={scale.text}
        onChangeText={wizard.setScaleText}
        error={scale.error ?? undefined}
        hint={t(isRecalibrating ? 'courseFile.review.recalibrates' : 'courseFile.review.scaleHint')}
        prefix={scale.field === 'mapScale' ? '1:' : undefined}
        suffix={scale.field === 'groundWidth' ? 'm' : undefined}
        inputMode="decimal"
        selectTextOnFocus
      />
      {keepsCalibration && scale.differingFileText !== null && (
        <Banner
          tone="warning"
          message={t(`courseFile.review.fileDiffers.${scale.field}`, {
            value: scale.differingFileText,
          })}
          actions={[
            {
              label: t('courseFile.review.useFileScale'),
              onPress: () => wizard.setScaleText(scale.differingFileText),
            },
          ]}
        />
      )}
      {isNewMap && (
        <TextField
          label={t('courseFile.review.mapName')}
          value={wizard.name}
          onChangeText={wizard.setName}
          error={wizard.nameError}
        />
      )}
      {preparation.status === 'ready' && <ReductionBanner image={preparation.image} />}
    </SplitLayout>
  );
}
