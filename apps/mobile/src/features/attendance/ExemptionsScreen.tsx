import type { ExemptionRow } from '@chalkline/api';
import {
  countCalendarDays,
  formatStudentName,
  getStudentInitials,
  groupExcusals,
  type ExemptionPeriod,
} from '@chalkline/domain';
import { Fragment, type ReactElement } from 'react';
import { Sheet, useCloseSheet, useSheets } from '@/components/sheets';
import {
  Banner,
  Button,
  ChipGroup,
  EmptyState,
  ListCard,
  ListRow,
  SectionHeader,
} from '@/components/ui';
import { RosterScreen } from '@/features/students/RosterScreen';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useToday } from '@/hooks/useClockValue';
import { useCurrentClass } from '@/hooks/useCurrentClass';
import { useLocale } from '@/hooks/useLocale';
import { useRoster, type RosterEntry } from '@/hooks/useRoster';
import { useClassRows, useRow } from '@/hooks/useRows';
import type { Tone } from '@/theme';
import { formatDateRange } from './attendanceFormat';
import { ExemptionSheet } from './ExemptionSheet';

const PERIODS: { period: ExemptionPeriod; tone: Tone }[] = [
  { period: 'current', tone: 'warning' },
  { period: 'upcoming', tone: 'info' },
  { period: 'past', tone: 'neutral' },
];

export function ExemptionsScreen(): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const classRow = useCurrentClass();
  const guardEdit = useArchiveGuard(classRow.id);
  const today = useToday();
  const roster = useRoster(classRow.id, today);
  const groups = groupExcusals(useClassRows('exemption', classRow.id), today);
  const filledPeriods = PERIODS.filter(({ period }) => groups[period].length > 0);

  return (
    <RosterScreen
      title={t('attendance.exemptions.title')}
      footer={
        <Button
          fill
          icon="plus"
          label={t('attendance.exemptions.add')}
          onPress={guardEdit(() => sheets.open(<StudentChoiceSheet roster={roster} />))}
        />
      }
    >
      {filledPeriods.length === 0 && (
        <EmptyState
          icon="bandage"
          title={t('attendance.exemptions.emptyTitle')}
          message={t('attendance.exemptions.emptyMessage')}
        />
      )}
      {filledPeriods.length > 0 && groups.current.length === 0 && (
        <Banner
          tone="success"
          icon="check-circle-outline"
          message={t('attendance.exemptions.nobodyToday')}
        />
      )}
      {filledPeriods.map(({ period, tone }) => (
        <Fragment key={period}>
          <SectionHeader title={t(`attendance.exemptions.groups.${period}`)} />
          <ListCard>
            {groups[period].map((exemption) => (
              <ExemptionListRow key={exemption.id} exemption={exemption} tone={tone} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </RosterScreen>
  );
}

interface ExemptionListRowProps {
  exemption: ExemptionRow;
  tone: Tone;
}

function ExemptionListRow({ exemption, tone }: ExemptionListRowProps): ReactElement | null {
  const locale = useLocale();
  const sheets = useSheets();
  const student = useRow('student', exemption.studentId);
  const guardEdit = useArchiveGuard(useCurrentClass().id);
  if (!student) return null;
  const duration = locale.t('attendance.exemptions.dayCount', {
    count: countCalendarDays(exemption.fromDate, exemption.toDate),
  });
  const dates = `${formatDateRange(exemption, locale)} · ${duration}`;
  return (
    <ListRow
      hasChevron
      title={formatStudentName(student)}
      subtitle={exemption.reason ? `${dates}\n${exemption.reason}` : dates}
      monogram={{ shape: 'circle', size: 40, tone, initials: getStudentInitials(student) }}
      onPress={guardEdit(() =>
        sheets.open(<ExemptionSheet student={student} exemption={exemption} />),
      )}
    />
  );
}

function StudentChoiceSheet({ roster }: { roster: readonly RosterEntry[] }): ReactElement {
  const { t } = useLocale();
  const sheets = useSheets();
  const closeSheet = useCloseSheet();
  return (
    <Sheet title={t('attendance.exemptions.chooseStudent')}>
      <ChipGroup
        label={t('common.student')}
        options={roster.map(({ name }, index) => ({ value: index, label: name }))}
        value={undefined}
        onChange={(index) => {
          const entry = roster[index];
          closeSheet();
          if (entry) sheets.open(<ExemptionSheet student={entry.student} />);
        }}
      />
    </Sheet>
  );
}
