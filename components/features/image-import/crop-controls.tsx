import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, IconButton, RowGroup, StepperRow } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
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
      <View style={styles.row}>
        <ActionButton
          kind="secondary"
          icon="refresh"
          label={t('imageImport.crop.rotate')}
          onPress={() => onChange(rotateCrop(crop))}
          style={styles.button}
        />
        <ActionButton
          kind={isTrimming ? 'outline' : 'secondary'}
          icon="crop"
          label={t('imageImport.crop.trim')}
          onPress={() => setIsTrimming(!isTrimming)}
          style={styles.button}
        />
        <IconButton
          kind="filled"
          icon="arrow-undo-outline"
          label={t('imageImport.crop.reset')}
          disabled={!doesCropChangeImage(crop)}
          onPress={() => onChange(NO_CROP)}
        />
      </View>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
