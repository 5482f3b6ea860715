import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { CasedPath } from '@/components/drawing/cased-path';
import { AppText } from '@/components/ui';
import { RADII } from '@/constants/metrics';
import { CANVAS_COLOURS } from '@/constants/palette';
import { formatCirclePath } from '@/core/scene/path-data';
import type { Point } from '@/types/geometry';

export const MARKER_RADIUS = 22;

const DIAMETER = 2 * MARKER_RADIUS;
const VIEW_BOX = `${-MARKER_RADIUS} ${-MARKER_RADIUS} ${DIAMETER} ${DIAMETER}`;
/** The centre is left open, so the marked detail stays visible. */
const CROSSHAIR_PATH = `${formatCirclePath({ x: 0, y: 0 }, 13)}M-19 0H-5M5 0H19M0 -19V-5M0 5V19`;

/** `centre` is in view points. */
export function PointMarker({ centre, letter }: { centre: Point; letter: string }) {
  const position = { left: centre.x - MARKER_RADIUS, top: centre.y - MARKER_RADIUS };
  return (
    <View style={[styles.marker, position]}>
      <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
        <CasedPath data={CROSSHAIR_PATH} scale={1} />
      </Svg>
      <View style={styles.badge}>
        <AppText variant="captionStrong" allowFontScaling={false} style={styles.letter}>
          {letter}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute' },
  badge: {
    position: 'absolute',
    top: -8,
    right: -8,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: CANVAS_COLOURS.casing,
    backgroundColor: CANVAS_COLOURS.selection,
  },
  letter: { color: CANVAS_COLOURS.casing },
});
