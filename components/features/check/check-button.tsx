import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { RADII, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useFindingCount } from '@/hooks/course/use-finding-count';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';

const MAX_SHOWN_COUNT = 99;

interface CheckButtonProps {
  courseId: string | null;
  kind?: 'plain' | 'floating';
}

export function CheckButton({ courseId, kind }: CheckButtonProps) {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const count = useFindingCount(courseId);
  return (
    <View>
      <IconButton
        kind={kind}
        icon={count === 0 ? 'shield-checkmark-outline' : 'shield-outline'}
        label={count ? t('check.titleWithCount', { count }) : t('check.title')}
        onPress={() => navigation.navigate('CourseCheck', { courseId })}
      />
      {!!count && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="captionStrong"
            tone="warning"
            numberOfLines={1}
            allowFontScaling={false}
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </AppText>
        </View>
      )}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    badge: {
      position: 'absolute',
      top: -2,
      right: -2,
      minWidth: 20,
      alignItems: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: palette.tones.warning.foreground,
      backgroundColor: palette.card,
      pointerEvents: 'none',
    },
  });
