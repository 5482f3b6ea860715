import { ListRow, RowGroup, StepperRow, SwitchRow } from '@/components/ui';
import { updatePuzzle } from '@/core/edits/overlay-edits';
import { useApplyEdit } from '@/hooks/use-document';
import { useTranslator } from '@/hooks/use-translator';
import type { PuzzleOverlay } from '@/types/overlay';

import { RotationRow } from './rotation-row';

const ZOOM_RANGE = { min: 0.5, max: 3, step: 0.1 };
const SWITCH_FIELDS = ['mirrorH', 'mirrorV', 'hideSource'] as const;

export function PuzzleSettings({ overlay: { id, puzzle } }: { overlay: PuzzleOverlay }) {
  const { t } = useTranslator();
  const applyEdit = useApplyEdit();
  const changePuzzle = (changes: Partial<PuzzleOverlay['puzzle']>, mergeKey?: string) =>
    applyEdit((document) => updatePuzzle(document, id, changes), mergeKey);

  return (
    <RowGroup note={t('overlay.puzzleNote')}>
      <RotationRow
        value={puzzle.rotation}
        onChange={(rotation) => changePuzzle({ rotation }, `${id} rotation`)}
      />
      <ListRow
        icon="refresh"
        label={t('overlay.quarterTurn')}
        onPress={() => changePuzzle({ rotation: (puzzle.rotation + 90) % 360 })}
      />
      <StepperRow
        {...ZOOM_RANGE}
        label={t('overlay.zoom')}
        unit="×"
        value={puzzle.zoom}
        onChange={(zoom) => changePuzzle({ zoom }, `${id} zoom`)}
      />
      {SWITCH_FIELDS.map((field) => (
        <SwitchRow
          key={field}
          label={t(`overlay.${field}`)}
          value={puzzle[field]}
          onChange={(value) => changePuzzle({ [field]: value })}
        />
      ))}
    </RowGroup>
  );
}
