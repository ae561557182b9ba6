import type { SessionRow } from '@chalkline/api';
import { isSessionOpen, sortSessions } from '@chalkline/domain';
import { selectSessionResults } from '@chalkline/sync';
import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, EmptyState, ListCard, ListRow, Screen, SectionHeader } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { findTool } from '@/tools/registry';
import { PastSessionSheet } from './PastSessionSheet';
import { getSessionTitle } from './sessionFormat';
import { getSessionHref } from './sessionHref';

export function SessionsScreen(): ReactElement {
  const { t, formatDate } = useLocale();
  const sheets = useSheets();
  const classRow = useCurrentClass();
  const today = useToday();
  const sessions = sortSessions(useChildRows('session', classRow.id));
  const formatMonth = ({ date }: SessionRow): string => formatDate(date, 'monthAndYear');
  const months = [...new Set(sessions.map(formatMonth))];

  return (
    <Screen
      title={t('sessions.title')}
      overline={classRow.name}
      footer={
        !classRow.archivedAt && (
          <Button
            fill
            icon="calendar-plus"
            label={t('sessions.list.addPast')}
            onPress={() => sheets.open(<PastSessionSheet classId={classRow.id} />)}
          />
        )
      }
    >
      {sessions.length === 0 && (
        <EmptyState
          icon="history"
          title={t('sessions.list.emptyTitle')}
          message={t('sessions.list.emptyMessage')}
        />
      )}
      {months.map((month) => (
        <Fragment key={month}>
          <SectionHeader title={month.charAt(0).toUpperCase() + month.slice(1)} />
          <ListCard>
            {sessions
              .filter((session) => formatMonth(session) === month)
              .map((session) => (
                <SessionListRow key={session.id} session={session} today={today} />
              ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

function SessionListRow({ session, today }: { session: SessionRow; today: string }): ReactElement {
  const locale = useLocale();
  const { t, formatDate } = locale;
  const instances = useChildRows('toolInstance', session.id);
  const resultCount = useAppSelector((state) => selectSessionResults(state, session.id).length);
  const isOpen = isSessionOpen(session, today);
  const toolNames = new Set(instances.flatMap(({ tool }) => findTool(tool)?.getName(locale) ?? []));
  const contents = [
    [...toolNames].join(', '),
    resultCount > 0 && t('sessions.list.resultCount', { count: resultCount }),
  ];
  const subtitleLines = [
    isOpen ? t('sessions.inSession') : formatDate(session.date, 'weekday'),
    contents.filter(Boolean).join(' · '),
  ];
  return (
    <ListRow
      hasChevron
      title={getSessionTitle(session, locale)}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      monogram={{
        size: 46,
        tone: isOpen ? 'accent' : 'neutral',
        initials: formatDate(session.date, 'day'),
      }}
      onPress={() => router.push(getSessionHref(session))}
    />
  );
}
