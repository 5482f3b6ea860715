import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, Section, Tappable, TextField, VirtualList } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { splitIntoChunks } from '@/core/collections';
import { getSymbolName, searchSymbols } from '@/core/descriptions/symbol-search';
import { getColumnSymbols } from '@/core/descriptions/symbols';
import { clampNumber } from '@/core/numbers';
import { useSettings } from '@/hooks/use-settings';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { DescriptionColumn } from '@/types/control';
import type { DescriptionSymbol } from '@/types/description-symbol';

import { SymbolGlyph } from './symbol-glyph';

const MIN_TILE_WIDTH = 90;
/** Four tiles a row put the eight directions of a symbol on two rows. */
const MAX_TILES_PER_ROW = 4;
/** A column with fewer symbols fits on one screen, and needs no search field or recent symbols. */
const MIN_SEARCHABLE_COUNT = 13;

interface SymbolGridProps {
  column: DescriptionColumn;
  selectedId: string | null;
  onSelect: (symbolId: string) => void;
  /** Shown above the symbols. */
  children: ReactNode;
}

export function SymbolGrid({ column, selectedId, onSelect, children }: SymbolGridProps) {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const recentIds = useSettings((settings) => settings.recentSymbolIds);
  const [query, setQuery] = useState('');

  const tilesPerRow = clampNumber(
    Math.floor(width / (MIN_TILE_WIDTH * fontScale)),
    2,
    MAX_TILES_PER_ROW,
  );
  const symbols = getColumnSymbols(column);
  const isSearchable = symbols.length >= MIN_SEARCHABLE_COUNT;
  const recentSymbols = recentIds
    .flatMap((recentId) => symbols.find(({ id }) => id === recentId) ?? [])
    .slice(0, 2 * tilesPerRow);
  const showsRecent = isSearchable && query === '' && recentSymbols.length > 0;
  const tileProps = { tilesPerRow, selectedId, onSelect };

  return (
    <>
      {isSearchable && (
        <View style={styles.search}>
          <TextField
            label={t('control.symbols.search')}
            placeholder={t('control.symbols.search')}
            isLabelHidden
            icon="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <VirtualList
        // A new search starts at the top of its results.
        key={query === '' ? 'all' : 'results'}
        data={splitIntoChunks(searchSymbols(symbols, query, translator), tilesPerRow)}
        renderItem={({ item }) => <SymbolTiles symbols={item} {...tileProps} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {!!children && <View style={styles.header}>{children}</View>}
            {showsRecent && (
              <Section title={t('control.symbols.recent')}>
                <SymbolTiles symbols={recentSymbols} {...tileProps} />
                <View style={styles.divider} />
              </Section>
            )}
          </>
        }
        ListEmptyComponent={
          <AppText tone="secondary" isCentred style={styles.header}>
            {t('control.symbols.noMatch')}
          </AppText>
        }
      />
    </>
  );
}

interface SymbolTilesProps extends Pick<SymbolGridProps, 'selectedId' | 'onSelect'> {
  symbols: DescriptionSymbol[];
  tilesPerRow: number;
}

function SymbolTiles({ symbols, tilesPerRow, selectedId, onSelect }: SymbolTilesProps) {
  const translator = useTranslator();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tiles}>
      {symbols.map((symbol, index) => (
        <View key={index} style={[styles.slot, { width: `${100 / tilesPerRow}%` }]}>
          <Tappable
            accessibilityState={{ selected: symbol.id === selectedId }}
            onPress={() => onSelect(symbol.id)}
            style={[styles.tile, symbol.id === selectedId && styles.selected]}
          >
            <SymbolGlyph symbol={symbol} />
            <AppText variant="caption" isCentred numberOfLines={3}>
              {getSymbolName(symbol, translator)}
            </AppText>
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
    content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
    header: { gap: SPACING.md, padding: SPACING.xs, paddingBottom: SPACING.xl },
    divider: {
      height: 1,
      margin: SPACING.xs,
      marginBottom: SPACING.md,
      backgroundColor: palette.hairline,
    },
    tiles: { flexDirection: 'row', flexWrap: 'wrap' },
    slot: { padding: 3 },
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
      paddingHorizontal: 2,
      borderRadius: RADII.md,
      borderWidth: 1,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
    },
    selected: { borderColor: palette.accentText, backgroundColor: palette.accentSelected },
  });
