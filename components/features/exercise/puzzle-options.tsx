import { StyleSheet, View } from 'react-native';

import { ChoicePill, IconButton, RowContent } from '@/components/ui';
import { SPACING } from '@/constants/metrics';
import { useTranslator } from '@/hooks/use-translator';
import type { Exercise, ExerciseOfKind } from '@/types/exercise';

const TRANSFORMS = ['rotate', 'mirror', 'zoom'] as const;

interface PuzzleOptionsProps {
  puzzle: ExerciseOfKind<'puzzle'>;
  onChange: (exercise: Exercise) => void;
}

export function PuzzleOptions({ puzzle, onChange }: PuzzleOptionsProps) {
  const { t } = useTranslator();
  return (
    <RowContent>
      <View style={styles.row}>
        <View style={styles.transforms}>
          {TRANSFORMS.map((transform) => (
            <ChoicePill
              key={transform}
              role="checkbox"
              label={t(`exercise.puzzle.${transform}`)}
              isSelected={puzzle[transform]}
              onPress={() => onChange({ ...puzzle, [transform]: !puzzle[transform] })}
            />
          ))}
        </View>
        <IconButton
          kind="filled"
          icon="shuffle"
          label={t('exercise.puzzle.shuffle')}
          onPress={() => onChange({ ...puzzle, seed: puzzle.seed + 1 })}
        />
      </View>
    </RowContent>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  transforms: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
