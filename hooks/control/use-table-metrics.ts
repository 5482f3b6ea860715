import { useWindowDimensions } from 'react-native';

/** Cells are positioned absolutely, so their sizes follow the system's text size explicitly. */
export function useTableMetrics() {
  const scale = Math.max(1, useWindowDimensions().fontScale);
  return {
    pinnedWidth: 132 * scale,
    columnWidth: 42 * scale,
    headerHeight: 108 * scale,
    rowHeight: 44 * scale,
  };
}
