import { addCalendarDays } from '@chalkline/domain';
import { useState, type ReactElement } from 'react';
import { DateField } from '@/components/DateField';
import { FormSheet, useCloseSheet } from '@/components/sheets';
import { Button, Column, Row } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';

const PRESET_WEEK_COUNTS = [6, 12];
const DAYS_PER_WEEK = 7;

interface PeriodSheetProps {
  initialFromDate: string;
  initialToDate: string;
  onSelect: (period: { fromDate: string | null; toDate: string | null }) => void;
}

export function PeriodSheet({
  initialFromDate,
  initialToDate,
  onSelect,
}: PeriodSheetProps): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const closeSheet = useCloseSheet();
  const [fromDate, setFromDate] = useState(initialFromDate);
  const [toDate, setToDate] = useState(initialToDate);
  const isValid = fromDate <= toDate;
  const selectPeriod: PeriodSheetProps['onSelect'] = (period) => {
    closeSheet();
    onSelect(period);
  };
  return (
    <FormSheet
      title={t('termTable.dates')}
      isDirty={false}
      submitLabel={t('termTable.apply')}
      onSubmit={() => isValid && selectPeriod({ fromDate, toDate })}
    >
      <Row wrap>
        <Button
          isCompact
          variant="secondary"
          label={t('termTable.allDates')}
          onPress={() => selectPeriod({ fromDate: null, toDate: null })}
        />
        {PRESET_WEEK_COUNTS.map((weekCount) => (
          <Button
            key={weekCount}
            isCompact
            variant="secondary"
            label={t('termTable.lastWeeks', { weekCount })}
            onPress={() =>
              selectPeriod({
                fromDate: addCalendarDays(today, 1 - weekCount * DAYS_PER_WEEK),
                toDate: today,
              })
            }
          />
        ))}
      </Row>
      <Row align="flex-start">
        <Column fill>
          <DateField label={t('common.fromDate')} value={fromDate} onChange={setFromDate} />
        </Column>
        <Column fill>
          <DateField
            label={t('common.toDate')}
            value={toDate}
            error={isValid ? undefined : t('termTable.invalidRange')}
            onChange={setToDate}
          />
        </Column>
      </Row>
    </FormSheet>
  );
}
