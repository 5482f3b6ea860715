import Svg, { Path } from 'react-native-svg';

import { formatSymbolPath } from '@/core/overprint/control-symbols';
import { usePalette } from '@/hooks/use-palette';

const SIZE = 22;
const CENTRE = { x: 12, y: 12 };
const WINDOW_PATH =
  'M2.5 4h19v16h-19ZM8 9h8v6H8ZM2.5 10l6-6M10.5 9l5-5M16 10.5L21.5 5M2.5 19L8 13.5M8.5 20l5-5M15.5 20l6-6';

/** Stroked on a 24-unit grid. Ionicons has none of the sport's symbols. */
const GLYPH_PATHS = {
  control: formatSymbolPath('control', CENTRE, 19),
  start: formatSymbolPath('start', { x: 12, y: 15 }, 17.5),
  finish: formatSymbolPath('control', CENTRE, 20) + formatSymbolPath('control', CENTRE, 11.5),
  text: 'M4.5 7V4h15v3M12 4v16M8.5 20h7',
  mask: WINDOW_PATH,
  puzzle: 'M3 7.5h5a3 3 0 1 1 3.5 0h5v5a3 3 0 1 1 0 3.5v5H3v-5a2.8 2.8 0 1 0 0-3.5Z',
  title: 'M4 2.5h16v19H4ZM7.5 6h9v3.5h-9ZM7.5 13h6',
  descriptionPanel: 'M3 3.5h18v17H3ZM3 9h18M3 14.75h18M9 9v11.5M15 9v11.5',
  outOfBounds: 'M3 3h18v18H3ZM3 12l9-9 9 9-9 9ZM3 3l18 18M21 3L3 21',
  crossing: `${formatSymbolPath('crossing', CENTRE, 36)}M12 2v20`,
  optionalCrossing: formatSymbolPath('crossing', CENTRE, 36),
  firstAid: 'M9 3h6v6h6v6h-6v6H9v-6H3V9h6Z',
  water: 'M5 5.5C5 2.5 19 2.5 19 5.5S5 8.5 5 5.5l2.5 14.5c2 1.5 7 1.5 9 0L19 5.5',
  north: 'M12 2.5L19 21l-7-4.5L5 21ZM12 2.5v14',
  rectangle: 'M3 5h18v14H3Z',
  ellipse: 'M2 12a10 7.5 0 0 1 20 0a10 7.5 0 0 1 -20 0Z',
  polygon: 'M3 9l8-6 10 4-3 14-12-3Z',
  hideInside: 'M2.5 4h19v16h-19ZM7 8h10v8H7ZM7 12l4-4M8 16l8-8M13 16l4-4',
  hideOutside: WINDOW_PATH,
  frame: 'M6 2v16h16M2 6h16v16',
};

export function ToolGlyph({ name }: { name: keyof typeof GLYPH_PATHS }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="0 0 24 24">
      <Path
        d={GLYPH_PATHS[name]}
        fill="none"
        stroke={palette.text}
        strokeWidth={1.7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
