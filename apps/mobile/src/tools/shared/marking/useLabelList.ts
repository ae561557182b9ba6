import { compareNames } from '@chalkline/domain';
import { useState } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useRuntime';

export interface LabelItem {
  id: string;
  label: string;
}

export interface LabelList {
  items: LabelItem[];
  maxCount: number;
  isDirty: boolean;
  /** The content of the field that adds an item. */
  pendingText: string;
  error: string | undefined;
  setItems: (items: LabelItem[]) => void;
  setPendingText: (text: string) => void;
  /** Whether an item other than `exceptId` has `label`, ignoring case and accents. */
  hasLabel: (label: string, exceptId?: string) => boolean;
  addLabel: (label: string) => void;
  /** Adds `pendingText` and returns the items, or sets `error` and returns null. */
  commit: () => LabelItem[] | null;
}

/** The draft of an ordered list of distinct labels. An item keeps its id through every edit. */
export function useLabelList(initialItems: LabelItem[], maxCount: number): LabelList {
  const { t } = useLocale();
  const { generateId } = useServices();
  const [editedItems, setEditedItems] = useState<LabelItem[]>();
  const [pendingText, setPendingText] = useState('');
  const [error, setError] = useState<string>();
  const items = editedItems ?? initialItems;

  const setItems = (nextItems: LabelItem[]): void => {
    setEditedItems(nextItems);
    setError(undefined);
  };
  const hasLabel: LabelList['hasLabel'] = (label, exceptId) =>
    items.some((item) => item.id !== exceptId && compareNames(item.label, label) === 0);
  const rejectInput = (message: string): null => {
    setError(message);
    return null;
  };

  return {
    items,
    maxCount,
    isDirty: editedItems !== undefined || pendingText !== '',
    pendingText,
    error,
    setItems,
    hasLabel,
    setPendingText(text) {
      setPendingText(text);
      setError(undefined);
    },
    addLabel: (label) => setItems([...items, { id: generateId(), label }]),
    commit() {
      const label = pendingText.trim();
      if (label === '') return items.length > 0 ? items : rejectInput(t('marking.labels.empty'));
      if (hasLabel(label)) return rejectInput(t('marking.labels.duplicate'));
      if (items.length >= maxCount) return rejectInput(t('marking.labels.full', { max: maxCount }));
      const nextItems = [...items, { id: generateId(), label }];
      setItems(nextItems);
      setPendingText('');
      return nextItems;
    },
  };
}
