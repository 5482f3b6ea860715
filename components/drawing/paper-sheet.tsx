import { StyleSheet, View } from 'react-native';

import { CANVAS_COLOURS } from '@/constants/palette';
import { inflateRect } from '@/core/geometry/rect';
import type { Rect, Size } from '@/types/geometry';

import { getRectStyle } from './view-styles';

// Plain views need no bitmap, so unlike an Svg they can extend far beyond the viewport and are
// already there when a gesture reveals more. `rect` is the page in view points.

export function PaperSheet({ rect }: { rect: Rect }) {
  return <View style={[styles.paper, getRectStyle(rect)]} />;
}

interface PaperSurroundProps {
  rect: Rect;
  viewSize: Size;
  colour: string;
}

/** How far the surround reaches, in lengths of the page or of the view, whichever is longer. */
const SURROUND_REACH = 6;

/** Covers what is drawn outside the page. */
export function PaperSurround({ rect, viewSize, colour }: PaperSurroundProps) {
  const reach = SURROUND_REACH * Math.max(rect.width, rect.height, viewSize.width, viewSize.height);
  const outer = inflateRect(rect, reach);
  const sides: Rect[] = [
    { ...outer, height: reach },
    { ...outer, y: rect.y + rect.height, height: reach },
    { ...rect, x: outer.x, width: reach },
    { ...rect, x: rect.x + rect.width, width: reach },
  ];
  return sides.map((side, index) => (
    <View key={index} style={[getRectStyle(side), { backgroundColor: colour }]} />
  ));
}

const styles = StyleSheet.create({ paper: { backgroundColor: CANVAS_COLOURS.paper } });
