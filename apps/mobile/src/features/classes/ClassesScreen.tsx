import type { ClassRow } from '@chalkline/api';
import { groupClassesByYear } from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { Fragment, useState, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, Icon, Screen, SectionHeader, Touchable } from '@/components/ui';
import { SyncBadge } from '@/features/sync/SyncBadge';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import type { Tone } from '@/theme';
import { ClassCard } from './ClassCard';
import { ClassFormSheet } from './ClassFormSheet';
import { NoClassesState } from './NoClassesState';
import { OpenSessionCard } from './OpenSessionCard';

const CLASS_TONES: Tone[] = ['info', 'accent', 'team', 'success', 'warning'];

export function ClassesScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const sheets = useSheets();
  const today = useToday();
  const classes = useAppSelector((state) => selectRootRows(state, 'class'));
  const activeClasses = classes.filter((row) => !row.archivedAt);
  const archivedClasses = classes.filter((row) => row.archivedAt);
  const addButton = (
    <Button
      variant="link"
      icon="plus"
      label={t('classes.add')}
      onPress={() => sheets.open(<ClassFormSheet />)}
    />
  );

  return (
    <Screen
      isTab
      title={t('classes.title')}
      overline={formatDate(today, 'weekday')}
      actions={<SyncBadge />}
    >
      {activeClasses.length === 0 && <NoClassesState hasArchive={archivedClasses.length > 0} />}
      {activeClasses.map((classRow) => (
        <OpenSessionCard key={classRow.id} classRow={classRow} today={today} />
      ))}
      {groupClassesByYear(activeClasses).map((group, groupIndex) => (
        <Fragment key={group.schoolYear}>
          <SectionHeader title={group.schoolYear} action={groupIndex === 0 && addButton} />
          {group.classes.map((classRow, index) => (
            <ClassCard
              key={classRow.id}
              classRow={classRow}
              today={today}
              tone={CLASS_TONES[index % CLASS_TONES.length]}
            />
          ))}
        </Fragment>
      ))}
      {archivedClasses.length > 0 && <ArchiveSection classes={archivedClasses} today={today} />}
    </Screen>
  );
}

function ArchiveSection({ classes, today }: { classes: ClassRow[]; today: string }): ReactElement {
  const { t } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedClasses = groupClassesByYear(classes).flatMap((group) => group.classes);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <SectionHeader
          title={t('classes.archive.section')}
          subtitle={t('classes.archive.count', { count: classes.length })}
          action={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        />
      </Touchable>
      {isExpanded &&
        sortedClasses.map((classRow) => (
          <ClassCard key={classRow.id} classRow={classRow} today={today} />
        ))}
    </>
  );
}
