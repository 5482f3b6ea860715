import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { ScreenShapes } from '@/components/drawing/screen-shapes';
import { getRectStyle } from '@/components/drawing/view-styles';
import { AppText, Tappable } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import { CANVAS_COLOURS, type Palette } from '@/constants/palette';
import { getViewportMatrix, convertToViewRect } from '@/core/canvas/viewport';
import { buildRouteSketch } from '@/core/course/course-sketch';
import { getCourseTotals } from '@/core/course/course-totals';
import { resolveCourse } from '@/core/course/resolve-course';
import { getImageBounds } from '@/core/document/image-extent';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import type { ViewFrame } from '@/types/canvas';
import type { Course } from '@/types/course';
import type { MapDocument } from '@/types/document';

interface CourseThumbnailProps {
  document: MapDocument;
  course: Course;
  /** The map's small stored thumbnail, so that no course decodes the full image. */
  imageUri: string | null;
  frame: ViewFrame;
  onPress: () => void;
}

export function CourseThumbnail({
  document,
  course,
  imageUri,
  frame,
  onPress,
}: CourseThumbnailProps) {
  const styles = useStyles(createStyles);
  const { t, formatNumber } = useTranslator();
  const resolved = resolveCourse(document, course.id);
  const { lengthMetres } = getCourseTotals(document, resolved);
  // Always metres: rounding to kilometres would hide the differences between courses.
  const detail =
    lengthMetres === null
      ? t('common.controlCount', { count: resolved.visits.length })
      : t('common.metres', { value: formatNumber(lengthMetres) });
  const imageRect = convertToViewRect(frame.viewport, getImageBounds(document));

  return (
    <Tappable aria-label={`${course.name}, ${detail}`} onPress={onPress} style={styles.card}>
      <View style={[styles.picture, frame.size]}>
        {imageUri !== null && (
          <Image
            source={{ uri: imageUri }}
            cachePolicy="memory"
            allowDownscaling={false}
            contentFit="fill"
            accessibilityLabel=""
            style={[styles.image, getRectStyle(imageRect)]}
          />
        )}
        <ScreenShapes
          size={frame.size}
          shapes={buildRouteSketch(resolved, getViewportMatrix(frame.viewport))}
        />
      </View>
      <View style={styles.caption}>
        <AppText variant="captionStrong">{course.name}</AppText>
        <AppText variant="caption" tone="secondary">
          {detail}
        </AppText>
      </View>
    </Tappable>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      flexGrow: 1,
      borderRadius: RADII.md,
      backgroundColor: palette.card,
      overflow: 'hidden',
    },
    picture: { backgroundColor: CANVAS_COLOURS.paper, overflow: 'hidden' },
    image: { opacity: 0.45 },
    caption: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xs,
    },
  });
