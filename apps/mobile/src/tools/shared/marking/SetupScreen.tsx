import type { ReactElement, ReactNode } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, Column } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLocale } from '@/hooks/useLocale';
import type { ToolContext } from '../../types';
import { ToolScreen } from '../ToolScreen';

interface SetupScreenProps {
  context: ToolContext;
  title: string;
  /** The submit button's label until the instance exists. */
  beginLabel: string;
  /** When true, leaving asks first. */
  isDirty: boolean;
  onSubmit: () => void;
  /** Returns to the tool's main screen, once the instance exists. */
  onCancel: () => void;
  children: ReactNode;
}

/** The frame of a form that creates or edits an instance's settings. */
export function SetupScreen({
  context,
  title,
  beginLabel,
  isDirty,
  onSubmit,
  onCancel,
  children,
}: SetupScreenProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  useDiscardGuard(isDirty);
  const cancelEditing = async (): Promise<void> => {
    if (!isDirty || (await sheets.confirmDiscard())) onCancel();
  };
  return (
    <ToolScreen
      context={context}
      title={title}
      hidesExport
      onBack={context.instance ? cancelEditing : undefined}
      footer={
        <Button fill label={context.instance ? t('common.save') : beginLabel} onPress={onSubmit} />
      }
    >
      <Column gap="lg">{children}</Column>
    </ToolScreen>
  );
}
