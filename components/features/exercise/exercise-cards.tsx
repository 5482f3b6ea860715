import { StyleSheet, View } from 'react-native';

import { AppText, IconTile, Tappable, type IconName } from '@/components/ui';
import { RADII, SHADOWS, SPACING } from '@/constants/metrics';
import type { Palette } from '@/constants/palette';
import { useStyles } from '@/hooks/use-styles';
import { useTranslator } from '@/hooks/use-translator';
import { useHasLargeText } from '@/hooks/window/use-has-large-text';
import type { ExerciseKind } from '@/types/exercise';

const CARDS: { kind: ExerciseKind; icon: IconName }[] = [
  { kind: 'corridor', icon: 'analytics-outline' },
  { kind: 'windows', icon: 'scan-outline' },
  { kind: 'blindCircles', icon: 'eye-off-outline' },
  { kind: 'memory', icon: 'albums-outline' },
  { kind: 'line', icon: 'footsteps-outline' },
  { kind: 'puzzle', icon: 'extension-puzzle-outline' },
];

interface ExerciseCardsProps {
  selectedKind: ExerciseKind | undefined;
  onChoose: (kind: ExerciseKind) => void;
}

export function ExerciseCards({ selectedKind, onChoose }: ExerciseCardsProps) {
  const { t } = useTranslator();
  const styles = useStyles(createStyles);
  const hasLargeText = useHasLargeText();
  return (
    <View role="radiogroup" aria-label={t('exercise.title')} style={styles.grid}>
      {CARDS.map(({ kind, icon }) => (
        <Tappable
          key={kind}
          role="radio"
          aria-label={t(`exercise.kinds.${kind}.name`)}
          aria-checked={kind === selectedKind}
          onPress={() => onChoose(kind)}
          style={[
            styles.card,
            hasLargeText && styles.wideCard,
            kind === selectedKind && styles.selectedCard,
          ]}
        >
          <IconTile icon={icon} tone={kind === selectedKind ? 'accent' : 'neutral'} />
          <AppText variant="captionStrong" isCentred>
            {t(`exercise.kinds.${kind}.name`)}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    card: {
      flexBasis: '30%',
      flexGrow: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.lg,
      borderWidth: 2,
      borderColor: palette.hairline,
      backgroundColor: palette.card,
      boxShadow: SHADOWS.low,
    },
    wideCard: { flexBasis: '45%' },
    selectedCard: { borderColor: palette.accentText },
  });
