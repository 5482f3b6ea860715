import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ZoomableView } from '@/components/drawing/zoomable-view';
import { CheckButton } from '@/components/features/check/check-button';
import { Banner, IconButton } from '@/components/ui';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { getCanvasBounds } from '@/core/canvas/canvas-model';
import { useDecodedMapImage } from '@/hooks/canvas/use-decoded-map-image';
import type { ViewportCommands } from '@/hooks/canvas/use-viewport';
import { useActiveCourseId } from '@/hooks/editor/use-active-course-id';
import { useEditorActions } from '@/hooks/editor/use-editor-actions';
import { useDocumentValue } from '@/hooks/use-document';
import { useEditorStore } from '@/hooks/use-editor-store';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

import { CanvasContent } from './canvas-content';
import { CanvasFocus } from './canvas-focus';
import { CanvasMarks } from './canvas-marks';
import { SELECTION_CARD_CLEARANCE, SelectionCard } from './selection-card';
import { ToolHint } from './tool-hint';
import { ZoomToControlsButton } from './zoom-to-controls-button';

/** `hasPrompts` puts the tool hint and the selection card over the bottom of the canvas. */
export function EditorCanvas({ hasPrompts }: { hasPrompts: boolean }) {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const viewRef = useRef<View>(null);
  const commandsRef = useRef<ViewportCommands>(null);
  const { canvasHandlers } = useEditorActions();
  const { decodedImage, isMissing } = useDecodedMapImage();
  const setPanel = useEditorStore((state) => state.setPanel);
  const courseId = useActiveCourseId();
  const imageUri = useDocumentValue((document) => document.imageUri);
  const bounds = useDocumentValue(useShallow((document) => getCanvasBounds(document, courseId)));

  return (
    <View ref={viewRef} collapsable={false} style={styles.canvas}>
      {/* A new image has new pixel coordinates, so the key remounts and refits the view. */}
      <ZoomableView
        key={imageUri}
        ref={commandsRef}
        label={t('editor.canvas')}
        contentRect={bounds}
        magnifierImage={decodedImage}
        leadingButtons={
          <>
            <IconButton
              kind="floating"
              icon="list"
              label={t('editor.controlList')}
              onPress={() => setPanel({ kind: 'controlList' })}
            />
            <CheckButton kind="floating" courseId={courseId} />
            <ZoomToControlsButton commandsRef={commandsRef} />
          </>
        }
        {...canvasHandlers}
      >
        {(frame) => (
          <>
            <CanvasContent frame={frame} image={decodedImage} isImageMissing={isMissing} />
            <CanvasMarks frame={frame} />
            <CanvasFocus
              viewWidth={frame.size.width}
              cardHeight={hasPrompts ? SELECTION_CARD_CLEARANCE : 0}
              viewRef={viewRef}
              commandsRef={commandsRef}
            />
          </>
        )}
      </ZoomableView>
      {isMissing && <MissingImageOverlay />}
      {hasPrompts && (
        <View style={styles.footer}>
          <ToolHint />
          <SelectionCard />
        </View>
      )}
    </View>
  );
}

function MissingImageOverlay() {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const replaceAction = {
    label: t('editor.missingImage.replace'),
    onPress: () => navigation.navigate('NewEdition'),
  };
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        title={t('editor.missingImage.title')}
        message={t('editor.missingImage.message')}
        actions={[replaceAction]}
      />
    </View>
  );
}

const BUTTON_CLEARANCE = MIN_TOUCH_TARGET + 2 * SPACING.sm;

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    canvas: { flex: 1, overflow: 'hidden', backgroundColor: palette.inset },
    banner: {
      position: 'absolute',
      top: BUTTON_CLEARANCE,
      left: BUTTON_CLEARANCE,
      right: BUTTON_CLEARANCE,
      maxWidth: 420,
      borderRadius: RADII.lg,
      backgroundColor: palette.card,
    },
    footer: {
      position: 'absolute',
      left: SPACING.sm,
      right: SPACING.sm,
      bottom: SPACING.sm,
      maxWidth: 424,
      gap: SPACING.xs,
      pointerEvents: 'box-none',
    },
  });
