import type { TermFilter } from '@chalkline/domain';
import { selectClassRows } from '@chalkline/sync';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { Banner, Button, EmptyState, IconButton, Screen } from '@/components/ui';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { useChildRows } from '@/hooks/useRows';
import type { RootState } from '@/store';
import { TermFilters } from './TermFilters';
import { TermGrid } from './TermGrid';
import { buildTermModel, sortTermRows, type TermSort } from './termModel';
import { buildTermReport } from './termReport';

const NO_FILTER: TermFilter = { fromDate: null, toDate: null, activity: null };
const SOURCE_TABLES = [
  'student',
  'session',
  'toolInstance',
  'result',
  'swimStep',
  'exemption',
] as const;

/** Returns a snapshot of the store that changes only with the rows that the table reads. */
function useTermState(classId: string): RootState {
  const { state } = useAppSelector(
    (current) => ({
      state: current,
      lists: SOURCE_TABLES.map((table) => selectClassRows(current, table, classId)),
    }),
    (previous, next) => shallowEqual(previous.lists, next.lists),
  );
  return state;
}

export function TermTableScreen(): ReactElement {
  const locale = useLocale();
  const classRow = useCurrentClass();
  const classId = classRow.id;
  const state = useTermState(classId);
  const sessions = useChildRows('session', classId);
  const { openExportMenu } = useReportExport();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<TermSort>({ columnKey: null, isDescending: false });
  const { t } = locale;
  const model = buildTermModel(state, classId, filter, locale);
  const rows = sortTermRows(model, sort);
  const { columns } = model;

  // Names start from A and figures from the highest; a second tap reverses the order.
  const sortByColumn = (columnKey: string | null): void =>
    setSort({
      columnKey,
      isDescending: columnKey === sort.columnKey ? !sort.isDescending : columnKey !== null,
    });

  if (rows.length === 0) {
    return (
      <Screen title={t('termTable.title')} overline={classRow.name}>
        <EmptyState
          icon="table-large"
          title={t('tools.noStudentsTitle')}
          message={t('termTable.emptyMessage')}
        >
          <Button
            icon="plus"
            label={t('tools.addStudents')}
            onPress={() => router.push({ pathname: '/import', params: { classId } })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('termTable.title')}
      overline={`${classRow.name} · ${t('termTable.sessionCount', { count: model.sessions.length })}`}
      isScrollable={false}
      isWide
      actions={
        <IconButton
          icon="printer-outline"
          label={t('common.export.open')}
          onPress={() =>
            openExportMenu(buildTermReport({ classRow, filter, rows, columns, locale }))
          }
        />
      }
    >
      {sessions.length > 0 ? (
        <TermFilters sessions={sessions} filter={filter} onChange={setFilter} />
      ) : (
        <Banner tone="info" icon="information-outline" message={t('termTable.noSessionsYet')} />
      )}
      {model.sessions.length === 0 && sessions.length > 0 && (
        <Banner
          message={t('termTable.noSessions')}
          action={{ label: t('termTable.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
        />
      )}
      <TermGrid
        rows={rows}
        columns={columns}
        sort={sort}
        onSort={sortByColumn}
        onStudentPress={(studentId) =>
          router.push({
            pathname: '/classes/[classId]/students/[studentId]',
            params: { classId, studentId },
          })
        }
      />
    </Screen>
  );
}
