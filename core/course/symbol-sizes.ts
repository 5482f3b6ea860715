import type { LayoutSettings } from '@/types/layout';

type SymbolSizes = Pick<LayoutSettings, 'circleMm' | 'lineMm' | 'numberPt'>;

export const SYMBOL_STANDARDS = ['sprint', 'isom15000', 'isom10000'] as const;
export type SymbolStandard = (typeof SYMBOL_STANDARDS)[number];

/** ISSprOM 2019-2, ISOM 2017-2, and ISOM enlarged by half for 1:10000. 16 pt gives 4 mm digits. */
export const STANDARD_SYMBOL_SIZES: Record<SymbolStandard, SymbolSizes> = {
  sprint: { circleMm: 6, lineMm: 0.35, numberPt: 16 },
  isom15000: { circleMm: 5, lineMm: 0.35, numberPt: 16 },
  isom10000: { circleMm: 7.5, lineMm: 0.53, numberPt: 24 },
};

export function findSymbolStandard(sizes: SymbolSizes): SymbolStandard | null {
  const standard = SYMBOL_STANDARDS.find((candidate) => {
    const { circleMm, lineMm, numberPt } = STANDARD_SYMBOL_SIZES[candidate];
    return sizes.circleMm === circleMm && sizes.lineMm === lineMm && sizes.numberPt === numberPt;
  });
  return standard ?? null;
}
