import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useLocale } from '@/hooks/useLocale';
import { Button, EmptyState, navigateBack, Screen } from './ui';

export function ReadErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={t('common.errors.readTitle')}
        message={t('common.errors.readMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

/** Exported as `ErrorBoundary` by a route, it replaces that route after a render error. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        icon="lifebuoy"
        tone="warning"
        title={t('common.errors.renderTitle')}
        message={t('common.errors.renderMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={retry} />
        <Button label={t('common.back')} variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

export function NotFoundScreen(): ReactElement {
  const { t } = useLocale();
  return (
    <Screen>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
      >
        <Button label={t('common.errors.backToClasses')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
