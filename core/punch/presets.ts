import type { Translator } from '@/locales/translator';
import type { Punch } from '@/types/control';
import type { IdGenerator } from '@/types/document';

import { createEmptyPins, getLookAlikeKey, PUNCH_GRID_SIZE } from './pins';

const PRESET_COUNT = 48;

/** Bit masks on a 3 × 3 lattice, top row first. */
const NAMED_MASKS = [
  ['cross', 0b101_010_101],
  ['plus', 0b010_111_010],
  ['letterT', 0b111_010_010],
  ['letterL', 0b100_100_111],
  ['letterU', 0b101_101_111],
  ['letterH', 0b101_111_101],
  ['letterY', 0b101_010_010],
  ['letterZ', 0b110_010_011],
  ['ring', 0b111_101_111],
  ['diamond', 0b010_101_010],
  ['corners', 0b101_000_101],
  ['wedge', 0b100_110_111],
  ['heart', 0b101_111_010],
  ['line', 0b010_010_010],
  ['block', 0b111_111_111],
] as const;

/** Real needle punches have at most nine pins; fewer than five are easily confused. */
const MIN_PIN_COUNT = 5;
const MAX_PIN_COUNT = 9;

/** Any odd step visits every mask once; a large one makes consecutive patterns dissimilar. */
const MASK_STEP = 40_503;

export function createPresetPunches(
  mapId: string,
  generateId: IdGenerator,
  { t }: Translator,
): Punch[] {
  const named = NAMED_MASKS.map(([nameKey, mask]) => ({
    name: t(`punch.presets.${nameKey}`),
    pins: expandLatticeMask(mask, 3),
  }));
  const namedPatterns = named.map(({ pins }) => pins);
  const numbered = generateDistinctPatterns(PRESET_COUNT - named.length, namedPatterns).map(
    (pins, index) => ({
      name: t('punch.numberedName', { number: named.length + index + 1 }),
      pins,
    }),
  );
  return [...named, ...numbered].map((fields) => ({ id: generateId(), mapId, ...fields }));
}

/** Up to `count` patterns that are look-alikes of neither each other nor `existingPatterns`. */
export function generateDistinctPatterns(
  count: number,
  existingPatterns: readonly boolean[][],
): boolean[][] {
  const usedKeys = new Set(existingPatterns.map(getLookAlikeKey));
  const patterns: boolean[][] = [];
  for (const latticeSize of [3, 4]) {
    const maskCount = 2 ** (latticeSize ** 2);
    for (let index = 0; index < maskCount && patterns.length < count; index++) {
      const pins = expandLatticeMask((index * MASK_STEP) % maskCount, latticeSize);
      const pinCount = pins.filter(Boolean).length;
      if (pinCount < MIN_PIN_COUNT || pinCount > MAX_PIN_COUNT) continue;
      const key = getLookAlikeKey(pins);
      if (!usedKeys.has(key)) patterns.push(pins);
      usedKeys.add(key);
    }
  }
  return patterns;
}

/** Spreads a `latticeSize` × `latticeSize` bit mask over the full grid. */
function expandLatticeMask(mask: number, latticeSize: number): boolean[] {
  const spacing = (PUNCH_GRID_SIZE - 1) / (latticeSize - 1);
  const bits = [...mask.toString(2).padStart(latticeSize ** 2, '0')];
  const pins = createEmptyPins();
  bits.forEach((bit, index) => {
    const row = Math.floor(index / latticeSize) * spacing;
    const column = (index % latticeSize) * spacing;
    pins[row * PUNCH_GRID_SIZE + column] = bit === '1';
  });
  return pins;
}
