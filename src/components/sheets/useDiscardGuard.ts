import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useRef } from 'react';

import { useConfirmSheet } from './useConfirmSheet';

/**
 * Asks before an edited form is left by its close button, a swipe or Android's back button.
 * Returns a function that turns the guard off: call it before navigating away after a save.
 */
export function useDiscardGuard(
  isDirty: boolean,
  message = 'What you changed here hasn’t been saved.',
): () => void {
  const navigation = useNavigation();
  const confirm = useConfirmSheet();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isDisabledRef.current ||
      (await confirm({
        title: 'Discard changes?',
        message,
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
      }));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isDisabledRef.current = true;
  }, []);
}
