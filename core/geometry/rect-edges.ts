import type { Rect } from '@/types/geometry';

export type Edge = 'top' | 'right' | 'bottom' | 'left';

export const ALL_EDGES: readonly Edge[] = ['top', 'right', 'bottom', 'left'];

/** Moves each of `edges` inward by `distance`. */
export function insetEdges(rect: Rect, edges: readonly Edge[], distance: number): Rect {
  const getInset = (edge: Edge) => (edges.includes(edge) ? distance : 0);
  return {
    x: rect.x + getInset('left'),
    y: rect.y + getInset('top'),
    width: rect.width - getInset('left') - getInset('right'),
    height: rect.height - getInset('top') - getInset('bottom'),
  };
}
