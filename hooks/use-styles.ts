import type { Palette } from '@/constants/palette';
import { memoizeByIdentity } from '@/core/memoize';

import { usePalette } from './use-palette';

const getCachedFactory = memoizeByIdentity((createStyles: (palette: Palette) => unknown) =>
  memoizeByIdentity(createStyles),
);

/** `createStyles` must be a module-level function. It runs once per palette for all instances. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  return getCachedFactory(createStyles)(usePalette()) as Styles;
}
