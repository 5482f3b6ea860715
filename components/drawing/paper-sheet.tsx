import { StyleSheet, View } from 'react-native';

import { CANVAS_COLOURS } from '@/constants/palette';
import { inflateRect } from '@/core/geometry/rect';
import type { Rect, Size } from '@/types/geometry';

import { getRectStyle } from './view-styles';

// Plain views need no bitmap, so unlike an Svg they can extend far beyond the viewport and are
// already rendered when a gesture reveals more. `rect` is the page in view points.

export function PaperSheet({ rect }: { rect: Rect }) {
  return <View style={[styles.paper, getRectStyle(rect)]} />;
}

interface PaperSurroundProps {
  rect: Rect;
  viewSize: Size;
  colour: string;
}

/** The surround's width, as a multiple of the longest side of the page or the view. */
const SURROUND_MARGIN_FACTOR = 6;

/** Covers what is drawn outside the page. */
export function PaperSurround({ rect, viewSize, colour }: PaperSurroundProps) {
  const margin =
    SURROUND_MARGIN_FACTOR * Math.max(rect.width, rect.height, viewSize.width, viewSize.height);
  const outer = inflateRect(rect, margin);
  const sides: Rect[] = [
    { ...outer, height: margin },
    { ...outer, y: rect.y + rect.height, height: margin },
    { ...rect, x: outer.x, width: margin },
    { ...rect, x: rect.x + rect.width, width: margin },
  ];
  return sides.map((side, index) => (
    <View key={index} style={[getRectStyle(side), { backgroundColor: colour }]} />
  ));
}

const styles = StyleSheet.create({ paper: { backgroundColor: CANVAS_COLOURS.paper } });
