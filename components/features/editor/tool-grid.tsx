import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ToolButton } from '@/components/ui/tool-button';
import { SPACING } from '@/constants/metrics';
import { resolveBlockTool } from '@/core/canvas/selection-actions';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useTranslator } from '@/hooks/use-translator';

import { MoreToolsMenu } from './more-tools-menu';
import { ToolGlyph } from './tool-glyph';

const TOOL_ROWS = [
  ['control', 'start', 'finish', 'text'],
  ['mask', 'puzzle', 'title', 'descriptionPanel'],
] as const;

type MainTool = (typeof TOOL_ROWS)[number][number];

/** `canClose` adds a button that returns to the course toolbar. */
export function ToolGrid({ canClose }: { canClose: boolean }) {
  const { t } = useTranslator();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const { applyOutcome, getContext } = useEditorActions();
  const armTool = useEditorStore((state) => state.armTool);
  const setShowingTools = useEditorStore((state) => state.setShowingTools);
  const hasMenuTool = useEditorStore(
    ({ tool }) =>
      tool !== null && tool !== 'move' && !TOOL_ROWS.flat().some((main) => main === tool),
  );

  const toggleTool = (tool: MainTool) => {
    const context = getContext();
    if (context.view.tool === tool) return armTool(null);
    armTool(tool);
    if (tool === 'title' || tool === 'descriptionPanel') {
      applyOutcome(resolveBlockTool(context.model, tool));
    }
  };

  return (
    <View role="toolbar" aria-label={t('editor.tools.label')} style={styles.toolbar}>
      <View style={styles.cell}>
        {TOOL_ROWS.map((tools, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {tools.map((tool) => (
              <View key={tool} style={tool === tools.at(-1) ? styles.wideCell : styles.cell}>
                <MainToolButton tool={tool} onPress={toggleTool} />
              </View>
            ))}
          </View>
        ))}
      </View>
      <View style={styles.sideColumn}>
        {hasMenuTool ? (
          <ToolButton
            icon="close"
            label={t('editor.tools.stop')}
            isSelected
            onPress={() => armTool(null)}
          />
        ) : (
          <ToolButton
            icon="ellipsis-horizontal"
            label={t('editor.tools.more')}
            aria-label={t('editor.tools.moreTitle')}
            onPress={() => setMenuOpen(true)}
          />
        )}
        {canClose && (
          <ToolButton
            icon="checkmark"
            label={t('common.done')}
            onPress={() => setShowingTools(false)}
          />
        )}
      </View>
      <MoreToolsMenu isOpen={isMenuOpen} onClose={() => setMenuOpen(false)} />
    </View>
  );
}

function MainToolButton({ tool, onPress }: { tool: MainTool; onPress: (tool: MainTool) => void }) {
  const { t } = useTranslator();
  const isArmed = useEditorStore((state) => state.tool === tool);
  return (
    <ToolButton
      glyph={<ToolGlyph name={tool} />}
      label={t(`editor.tools.${tool}`)}
      isSelected={isArmed}
      onPress={() => onPress(tool)}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
  // Fits "Descriptions" on the narrowest phone.
  wideCell: { flex: 1.5 },
  sideColumn: { minWidth: 56 },
});
