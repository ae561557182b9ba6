import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button } from '@/components/ui';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { EndSessionSheet } from './EndSessionSheet';

interface EndSessionButtonProps {
  sessionId: string;
  onEnded: () => void;
}

export function EndSessionButton(props: EndSessionButtonProps): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const classRow = useCurrentClass();
  return (
    <Button
      fill
      icon="flag-checkered"
      label={t('sessions.end.action')}
      onPress={() => sheets.open(<EndSessionSheet {...props} classRow={classRow} />)}
    />
  );
}
