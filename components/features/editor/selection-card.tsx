import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, IconButton, useCoveredHeight } from '@/components/ui';
import { FadeInView } from '@/components/ui/fade-in-view';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { getItemName } from '@/core/canvas/item-names';
import { getSelectedMovable } from '@/core/canvas/outcome';
import { useCanvasModel } from '@/hooks/editor/use-canvas-model';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { PageItem } from '@/types/map-page';

import { NudgePad } from './nudge-pad';
import { SelectionActions } from './selection-actions';

/** How much of the canvas the card covers, from its bottom edge. */
export const SELECTION_CARD_CLEARANCE = 2 * MIN_TOUCH_TARGET + 3 * SPACING.sm;

export function SelectionCard() {
  const selection = useEditorStore((state) => state.selection);
  const isUnderSheet = useCoveredHeight() > 0;
  return selection && !isUnderSheet && <SelectionCardBody selection={selection} />;
}

function SelectionCardBody({ selection }: { selection: PageItem }) {
  const translator = useTranslator();
  const styles = useStyles(createStyles);
  const model = useCanvasModel();
  const handleIndex = useEditorStore((state) => state.handleIndex);
  const selectItem = useEditorStore((state) => state.selectItem);
  const name = getItemName(model, selection, translator);
  const isMovable = getSelectedMovable(model, { selection, handleIndex }) !== null;
  // An undo or a setting may have removed the selected item from the page.
  if (name === null || (!isMovable && selection.kind !== 'leg')) return null;

  return (
    <FadeInView
      role="group"
      aria-label={translator.t('editor.selection.label')}
      offsetY={SELECTION_CARD_CLEARANCE}
      style={styles.card}
    >
      <View style={styles.summary}>
        <View style={styles.header}>
          <IconButton
            icon="close"
            label={translator.t('editor.selection.deselect')}
            onPress={() => selectItem(null)}
          />
          <AppText variant="labelStrong" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </View>
        <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.actions}>
          <SelectionActions model={model} selection={selection} handleIndex={handleIndex} />
        </ScrollView>
      </View>
      {isMovable && <NudgePad />}
    </FadeInView>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      padding: 6,
      borderRadius: RADII.xl,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      boxShadow: SHADOWS.raised,
    },
    summary: { flex: 1, gap: 2 },
    header: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    actions: { gap: SPACING.xs },
  });
