import { findOpenSession } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Banner, Button, IconButton, Screen } from '@/components/ui';
import { RollCallButton } from '@/features/attendance/RollCallButton';
import { getSessionHref } from '@/features/sessions/sessionHref';
import { useStartSession } from '@/features/sessions/useStartSession';
import { NoStudentsState } from '@/features/students/NoStudentsState';
import { ToolGrid } from '@/features/toolHost/ToolGrid';
import { useOpenTool } from '@/features/toolHost/useOpenTool';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useRoster } from '@/hooks/useRoster';
import { useChildRows } from '@/hooks/useRows';
import { formatClassSize } from './classFormat';
import { StudentList } from './StudentList';
import { useClassActions } from './useClassActions';
import { useClassMenuItems } from './useClassMenuItems';

export function ClassHomeScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const sheets = useSheets();
  const classRow = useCurrentClass();
  const today = useToday();
  const roster = useRoster(classRow.id, today);
  const startSession = useStartSession(classRow.id);
  const openTool = useOpenTool();
  const actions = useClassActions(classRow, () => router.dismissTo('/'));
  const hasStudents = roster.length > 0;
  const items = [...useClassMenuItems(classRow, hasStudents), ...actions.menuItems];
  const isArchived = Boolean(classRow.archivedAt);

  const restoreButton = (
    <Button
      fill
      variant="secondary"
      icon="archive-arrow-up-outline"
      label={t('classes.archive.restore')}
      onPress={actions.restoreClass}
    />
  );

  return (
    <Screen
      title={classRow.name}
      overline={formatClassSize(classRow, roster.length, locale)}
      actions={
        <IconButton
          icon="dots-horizontal"
          label={t('classes.home.menu')}
          onPress={() => sheets.openMenu({ title: classRow.name, items })}
        />
      }
      footer={
        isArchived
          ? restoreButton
          : hasStudents && <LessonButtons classId={classRow.id} today={today} />
      }
    >
      {!hasStudents && !isArchived && <NoStudentsState classId={classRow.id} />}
      {isArchived ? (
        <Banner tone="info" icon="archive-outline" message={t('classes.archive.banner')} />
      ) : (
        <ToolGrid onSelect={(tool) => openTool(tool, startSession())} />
      )}
      {hasStudents && <StudentList classRow={classRow} roster={roster} today={today} />}
    </Screen>
  );
}

function LessonButtons({ classId, today }: { classId: string; today: string }): ReactElement {
  const { t } = useLocale();
  const startSession = useStartSession(classId);
  const openSession = findOpenSession(useChildRows('session', classId), today);
  return (
    <>
      <RollCallButton classId={classId} />
      <Button
        fill
        icon="play"
        label={t(openSession ? 'sessions.resume' : 'sessions.start')}
        onPress={() => router.push(getSessionHref(startSession()))}
      />
    </>
  );
}
