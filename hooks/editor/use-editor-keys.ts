import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useServices, useStores } from '@/hooks/use-app-context';
import type { KeyPress } from '@/services/ports';
import type { Point } from '@/types/geometry';

import { useEditorActions } from './use-editor-actions';

const ARROW_DIRECTIONS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const SHIFT_NUDGE_PIXELS = 10;

export function useEditorKeys(): void {
  const navigation = useNavigation();
  const { hardwareInput } = useServices();
  const { documentStore, editorStore } = useStores();
  const { nudgeSelection, undoLastEdit } = useEditorActions();

  const handleKeyPress = useEffectEvent(({ key, shiftKey, commandKey }: KeyPress) => {
    if (!navigation.isFocused()) return;
    const { redoLastEdit } = documentStore.getState();
    const direction = ARROW_DIRECTIONS[key];
    const command = commandKey ? key.toLowerCase() : null;
    const distance = shiftKey ? SHIFT_NUDGE_PIXELS : 1;
    if (direction) nudgeSelection({ x: direction.x * distance, y: direction.y * distance });
    else if (key === 'Escape') editorStore.getState().cancelCurrentStep();
    else if (command === 'y' || (command === 'z' && shiftKey)) redoLastEdit();
    else if (command === 'z') undoLastEdit();
  });

  useEffect(
    () => hardwareInput.subscribeToKeys((keyPress) => handleKeyPress(keyPress)),
    [hardwareInput],
  );
}
