import { StyleSheet, View } from 'react-native';

import { AppText, IconButton, Tag, Tappable } from '@/components/ui';
import { MIN_TOUCH_TARGET, RADII, SHADOWS, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { getMapName } from '@/core/document/summary-text';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { MapSummary } from '@/types/library';

import { MapThumbnail } from './map-thumbnail';

/** Half of the gap between two tiles. */
export const TILE_MARGIN = SPACING.md / 2;

/** Enough for the longest name, since copies differ only in its last characters. */
const MAX_NAME_LINE_COUNT = 5;

interface MapTileProps {
  summary: MapSummary;
  onOpen: (summary: MapSummary) => void;
  onShowMenu: (summary: MapSummary) => void;
}

export function MapTile({ summary, onOpen, onShowMenu }: MapTileProps) {
  const styles = useStyles(createStyles);
  const translator = useTranslator();
  const { t, formatDate } = translator;
  const { status, courseCount, updatedAt } = summary;
  const name = getMapName(summary, translator);
  const detail =
    status === 'ready'
      ? t('common.courseCount', { count: courseCount })
      : t(`home.status.${status}`);
  const date = updatedAt && formatDate(new Date(updatedAt));

  return (
    <View style={styles.cell}>
      <Tappable
        aria-label={[name, detail, date].filter(Boolean).join(', ')}
        onPress={() => onOpen(summary)}
        onLongPress={() => onShowMenu(summary)}
        style={styles.tile}
      >
        <MapThumbnail summary={summary} style={styles.thumbnail} />
        <AppText variant="bodyStrong" numberOfLines={MAX_NAME_LINE_COUNT} style={styles.name}>
          {name}
        </AppText>
        <View style={styles.details}>
          {status === 'ready' ? (
            <AppText variant="caption" tone="secondary">{`${detail}\n${date}`}</AppText>
          ) : (
            <Tag label={detail} tone={status === 'damaged' ? 'error' : 'info'} />
          )}
        </View>
      </Tappable>
      <View style={styles.menuButton}>
        <IconButton
          icon="ellipsis-horizontal"
          label={t('home.mapOptions', { name })}
          onPress={() => onShowMenu(summary)}
        />
      </View>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    cell: { flexGrow: 1, margin: TILE_MARGIN },
    tile: {
      flexGrow: 1,
      padding: SPACING.xs,
      borderRadius: RADII.xl,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      boxShadow: SHADOWS.low,
    },
    thumbnail: { aspectRatio: 4 / 3, borderRadius: RADII.lg },
    name: { flexGrow: 1, marginTop: SPACING.sm, marginHorizontal: SPACING.sm },
    details: {
      minHeight: MIN_TOUCH_TARGET,
      justifyContent: 'center',
      marginLeft: SPACING.sm,
      marginRight: MIN_TOUCH_TARGET - SPACING.xs,
    },
    menuButton: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
  });
