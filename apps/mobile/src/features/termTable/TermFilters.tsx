import type { SessionRow } from '@chalkline/api';
import { filterSessions, sortSessions, type TermFilter } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { Button, Row } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { PeriodSheet } from './PeriodSheet';
import { formatPeriod } from './termReport';

interface TermFiltersProps {
  /** All the sessions of the class. */
  sessions: readonly SessionRow[];
  filter: TermFilter;
  onChange: (filter: TermFilter) => void;
}

export function TermFilters({ sessions, filter, onChange }: TermFiltersProps): ReactElement {
  const locale = useLocale();
  const sheets = useSheets();
  const today = useToday();
  const { t } = locale;
  const period = formatPeriod(filter, locale, 'short');
  const activityLabel = filter.activity ?? t('termTable.allActivities');

  const openPeriodSheet = (): void =>
    sheets.open(
      <PeriodSheet
        initialFromDate={filter.fromDate ?? sortSessions(sessions).at(-1)?.date ?? today}
        initialToDate={filter.toDate ?? today}
        onSelect={(dates) => onChange({ ...filter, ...dates })}
      />,
    );
  const openActivityMenu = (): void => {
    const activities = new Set(sortSessions(sessions).flatMap(({ activity }) => activity || []));
    sheets.openMenu({
      title: t('termTable.activity'),
      items: [null, ...activities].map((activity) => ({
        label: activity ?? t('termTable.allActivities'),
        description: t('termTable.sessionCount', {
          count: filterSessions(sessions, { ...filter, activity }).length,
        }),
        icon: activity === filter.activity ? 'radiobox-marked' : 'radiobox-blank',
        onPress: () => onChange({ ...filter, activity }),
      })),
    });
  };

  return (
    <Row align="stretch">
      <Button
        fill
        isCompact
        variant="secondary"
        icon="calendar-range"
        label={period}
        accessibilityLabel={t('termTable.datesButton', { period })}
        onPress={openPeriodSheet}
      />
      <Button
        fill
        isCompact
        variant="secondary"
        icon="filter-variant"
        label={activityLabel}
        onPress={openActivityMenu}
      />
    </Row>
  );
}
