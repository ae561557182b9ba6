import { selectRootRows } from '@chalkline/sync';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListCard, ListRow, Screen } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';

export function ClassesScreen(): ReactElement {
  const { t } = useLocale();
  const classes = useAppSelector((state) => selectRootRows(state, 'class'));
  return (
    <Screen isTab title={t('classes.title')}>
      <ListCard>
        {classes.map((classRow) => (
          <ListRow
            key={classRow.id}
            title={classRow.name}
            subtitle={classRow.level}
            hasChevron
            onPress={() => router.push(`/classes/${classRow.id}`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
