import { createContext, use, type ReactElement } from 'react';

/** Shows `sheet` above every screen. `onClosed` runs once it is removed, whatever the cause. */
export type OpenSheet = (sheet: ReactElement, onClosed?: () => void) => void;

export const OpenSheetContext = createContext<OpenSheet | null>(null);
export const CloseSheetContext = createContext<(() => void) | null>(null);

export function useOpenSheet(): OpenSheet {
  const openSheet = use(OpenSheetContext);
  if (!openSheet) throw new Error('useOpenSheet requires a SheetHost ancestor');
  return openSheet;
}

/** Returns the function that closes the enclosing sheet. */
export function useCloseSheet(): () => void {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires an element passed to sheets.open');
  return closeSheet;
}
