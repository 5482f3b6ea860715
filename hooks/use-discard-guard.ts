import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialogs } from './use-dialogs';

/**
 * Asks for confirmation before the screen is removed while `isDirty`. Returns a function that
 * disables the guard, for leaving after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const { confirmDiscard } = useDialogs();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isLeavingAllowed.current = true;
  };
}
