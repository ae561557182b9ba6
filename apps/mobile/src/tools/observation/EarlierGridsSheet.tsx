import {
  compareNames,
  sortByCreation,
  usesStars,
  type ObservationSettings,
} from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { useState, type ReactElement } from 'react';
import { Sheet, useCloseSheet } from '@/components/sheets';
import { Avatar, Banner, ChipGroup, Column, ListRow, LoadingState, Text } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useLoadedClass } from '@/hooks/useLoadedClass';
import { useLocale } from '@/hooks/useLocale';
import { useClassRows } from '@/hooks/useRows';
import type { InstanceOf } from '../types';
import { getObservationTitle } from './observationFormat';

interface EarlierGridsProps {
  classId: string;
  onSelect: (settings: ObservationSettings) => void;
}

function formatCriteria({ criteria }: ObservationSettings): string {
  return criteria.map(({ label }) => label).join(', ');
}

/** Returns the latest use of each distinct grid, newest first. */
function listDistinctGrids(instances: InstanceOf<'observation'>[]): InstanceOf<'observation'>[] {
  const latestByContent = new Map(
    sortByCreation(instances).map((instance) => {
      const { title, mode } = instance.settings;
      return [
        JSON.stringify([title || '', usesStars(mode), formatCriteria(instance.settings)]),
        instance,
      ];
    }),
  );
  return sortByCreation([...latestByContent.values()]).reverse();
}

function GridList({ classId, onSelect }: EarlierGridsProps): ReactElement {
  const locale = useLocale();
  const closeSheet = useCloseSheet();
  const status = useLoadedClass(classId);
  const instances = useClassRows('toolInstance', classId);
  const grids = listDistinctGrids(instances.filter((row) => row.tool === 'observation'));

  if (status === 'error')
    return <Banner tone="danger" message={locale.t('common.errors.readMessage')} />;
  if (status !== 'ready') return <LoadingState />;
  if (grids.length === 0)
    return <Text color="textSecondary">{locale.t('observation.reuseEmpty')}</Text>;
  return (
    <Column gap="none">
      {grids.map(({ id, createdAt, settings }) => (
        <ListRow
          key={id}
          title={`${getObservationTitle(settings, locale)} · ${locale.formatDate(createdAt, 'short')}`}
          subtitle={formatCriteria(settings)}
          leading={<Avatar icon={usesStars(settings.mode) ? 'star' : 'check-all'} tone="info" />}
          onPress={() => {
            closeSheet();
            onSelect(settings);
          }}
        />
      ))}
    </Column>
  );
}

/** Lists the grids of any of the teacher's classes, starting with those of `classId`. */
export function EarlierGridsSheet({ classId, onSelect }: EarlierGridsProps): ReactElement {
  const { t } = useLocale();
  const classes = useAppSelector((state) => selectRootRows(state, 'class'));
  const [shownClassId, setShownClassId] = useState(classId);
  const classOptions = [...classes]
    .sort(
      (left, right) =>
        Number(right.id === classId) - Number(left.id === classId) ||
        Number(Boolean(left.archivedAt)) - Number(Boolean(right.archivedAt)) ||
        compareNames(left.name, right.name),
    )
    .map(({ id, name, schoolYear, archivedAt }) => ({
      value: id,
      label: archivedAt ? `${name} · ${schoolYear}` : name,
    }));
  return (
    <Sheet title={t('observation.reuse')}>
      {classOptions.length > 1 && (
        <ChipGroup
          isScrollable
          label={t('observation.reuseClass')}
          options={classOptions}
          value={shownClassId}
          onChange={setShownClassId}
        />
      )}
      <GridList classId={shownClassId} onSelect={onSelect} />
    </Sheet>
  );
}
