import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { VirtualList } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { clampNumber } from '@/core/numbers';
import type { MapActionName } from '@/hooks/library/use-map-actions';
import type { MapSummary } from '@/types/library';

import { MapOptionsMenu } from './map-options-menu';
import { MapTile, TILE_MARGIN } from './map-tile';

const MIN_PHONE_COLUMN_WIDTH = 160;
const MIN_TABLET_COLUMN_WIDTH = 240;
const MIN_TABLET_SIDE = 600;
const MAX_COLUMN_COUNT = 4;
/** FlashList renders twice this beyond the viewport, and every tile adds to the launch time. */
const DRAW_DISTANCE = 100;

interface MapGridProps {
  summaries: MapSummary[];
  onOpen: (summary: MapSummary) => void;
  onAction: (actionName: MapActionName, summary: MapSummary) => void;
}

export function MapGrid({ summaries, onOpen, onAction }: MapGridProps) {
  const { width, height, fontScale } = useWindowDimensions();
  // The summary outlives `isOpen`, so the menu keeps its title while it animates out.
  const [menu, setMenu] = useState<{ summary: MapSummary; isOpen: boolean } | null>(null);
  const showMenu = (summary: MapSummary) => setMenu({ summary, isOpen: true });

  return (
    <>
      <VirtualList
        data={summaries}
        numColumns={getColumnCount(width, height, fontScale)}
        drawDistance={DRAW_DISTANCE}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <MapTile summary={item} onOpen={onOpen} onShowMenu={showMenu} />}
        contentContainerStyle={styles.content}
      />
      {menu && (
        <MapOptionsMenu
          {...menu}
          onAction={onAction}
          onClose={() => setMenu({ ...menu, isOpen: false })}
        />
      )}
    </>
  );
}

function getColumnCount(width: number, height: number, fontScale: number): number {
  const isTablet = Math.min(width, height) >= MIN_TABLET_SIDE;
  const hasLargeText = fontScale >= 1.5;
  const minColumnWidth =
    isTablet || hasLargeText ? MIN_TABLET_COLUMN_WIDTH : MIN_PHONE_COLUMN_WIDTH;
  return clampNumber(Math.floor(width / minColumnWidth), 1, MAX_COLUMN_COUNT);
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg - TILE_MARGIN, paddingBottom: SPACING.lg },
});
