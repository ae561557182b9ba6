import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

interface RollCallButtonProps {
  classId: string;
  /** Omitted for today's roll call. */
  sessionId?: string;
}

export function RollCallButton(params: RollCallButtonProps): ReactElement {
  const { t } = useLocale();
  return (
    <Button
      variant="secondary"
      icon="clipboard-check-outline"
      label={t('attendance.rollCall.title')}
      onPress={() =>
        router.push({ pathname: '/classes/[classId]/roll-call', params: { ...params } })
      }
    />
  );
}
