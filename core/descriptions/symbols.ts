import { DESCRIPTION_SYMBOLS } from '@/generated/description-symbols';
import type { Control, ControlDescription, DescriptionColumn } from '@/types/control';
import type { DescriptionSymbol } from '@/types/description-symbol';

export const DESCRIPTION_COLUMNS: readonly DescriptionColumn[] = ['c', 'd', 'e', 'f', 'g', 'h'];

const SYMBOLS_BY_ID = new Map(DESCRIPTION_SYMBOLS.map((symbol) => [symbol.id, symbol]));

export function findSymbol(symbolId: string | null): DescriptionSymbol | null {
  return symbolId === null ? null : (SYMBOLS_BY_ID.get(symbolId) ?? null);
}

/** Null for an empty cell, an unknown id, and a size in column F, where "2.5" is not a symbol id. */
export function findCellSymbol(
  column: DescriptionColumn,
  value: string | null,
): DescriptionSymbol | null {
  const symbol = findSymbol(value);
  return column === 'f' && symbol?.column !== 'f' ? null : symbol;
}

/** Column E also accepts the features of column D, as the second feature. */
export function getColumnSymbols(column: DescriptionColumn): DescriptionSymbol[] {
  const symbols = DESCRIPTION_SYMBOLS.filter((symbol) => symbol.column === column);
  return column === 'e' ? [...symbols, ...getColumnSymbols('d')] : symbols;
}

export function hasSymbols(description: ControlDescription): boolean {
  return DESCRIPTION_COLUMNS.some((column) => description[column]);
}

export function hasDescription(control: Control): boolean {
  return control.text.trim() !== '' || hasSymbols(control.description);
}
