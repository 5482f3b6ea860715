import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui';
import { DISABLED_OPACITY } from '@/constants/metrics';
import { CANVAS_COLOURS, type Palette } from '@/constants/palette';
import { useThumbnail } from '@/hooks/library/use-thumbnail';
import { usePalette } from '@/hooks/use-palette';
import { useStyles } from '@/hooks/use-styles';
import type { MapSummary } from '@/types/library';

interface MapThumbnailProps {
  summary: MapSummary;
  style: StyleProp<ViewStyle>;
}

/** Decorative: the card or row that contains it names the map. */
export function MapThumbnail({ summary, style }: MapThumbnailProps) {
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const thumbnail = useThumbnail(summary);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {thumbnail.status === 'ready' && (
        <Image
          source={thumbnail.uri}
          recyclingKey={thumbnail.uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={[styles.image, summary.status !== 'ready' && styles.unreadable]}
        />
      )}
      {thumbnail.status === 'missing' && (
        <Icon name="image-outline" size={32} colour={palette.outline} />
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.hairline,
      backgroundColor: palette.inset,
    },
    image: { ...StyleSheet.absoluteFill, backgroundColor: CANVAS_COLOURS.paper },
    unreadable: { opacity: DISABLED_OPACITY },
  });
