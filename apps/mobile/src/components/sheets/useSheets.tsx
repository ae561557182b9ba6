import { useLocale } from '@/hooks/useLocale';
import { ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import { MenuSheet, type Menu } from './MenuSheet';
import { useOpenSheet, type OpenSheet } from './sheetContext';

interface Sheets {
  /** The element's props are fixed at this call: a sheet reads changing data through hooks. */
  open: OpenSheet;
  openMenu: (menu: Menu) => void;
  /** Resolves to false when the sheet is cancelled or dismissed. */
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  /** `confirm`, with a red Delete button. */
  confirmDeletion: (text: Pick<Confirmation, 'title' | 'message'>) => Promise<boolean>;
  /** Asks before typed text is dropped. */
  confirmDiscard: () => Promise<boolean>;
}

export function useSheets(): Sheets {
  const { t } = useLocale();
  const open = useOpenSheet();
  const confirm: Sheets['confirm'] = (confirmation) =>
    new Promise((resolve) => {
      open(<ConfirmationSheet {...confirmation} onConfirm={() => resolve(true)} />, () =>
        resolve(false),
      );
    });
  return {
    open,
    openMenu: (menu) => open(<MenuSheet {...menu} />),
    confirm,
    confirmDeletion: (text) =>
      confirm({ ...text, confirmLabel: t('common.delete'), isDestructive: true }),
    confirmDiscard: () =>
      confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }),
  };
}
