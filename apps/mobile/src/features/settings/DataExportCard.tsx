import type { ReactElement } from 'react';
import { Avatar, Banner, Button, Card, Column, ProgressBar, Row, Text } from '@/components/ui';
import { describeAccountError } from '@/features/auth/accountErrors';
import { useLocale } from '@/hooks/useLocale';
import { useDataExport } from './useDataExport';

export function DataExportCard({ token }: { token: string }): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const { dataExport, isPreparing, isRequesting, error, startExport, downloadExport } =
    useDataExport(token);
  const isReady = dataExport?.status === 'done';
  const readyMessage =
    isReady &&
    t('settings.export.ready', {
      date: formatDate(dataExport.createdAt, 'long'),
      expiryDate: formatDate(dataExport.expiresAt, 'long'),
    });
  return (
    <Card>
      <Row gap="md">
        <Avatar icon="folder-zip-outline" tone={isReady ? 'success' : 'info'} />
        <Column gap="none" fill>
          <Text variant="strong">{t('settings.export.title')}</Text>
          <Text variant="caption" color="textSecondary">
            {readyMessage || t('settings.export.message')}
          </Text>
        </Column>
      </Row>
      {error !== null && (
        <Banner tone="danger" message={describeAccountError(error, 'signedIn', locale)} />
      )}
      {error === null && dataExport?.status === 'failed' && (
        <Banner tone="danger" message={t('settings.export.failed')} />
      )}
      {dataExport && isPreparing ? (
        <Column gap="sm" aria-live="polite">
          <Text variant="label">
            {t('settings.export.preparing', { percent: Math.round(dataExport.progress * 100) })}
          </Text>
          <ProgressBar fraction={dataExport.progress} />
        </Column>
      ) : (
        <Row align="stretch">
          <Button
            fill
            isCompact
            variant="secondary"
            label={t(isReady ? 'settings.export.restart' : 'settings.export.start')}
            isLoading={isRequesting}
            onPress={startExport}
          />
          {isReady && (
            <Button
              fill
              isCompact
              icon="download"
              label={t('settings.export.download')}
              disabled={isRequesting}
              onPress={downloadExport}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
