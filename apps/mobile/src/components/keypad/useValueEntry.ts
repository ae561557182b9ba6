import { applyKeypadKey, parseKeypadInput, type KeypadMode } from '@chalkline/domain';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';

/** Receives null when the value was erased. Returning false keeps the row active. */
export type CommitValue = (id: string, value: number | null) => boolean | Promise<boolean>;

interface ValueEntryState {
  activeId: string | null;
  /** Null until a key is pressed on the active row. */
  draft: string | null;
  isInvalid: boolean;
  pressKey: (key: string) => void;
  /** Commits the draft, then activates the row `id`, or none. Its identity is stable. */
  selectRow: (id: string | null) => void;
}

/** Holds the text being typed, and commits it on selection, on unmount and in the background. */
export function useValueEntry(
  mode: KeypadMode,
  initialId: string | null,
  onCommit: CommitValue,
): ValueEntryState {
  const [activeId, setActiveId] = useState(initialId);
  const [draft, setDraft] = useState<string | null>(null);
  const [isInvalid, setIsInvalid] = useState(false);

  const commitDraft = useStableCallback(async (): Promise<boolean> => {
    if (activeId === null || draft === null) return true;
    const value = parseKeypadInput(draft);
    if (value === null && draft !== '') {
      setIsInvalid(true);
      return false;
    }
    setDraft(null);
    return onCommit(activeId, value);
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') void commitDraft();
    });
    return () => {
      subscription.remove();
      void commitDraft();
    };
  }, [commitDraft]);

  return {
    activeId,
    draft,
    isInvalid,
    pressKey: (key) => {
      setIsInvalid(false);
      setDraft((current) => applyKeypadKey(current ?? '', key, mode));
    },
    selectRow: async (id) => {
      if (await commitDraft()) setActiveId(id);
    },
  };
}
