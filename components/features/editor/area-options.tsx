import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui';
import { ToolButton } from '@/components/ui/tool-button';
import { SPACING } from '@/constants/metrics';
import { MIN_POLYGON_VERTEX_COUNT } from '@/core/canvas/new-overlays';
import { resolveNewArea } from '@/core/canvas/outcome';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';
import type { AreaShape } from '@/types/editor';

import { ToolGlyph } from './tool-glyph';

const SHAPES: AreaShape[] = ['rectangle', 'ellipse', 'polygon'];
const MASK_SIDES = [
  { name: 'hideInside', maskInvert: false },
  { name: 'hideOutside', maskInvert: true },
] as const;

/** Replaces the tools while the mask or out-of-bounds tool is armed. */
export function AreaOptions() {
  const { t } = useTranslator();
  const areaShape = useEditorStore((state) => state.areaShape);
  const armTool = useEditorStore((state) => state.armTool);
  const updateView = useEditorStore((state) => state.updateView);
  const { applyOutcome, getContext } = useEditorActions();

  const finishDrawing = () => {
    const context = getContext();
    const { draftPoints } = context.view;
    // Done commits an unclosed polygon that has enough vertices.
    if (draftPoints.length >= MIN_POLYGON_VERTEX_COUNT)
      applyOutcome(resolveNewArea(context, draftPoints));
    armTool(null);
  };

  return (
    <View style={styles.toolbar}>
      <View style={styles.options}>
        <View role="radiogroup" aria-label={t('overlay.shape')} style={styles.row}>
          {SHAPES.map((shape) => (
            <ToolButton
              key={shape}
              role="radio"
              glyph={<ToolGlyph name={shape} />}
              label={t(`overlay.shapes.${shape}`)}
              isSelected={shape === areaShape}
              onPress={() => updateView({ areaShape: shape, draftPoints: [] })}
            />
          ))}
        </View>
        <AreaActionRow />
      </View>
      <View style={styles.sideColumn}>
        <ToolButton icon="checkmark" label={t('common.done')} onPress={finishDrawing} />
      </View>
    </View>
  );
}

function AreaActionRow() {
  const { t } = useTranslator();
  const { applyOutcome, getContext } = useEditorActions();
  const { tool, areaShape, maskInvert, draftPoints, updateView } = useEditorStore((state) => state);

  if (areaShape === 'polygon' && draftPoints.length > 0) {
    return (
      <View style={styles.row}>
        <ToolButton
          icon="backspace-outline"
          label={t('overlay.undoCorner')}
          onPress={() => updateView({ draftPoints: draftPoints.slice(0, -1) })}
        />
        <ToolButton
          icon="checkmark-circle-outline"
          label={t('overlay.closeShape')}
          disabled={draftPoints.length < MIN_POLYGON_VERTEX_COUNT}
          onPress={() => applyOutcome(resolveNewArea(getContext(), draftPoints))}
        />
      </View>
    );
  }
  if (tool === 'outOfBounds') {
    return (
      <View style={styles.row}>
        <AppText variant="labelStrong" tone="secondary">
          {t('editor.tools.outOfBounds')}
        </AppText>
      </View>
    );
  }
  return (
    <View role="radiogroup" aria-label={t('overlay.hides')} style={styles.row}>
      {MASK_SIDES.map((side) => (
        <ToolButton
          key={side.name}
          role="radio"
          glyph={<ToolGlyph name={side.name} />}
          label={t(`overlay.${side.name}`)}
          isSelected={side.maskInvert === maskInvert}
          onPress={() => updateView({ maskInvert: side.maskInvert })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  options: { flex: 1, gap: 2 },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  sideColumn: { minWidth: 64 },
});
