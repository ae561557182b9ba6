import type { StudentRow } from '@chalkline/api';
import { filterResults, formatStudentName } from '@chalkline/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFoundScreen } from '@/components/ErrorScreens';
import { useSheets } from '@/components/sheets';
import { IconButton, MetricCard, Row, Screen } from '@/components/ui';
import { useAppStore } from '@/hooks/useAppStore';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useReportExport } from '@/hooks/useReportExport';
import { useChildRows, useRow } from '@/hooks/useRows';
import { MasCard } from './MasCard';
import { buildRecordMetrics } from './recordFormat';
import { buildRecordReport } from './recordReport';
import { StudentDetailsCard } from './StudentDetailsCard';
import { Timeline } from './Timeline';
import { useEnterMas } from './useEnterMas';

export function StudentRecordScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  const classRow = useCurrentClass();
  const student = useRow('student', studentId);
  if (student?.classId !== classRow.id) return <NotFoundScreen />;
  return <StudentRecord student={student} />;
}

function StudentRecord({ student }: { student: StudentRow }): ReactElement {
  const locale = useLocale();
  const store = useAppStore();
  const sheets = useSheets();
  const classRow = useCurrentClass();
  const results = useChildRows('result', student.id);
  const swimSteps = useChildRows('swimStep', student.id);
  const guardEdit = useArchiveGuard(classRow.id);
  const enterMas = guardEdit(useEnterMas(student));
  const { openExportMenu } = useReportExport();
  const { t } = locale;
  const name = formatStudentName(student);
  const params = { classId: classRow.id, studentId: student.id };

  const openEditor = (): void =>
    router.push({ pathname: '/classes/[classId]/students/edit', params });
  const exportRecord = (): void =>
    openExportMenu(buildRecordReport({ student, classRow, state: store.getState(), locale }));
  const openMenu = (): void =>
    sheets.openMenu({
      title: name,
      items: [
        { label: t('records.editStudent'), icon: 'account-edit-outline', onPress: openEditor },
        { label: t('records.enterMas'), icon: 'run-fast', onPress: enterMas },
        {
          label: t('records.copyStudent'),
          icon: 'content-copy',
          onPress: () => router.push({ pathname: '/classes/[classId]/copy', params }),
        },
      ],
    });

  return (
    <Screen
      title={name}
      overline={`${classRow.name} · ${t('records.title')}`}
      isScrollable={false}
      actions={
        <>
          <IconButton icon="file-pdf-box" label={t('records.export')} onPress={exportRecord} />
          <IconButton icon="dots-horizontal" label={t('common.more')} onPress={openMenu} />
        </>
      }
    >
      <Timeline student={student}>
        <Row align="stretch">
          {buildRecordMetrics(results, swimSteps, locale).map(({ label, value, unit, tone }) => (
            <MetricCard key={label} label={label} value={value} caption={unit} color={tone} />
          ))}
        </Row>
        <MasCard results={filterResults(results, 'mas')} onEnterMas={enterMas} />
        <StudentDetailsCard student={student} onEdit={openEditor} />
      </Timeline>
    </Screen>
  );
}
