import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BarTextScope, IconButton } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { convertToViewRect } from '@/core/canvas/viewport';
import { createRectFromSize } from '@/core/geometry/rect';
import type { CanvasHandlers } from '@/hooks/canvas/use-canvas-gesture';
import { useDecodedMapImage } from '@/hooks/canvas/use-decoded-map-image';
import type { ViewportCommands } from '@/hooks/canvas/use-viewport';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { Rect } from '@/types/geometry';
import type { Scene } from '@/types/scene';

import { PaperSheet, PaperSurround } from './paper-sheet';
import { ScenePainter } from './scene-painter';
import { ZoomButtons } from './zoom-buttons';
import { ZoomableView } from './zoomable-view';

interface PagePreviewProps extends Pick<CanvasHandlers, 'findDrag'> {
  scenes: readonly Scene[];
  /** The part of the page to fit in the view, in paper millimetres. The default is all of it. */
  focusRect?: Rect;
}

/** At true width, a course on a page that fits a phone is under half a point and disappears. */
const MIN_STROKE_WIDTHS = { course: 1, 'cut-out-contents': 1 };

/** Fills its parent with zoomable pages of the open map, one at a time. */
export function PagePreview({ scenes, focusRect, findDrag }: PagePreviewProps) {
  const { t } = useTranslator();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { decodedImage } = useDecodedMapImage();
  const commandsRef = useRef<ViewportCommands>(null);
  const [requestedIndex, setPageIndex] = useState(0);
  const pageIndex = Math.min(requestedIndex, scenes.length - 1);
  const scene = scenes[pageIndex];
  if (!scene) return <View style={styles.preview} />;

  const pageRect = createRectFromSize(scene);
  return (
    <View style={styles.preview}>
      {/* The key remounts and refits the view when the paper changes. */}
      <ZoomableView
        key={`${scene.width}x${scene.height}`}
        label={t('editor.preview.label')}
        contentRect={focusRect ?? pageRect}
        ref={commandsRef}
        hasZoomButtons={false}
        findDrag={findDrag}
      >
        {(frame) => {
          const paperRect = convertToViewRect(frame.viewport, pageRect);
          return (
            <>
              <PaperSheet rect={paperRect} />
              <ScenePainter
                layers={scene.layers}
                image={decodedImage}
                frame={frame}
                minStrokeWidths={MIN_STROKE_WIDTHS}
              />
              <PaperSurround rect={paperRect} viewSize={frame.size} colour={palette.inset} />
            </>
          );
        }}
      </ZoomableView>
      <View style={styles.toolbar}>
        {scenes.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label={t('editor.preview.previousPage')}
              disabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <BarTextScope>
              <AppText variant="labelStrong" aria-live="polite" style={styles.pageNumber}>
                {t('editor.preview.pageNumber', { number: pageIndex + 1, total: scenes.length })}
              </AppText>
            </BarTextScope>
            <IconButton
              icon="chevron-forward"
              label={t('editor.preview.nextPage')}
              disabled={pageIndex === scenes.length - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </View>
        )}
        <ZoomButtons kind="plain" commandsRef={commandsRef} />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    preview: { flex: 1, backgroundColor: palette.inset },
    toolbar: { flexDirection: 'row', justifyContent: 'flex-end', paddingHorizontal: SPACING.xs },
    pager: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    pageNumber: { flexShrink: 1 },
  });
