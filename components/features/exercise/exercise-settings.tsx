import {
  Banner,
  NavigationRow,
  PillGroup,
  RowContent,
  RowGroup,
  StepperRow,
  SwitchRow,
} from '@/components/ui';
import type { SizeSetting } from '@/core/exercise/exercise-settings';
import { useTranslator } from '@/hooks/use-translator';
import type { Exercise } from '@/types/exercise';

import { PuzzleOptions } from './puzzle-options';

const WINDOW_SHAPES = ['circle', 'square'] as const;

interface ExerciseSettingsProps {
  exercise: Exercise;
  sizeSetting: SizeSetting | null;
  /** Undefined when the map is uncalibrated. */
  routeLength: string | undefined;
  isLineMode: boolean;
  onChange: (exercise: Exercise) => void;
  onDrawRoute: () => void;
}

export function ExerciseSettings(props: ExerciseSettingsProps) {
  const { exercise, sizeSetting, routeLength, isLineMode, onChange, onDrawRoute } = props;
  const { t } = useTranslator();

  if (exercise.kind === 'line' && !isLineMode) {
    // Setting a line exercise also selects line mode.
    const action = { label: t('exercise.route.useLineMode'), onPress: () => onChange(exercise) };
    return <Banner tone="warning" message={t('exercise.route.needsLineMode')} actions={[action]} />;
  }

  return (
    <RowGroup note={t(`exercise.kinds.${exercise.kind}.description`)}>
      {exercise.kind !== 'line' && sizeSetting && (
        <StepperRow
          key={exercise.kind}
          label={t(`exercise.kinds.${exercise.kind}.size`)}
          value={sizeSetting.value}
          min={sizeSetting.min}
          max={sizeSetting.max}
          step={sizeSetting.step}
          unit={sizeSetting.unit}
          onChange={(value) => onChange(sizeSetting.applyValue(value))}
        />
      )}
      {exercise.kind === 'windows' && (
        <RowContent>
          <PillGroup
            isLabelHidden
            label={t('exercise.shape.label')}
            value={exercise.shape}
            options={WINDOW_SHAPES.map((value) => ({ value, label: t(`exercise.shape.${value}`) }))}
            onChange={(shape) => onChange({ ...exercise, shape })}
          />
        </RowContent>
      )}
      {(exercise.kind === 'corridor' || exercise.kind === 'windows') && (
        <SwitchRow
          label={t('exercise.northLines')}
          value={exercise.showNorthLines ?? false}
          onChange={(showNorthLines) => onChange({ ...exercise, showNorthLines })}
        />
      )}
      {exercise.kind === 'puzzle' && <PuzzleOptions puzzle={exercise} onChange={onChange} />}
      {exercise.kind === 'line' && (
        <NavigationRow
          icon="pencil"
          label={t('exercise.route.draw')}
          value={routeLength}
          onPress={onDrawRoute}
        />
      )}
    </RowGroup>
  );
}
