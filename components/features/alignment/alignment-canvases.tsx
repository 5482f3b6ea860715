import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { createRectFromSize, getBoundingRect, inflateRect } from '@/core/geometry/rect';
import { useDecodedImage } from '@/hooks/canvas/use-decoded-image';
import type { Alignment } from '@/hooks/import/use-alignment';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import { useLayoutSize } from '@/hooks/window/use-layout-size';
import type { Point } from '@/types/geometry';

import { KnownPoints } from './known-points';
import { MarkingCanvas } from './marking-canvas';

const SKETCH_MARGIN_FRACTION = 0.15;

function getSketchBounds(points: readonly Point[]) {
  const bounds = getBoundingRect(points);
  return inflateRect(bounds, SKETCH_MARGIN_FRACTION * (Math.max(bounds.width, bounds.height) || 1));
}

/** The source and the target together, split along the longer side of the available area. */
export function AlignmentCanvases({ alignment }: { alignment: Alignment }) {
  const { sourceImage, targetImage, knownPoints, matches, markPoint, setPoint } = alignment;
  const styles = useStyles(createStyles);
  const { t } = useTranslator();
  const { decodedImage: decodedTarget } = useDecodedImage(targetImage);
  const [size, handleLayout] = useLayoutSize();
  const isSideBySide = size !== null && size.width > size.height;
  const sourceLabel = t(sourceImage ? 'edition.match.sourceImage' : 'edition.match.sourceControls');
  const targetLabel = t(sourceImage ? 'edition.match.targetImage' : 'edition.match.mapImage');

  return (
    <View onLayout={handleLayout} style={[styles.panes, isSideBySide && styles.sideBySide]}>
      <Pane label={sourceLabel}>
        <MarkingCanvas
          label={sourceLabel}
          image={sourceImage}
          bounds={sourceImage ? createRectFromSize(sourceImage) : getSketchBounds(knownPoints)}
          markers={matches.map((match) => match.source)}
          onTap={(point) => markPoint('source', point)}
          onMoveMarker={(index, point) => setPoint(index, 'source', point)}
        >
          {(frame) => !sourceImage && <KnownPoints points={knownPoints} frame={frame} />}
        </MarkingCanvas>
      </Pane>
      <Pane label={targetLabel}>
        {targetImage && (
          <MarkingCanvas
            key={targetImage.uri}
            label={targetLabel}
            image={decodedTarget}
            bounds={createRectFromSize(targetImage)}
            markers={matches.map((match) => match.target)}
            onTap={(point) => markPoint('target', point)}
            onMoveMarker={(index, point) => setPoint(index, 'target', point)}
          />
        )}
      </Pane>
    </View>
  );
}

function Pane({ label, children }: { label: string; children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.pane}>
      {children}
      <View aria-hidden style={styles.caption}>
        <Tag label={label} tone="accent" />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    panes: { flex: 1, gap: SPACING.xs, backgroundColor: palette.page },
    sideBySide: { flexDirection: 'row' },
    pane: { flex: 1, backgroundColor: palette.inset },
    caption: {
      position: 'absolute',
      bottom: SPACING.xs,
      left: SPACING.xs,
      right: SPACING.xs,
      pointerEvents: 'none',
    },
  });
