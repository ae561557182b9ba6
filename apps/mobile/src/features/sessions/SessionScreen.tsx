import { isSessionOpen } from '@chalkline/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { Banner, Button, IconButton, Row, Screen, SectionHeader, Text } from '@/components/ui';
import { formatAttendanceCounts } from '@/features/attendance/attendanceFormat';
import { RollCallButton } from '@/features/attendance/RollCallButton';
import { ToolGrid } from '@/features/toolHost/ToolGrid';
import { useOpenTool } from '@/features/toolHost/useOpenTool';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import type { SessionContext } from '@/tools/types';
import { ActivityPicker } from './ActivityPicker';
import { EndSessionButton } from './EndSessionButton';
import { RecordedList } from './RecordedList';
import { getSessionTitle } from './sessionFormat';
import { getSummaryHref } from './sessionHref';
import { SessionStatusBadge } from './SessionStatusBadge';
import { useSessionContext } from './useSessionContext';
import { useSessionMenu } from './useSessionMenu';

export function SessionScreen(): ReactElement {
  const context = useSessionContext();
  return context ? <SessionContent context={context} /> : <NotFoundScreen />;
}

function SessionContent({ context }: { context: SessionContext }): ReactElement {
  const { classRow, session, roster } = context;
  const locale = useLocale();
  const { t, formatDate } = locale;
  const today = useToday();
  const openTool = useOpenTool();
  const openMenu = useSessionMenu(session);
  const dateText = formatDate(session.date, 'weekday');

  const primaryButton =
    isSessionOpen(session, today) && !classRow.archivedAt ? (
      <EndSessionButton
        sessionId={session.id}
        onEnded={() => router.replace(getSummaryHref(session))}
      />
    ) : (
      <Button
        fill
        icon="message-star-outline"
        label={t('summary.title')}
        onPress={() => router.push(getSummaryHref(session))}
      />
    );

  return (
    <Screen
      title={getSessionTitle(session, locale)}
      overline={`${classRow.name} · ${dateText}`}
      actions={<IconButton icon="dots-horizontal" label={t('sessions.menu')} onPress={openMenu} />}
      footer={
        <>
          {!classRow.archivedAt && <RollCallButton classId={classRow.id} sessionId={session.id} />}
          {primaryButton}
        </>
      }
    >
      <Row wrap justify="space-between">
        <SessionStatusBadge session={session} />
        <Text variant="caption" color="textSecondary">
          {formatAttendanceCounts(roster, locale)}
        </Text>
      </Row>
      {!classRow.archivedAt && (
        <>
          {session.date !== today && (
            <Banner
              tone="info"
              icon="history"
              message={t('sessions.pastHint', { date: dateText })}
            />
          )}
          <ActivityPicker session={session} />
          <ToolGrid onSelect={(tool) => openTool(tool, session)} />
        </>
      )}
      <SectionHeader title={t('sessions.recorded.title')} />
      <RecordedList context={context} />
    </Screen>
  );
}
