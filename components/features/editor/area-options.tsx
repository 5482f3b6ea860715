import { ScrollView, StyleSheet, View } from 'react-native';

import { MaskSidePills } from '@/components/features/overlay/mask-side-pills';
import { AppText, ChoicePill, PillGroup } from '@/components/ui';
import { ToolButton } from '@/components/ui/tool-button';
import { SPACING } from '@/constants/metrics';
import { MIN_POLYGON_VERTEX_COUNT } from '@/core/canvas/new-overlays';
import { resolveNewArea } from '@/core/canvas/outcome';
import { useEditorActions } from '@/hooks/use-editor-actions';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { AreaShape } from '@/types/editor';

const SHAPES: AreaShape[] = ['rectangle', 'ellipse', 'polygon'];

/** Replaces the tools while the mask or out-of-bounds tool is armed. */
export function AreaOptions() {
  const { t } = useTranslator();
  const { applyOutcome, getContext } = useEditorActions();
  const { tool, areaShape, maskInvert, draftPoints, armTool, updateView } = useEditorStore(
    (state) => state,
  );
  const isDrawingPolygon = areaShape === 'polygon' && draftPoints.length > 0;

  return (
    <View style={styles.toolbar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View style={styles.options}>
          {tool === 'outOfBounds' && !isDrawingPolygon && (
            <AppText variant="labelStrong">{t('editor.tools.outOfBounds')}</AppText>
          )}
          <PillGroup
            isLabelHidden
            label={t('overlay.shape')}
            value={areaShape}
            options={SHAPES.map((value) => ({ value, label: t(`overlay.shapes.${value}`) }))}
            onChange={(shape) => updateView({ areaShape: shape, draftPoints: [] })}
          />
          {isDrawingPolygon && (
            <View style={styles.row}>
              <ChoicePill
                isSelected
                role="button"
                label={t('overlay.closeShape')}
                disabled={draftPoints.length < MIN_POLYGON_VERTEX_COUNT}
                onPress={() => applyOutcome(resolveNewArea(getContext(), draftPoints))}
              />
              <ChoicePill
                isSelected={false}
                role="button"
                label={t('overlay.undoCorner')}
                onPress={() => updateView({ draftPoints: draftPoints.slice(0, -1) })}
              />
            </View>
          )}
          {tool === 'mask' && !isDrawingPolygon && (
            <MaskSidePills
              isLabelHidden
              maskInvert={maskInvert}
              onChange={(value) => updateView({ maskInvert: value })}
            />
          )}
        </View>
      </ScrollView>
      <View style={styles.sideColumn}>
        <ToolButton icon="checkmark" label={t('common.done')} onPress={() => armTool(null)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingRight: SPACING.xs },
  options: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  sideColumn: { minWidth: 56 },
});
