import Svg, { Path } from 'react-native-svg';

import { CELL_UNITS } from '@/core/descriptions/sheet-drawing';
import { usePalette } from '@/hooks/use-palette';
import type { DescriptionSymbol } from '@/types/description-symbol';

const GLYPH_SIZE = 38;
const VIEW_BOX = [-CELL_UNITS / 2, -CELL_UNITS / 2, CELL_UNITS, CELL_UNITS].join(' ');

export function SymbolGlyph({ symbol }: { symbol: DescriptionSymbol }) {
  const { text: colour } = usePalette();
  return (
    <Svg aria-hidden width={GLYPH_SIZE} height={GLYPH_SIZE} viewBox={VIEW_BOX}>
      {symbol.parts.map(({ strokeWidth, data }) => (
        <Path
          key={strokeWidth}
          d={data}
          fill={strokeWidth === 0 ? colour : 'none'}
          stroke={strokeWidth === 0 ? 'none' : colour}
          strokeWidth={strokeWidth}
        />
      ))}
    </Svg>
  );
}
