import { createContext, use } from 'react';

import { LIGHT_PALETTE, type Palette } from '@/constants/palette';

export const PaletteContext = createContext(LIGHT_PALETTE);

export function usePalette(): Palette {
  return use(PaletteContext);
}
