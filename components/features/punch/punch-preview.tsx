import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';

const BOX = { x: 0, y: 0, width: 34, height: 34 };

export function PunchPreview({ pins }: { pins: readonly boolean[] }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={BOX.width} height={BOX.height}>
        {/* The stroke enlarges pins that are sized for paper. */}
        <Path d={buildPunchShape(pins, BOX).data} fill={palette.text} stroke={palette.text} />
      </Svg>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: { padding: 3, borderRadius: RADII.sm, backgroundColor: palette.inset },
  });
