import type { SessionRow } from '@chalkline/api';
import { findOpenSession } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Banner, Button, IconButton, Row, Screen } from '@/components/ui';
import { RollCallButton } from '@/features/attendance/RollCallButton';
import { EndSessionButton } from '@/features/sessions/EndSessionButton';
import { getSessionHref, getSummaryHref } from '@/features/sessions/sessionHref';
import { SessionStatusBadge } from '@/features/sessions/SessionStatusBadge';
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
  const openSession = findOpenSession(useChildRows('session', classRow.id), today);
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

  const lessonButtons = (
    <>
      <RollCallButton classId={classRow.id} />
      {openSession ? (
        <EndSessionButton
          sessionId={openSession.id}
          onEnded={() => router.push(getSummaryHref(openSession))}
        />
      ) : (
        <Button
          fill
          icon="play"
          label={t('sessions.start')}
          onPress={() => router.push(getSessionHref(startSession()))}
        />
      )}
    </>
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
      footer={isArchived ? restoreButton : hasStudents && lessonButtons}
    >
      {!hasStudents && !isArchived && <NoStudentsState classId={classRow.id} />}
      {isArchived ? (
        <Banner tone="info" icon="archive-outline" message={t('classes.archive.banner')} />
      ) : (
        <ToolGrid onSelect={(tool) => openTool(tool, startSession())} />
      )}
      {openSession && !isArchived && <OpenSessionRow session={openSession} />}
      {hasStudents && <StudentList classRow={classRow} roster={roster} today={today} />}
    </Screen>
  );
}

function OpenSessionRow({ session }: { session: SessionRow }): ReactElement {
  const { t } = useLocale();
  return (
    <Row wrap justify="space-between">
      <SessionStatusBadge session={session} />
      <Button
        variant="link"
        label={t('sessions.resume')}
        onPress={() => router.push(getSessionHref(session))}
      />
    </Row>
  );
}
