import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export function NobodyPresent(): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="account-off-outline"
      tone="info"
      title={t('marking.nobodyPresentTitle')}
      message={t('marking.nobodyPresentMessage')}
    />
  );
}
