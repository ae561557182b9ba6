import {
  countValidatedSteps,
  getCertificateDate,
  getSchoolYear,
  getStepDate,
  SWIM_STEP_COUNT,
  SWIM_STEP_NUMBERS,
  type SwimStepNumber,
} from '@chalkline/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DatePickerSheet } from '@/components/DateField';
import { useSheets } from '@/components/sheets';
import { useToast } from '@/components/ToastHost';
import { Button, Card, Column, Icon, ListCard, Row, Text, Touchable } from '@/components/ui';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useChildRows } from '@/hooks/useRows';
import { sizes, spacing } from '@/theme';
import { StepIcon, StepSegments } from './SwimProgress';
import type { Swimmer, SwimWriter } from './useSwimWriter';

interface SwimChecklistProps {
  swimmer: Swimmer;
  writer: SwimWriter;
}

export function SwimStatusCard({ swimmer, writer }: SwimChecklistProps): ReactElement {
  const steps = useChildRows('swimStep', swimmer.id);
  const locale = useLocale();
  const { t } = locale;
  const certificateDate = getCertificateDate(steps);
  if (certificateDate) {
    return (
      <Card accessible tone="success" style={styles.status}>
        <Icon name="check-decagram" size={42} color="success" />
        <Column gap="none" fill>
          <Text variant="heading" color="success" style={styles.badgeText}>
            {t('swimming.validatedBadge')}
          </Text>
          <Text variant="caption" color="success">
            {t('swimming.validatedOn', {
              total: SWIM_STEP_COUNT,
              date: locale.formatDate(certificateDate, 'long'),
            })}
          </Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card style={styles.status}>
      <Column gap="sm" fill>
        <Text variant="heading">
          {t('swimming.progress', {
            validated: countValidatedSteps(steps),
            total: SWIM_STEP_COUNT,
          })}
        </Text>
        <StepSegments steps={steps} />
      </Column>
      <Button
        isCompact
        variant="secondary"
        icon="check-all"
        label={t('swimming.validateAll')}
        accessibilityLabel={t('swimming.validateAllLabel')}
        onPress={() => writer.validateAllSteps(swimmer)}
      />
    </Card>
  );
}

interface StepRowProps extends SwimChecklistProps {
  stepNo: SwimStepNumber;
  validatedAt: string | null;
  today: string;
}

function StepRow({ swimmer, writer, stepNo, validatedAt, today }: StepRowProps): ReactElement {
  const { t, formatDate } = useLocale();
  const sheets = useSheets();
  const showToast = useToast();
  const label = t(`swimming.steps.step${stepNo}`);
  const dateLabel = t('swimming.changeDate', { number: stepNo });
  const formatStepDate = (date: string): string =>
    formatDate(date, getSchoolYear(date) === getSchoolYear(today) ? 'short' : 'medium');
  const changeDate = (date: string): void => {
    if (date > today) showToast(t('swimming.futureDate'), 'danger');
    else writer.setStepDate(swimmer, stepNo, date);
  };
  return (
    <Row gap="xs">
      <Touchable
        role="checkbox"
        aria-checked={validatedAt !== null}
        aria-label={`${t('swimming.step', { number: stepNo })}, ${label}`}
        onPress={() => void writer.toggleStep(swimmer, stepNo)}
        style={styles.step}
      >
        <StepIcon stepNo={stepNo} isValidated={validatedAt !== null} />
        <Text style={styles.stepLabel}>{label}</Text>
      </Touchable>
      {validatedAt && (
        <Touchable
          aria-label={`${dateLabel}, ${formatStepDate(validatedAt)}`}
          onPress={() =>
            sheets.open(
              <DatePickerSheet label={dateLabel} value={validatedAt} onChange={changeDate} />,
            )
          }
          style={styles.date}
        >
          <Text variant="caption" color="textSecondary" align="right">
            {formatStepDate(validatedAt)}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

/** One student's ten steps. A tap on a step toggles it; a tap on its date changes it. */
export function SwimChecklist(props: SwimChecklistProps): ReactElement {
  const steps = useChildRows('swimStep', props.swimmer.id);
  const today = useToday();
  return (
    <ListCard>
      {SWIM_STEP_NUMBERS.map((stepNo) => (
        <StepRow
          key={stepNo}
          {...props}
          stepNo={stepNo}
          validatedAt={getStepDate(steps, stepNo)}
          today={today}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  // Both states of the card have one height, so that the steps stay still when the tenth is tapped.
  status: { flexDirection: 'row', alignItems: 'center', minHeight: 76 },
  badgeText: { letterSpacing: 1.5 },
  step: {
    flex: 1,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  stepLabel: { flex: 1 },
  date: { minWidth: sizes.target, minHeight: sizes.target, justifyContent: 'center' },
});
