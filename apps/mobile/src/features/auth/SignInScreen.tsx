import type { ReactElement } from 'react';
import { Screen } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export function SignInScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen isTab title={t('common.appName')}>
      {null}
    </Screen>
  );
}
