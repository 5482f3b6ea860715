import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { RADII } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { buildPunchShape } from '@/core/punch/punch-shape';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';

const BOX = { x: 0, y: 0, width: 40, height: 40 };

export function PunchPreview({ pins }: { pins: readonly boolean[] }) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={BOX.width} height={BOX.height}>
        <Path d={buildPunchShape(pins, BOX).data} fill={palette.text} />
      </Svg>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({ tile: { borderRadius: RADII.sm, backgroundColor: palette.inset } });
