import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RowGroup, StepperRow, Surface, ToolButton } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import {
  CROP_EDGES,
  doesCropChangeImage,
  getMaxMargin,
  NO_CROP,
  rotateCrop,
} from '@/core/image/crop';
import { useTranslator } from '@/hooks/use-translator';

import type { CropProps } from './crop-view';

/** Rotates and crops without dragging. */
export function CropControls({ crop, onChange }: CropProps) {
  const { t } = useTranslator();
  const [isTrimming, setIsTrimming] = useState(false);
  const { margins } = crop;

  return (
    <>
      <Surface style={styles.toolbar}>
        <ToolButton
          icon="refresh"
          label={t('imageImport.crop.rotate')}
          onPress={() => onChange(rotateCrop(crop))}
        />
        <ToolButton
          icon="crop"
          label={t('imageImport.crop.trim')}
          isSelected={isTrimming}
          onPress={() => setIsTrimming(!isTrimming)}
        />
        <ToolButton
          icon="arrow-undo-outline"
          label={t('imageImport.crop.reset')}
          disabled={!doesCropChangeImage(crop)}
          onPress={() => onChange(NO_CROP)}
        />
      </Surface>
      {isTrimming && (
        <RowGroup>
          {CROP_EDGES.map((edge) => (
            <StepperRow
              key={edge}
              label={t(`imageImport.crop.edges.${edge}`)}
              unit="%"
              min={0}
              max={Math.round(getMaxMargin(margins, edge) * 100)}
              value={Math.round(margins[edge] * 100)}
              onChange={(percent) =>
                onChange({ ...crop, margins: { ...margins, [edge]: percent / 100 } })
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.xs, borderRadius: RADII.lg },
});
