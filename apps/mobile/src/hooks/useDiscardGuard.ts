import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useSheets } from '@/components/sheets';

/**
 * Asks before the screen is removed while `isDirty`. Returns the function that disables the guard,
 * to be called before navigating away after a save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const sheets = useSheets();
  const [isDisabled, setIsDisabled] = useState(false);
  const disablePrevention = usePreventRemove(isDirty && !isDisabled, async ({ repeat }) => {
    if (!(await sheets.confirmDiscard())) return;
    setIsDisabled(true);
    repeat();
  });
  return () => {
    setIsDisabled(true);
    disablePrevention();
  };
}
