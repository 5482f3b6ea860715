import type { MessageKey, Translator } from '@/locales/translator';
import type { DescriptionSymbol } from '@/types/description-symbol';

import { describeControl } from './description-words';

/** The source package has no French name for the first three, and one name for the last two. */
const NAME_KEYS: Record<string, MessageKey> = {
  '2.10': 'descriptions.symbolNames.trench',
  '5.25': 'descriptions.symbolNames.flowerBed',
  '5.26': 'descriptions.symbolNames.railway',
  '6.1': 'descriptions.symbolNames.specialCross',
  '6.2': 'descriptions.symbolNames.specialCircle',
};

export function getSymbolName({ id, names }: DescriptionSymbol, translator: Translator): string {
  const nameKey = NAME_KEYS[id];
  return nameKey ? translator.t(nameKey) : (names[translator.language] ?? names.en);
}

/** Matches every word of `query` in a symbol's name, English name or printed wording. */
export function searchSymbols(
  symbols: DescriptionSymbol[],
  query: string,
  translator: Translator,
): DescriptionSymbol[] {
  const words = normaliseSearchText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return symbols;
  return symbols.filter((symbol) => {
    const { id, names } = symbol;
    // `describeControl` ignores `id` in the columns that it does not belong to.
    const description = { c: null, d: id, e: null, f: null, g: id, h: id };
    const wording = describeControl({ text: '', description }, translator);
    const text = normaliseSearchText(`${getSymbolName(symbol, translator)} ${names.en} ${wording}`);
    return words.every((word) => text.includes(word));
  });
}

/** Drops case, accents, hyphens and apostrophes. */
function normaliseSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .toLowerCase();
}
