import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';

export function NoStudentsState({ classId }: { classId: string }): ReactElement {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('classes.home.emptyTitle')}
      message={t('classes.home.emptyMessage')}
    >
      <Button
        icon="file-import-outline"
        label={t('classes.empty.import')}
        onPress={() => router.push({ pathname: '/import', params: { classId } })}
      />
      <Button
        variant="secondary"
        icon="account-plus-outline"
        label={t('classes.home.addStudent')}
        onPress={() => router.push(`/classes/${classId}/students/edit`)}
      />
    </EmptyState>
  );
}
