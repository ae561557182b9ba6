import { formatStudentName, getStepDate, SWIM_STEP_NUMBERS } from '@chalkline/domain';
import type { ReactElement } from 'react';
import { Sheet, useSheets } from '@/components/sheets';
import { Avatar, Card, Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { UndoButton } from '@/components/UndoButton';
import { useArchiveGuard } from '@/hooks/useArchiveGuard';
import { useToday } from '@/hooks/useClockValue';
import { useLocale } from '@/hooks/useLocale';
import { useRecorder } from '@/hooks/useRecorder';
import { useChildRows, useRow } from '@/hooks/useRows';
import { sizes } from '@/theme';
import { PrintCertificateButton } from './PrintCertificateButton';
import { SwimChecklist, SwimStatusCard } from './SwimChecklist';
import { formatSwimStatus, StepIcon, SwimBadge } from './SwimProgress';
import { useSwimWriter } from './useSwimWriter';

/** Corrects the steps outside a session: a validation is dated today and writes no Result. */
function SwimChecklistSheet({ studentId }: { studentId: string }): ReactElement {
  const { t } = useLocale();
  const student = useRow('student', studentId);
  const classRow = useRow('class', student?.classId);
  const undoScopeId = `swimming:${studentId}`;
  const guardEdit = useArchiveGuard(student?.classId ?? '');
  const writer = useSwimWriter(useToday(), guardEdit(useRecorder(undoScopeId)));
  if (!student || !classRow)
    return <Sheet title={t('swimming.title')} message={t('common.errors.notFoundMessage')} />;

  const swimmer = { id: studentId, name: formatStudentName(student) };
  return (
    <Sheet
      title={t('swimming.title')}
      footer={
        <Row align="stretch">
          <UndoButton scopeId={undoScopeId} />
          <PrintCertificateButton classRow={classRow} swimmer={swimmer} />
        </Row>
      }
    >
      <SwimStatusCard swimmer={swimmer} writer={writer} />
      <SwimChecklist swimmer={swimmer} writer={writer} />
    </Sheet>
  );
}

/** The student record's card: the state of each step, and a tap for their names and dates. */
export function SwimmingSection({ studentId }: { studentId: string }): ReactElement {
  const locale = useLocale();
  const sheets = useSheets();
  const steps = useChildRows('swimStep', studentId);
  const title = locale.t('swimming.title');
  return (
    <Card>
      <Touchable
        aria-label={`${title}, ${formatSwimStatus(steps, locale)}`}
        onPress={() => sheets.open(<SwimChecklistSheet studentId={studentId} />)}
      >
        <Row gap="md">
          <Avatar icon="swim" tone="info" size={sizes.target} />
          <Column fill>
            <Text variant="strong">{title}</Text>
          </Column>
          <SwimBadge steps={steps} />
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Touchable>
      <Row gap="none" justify="space-between">
        {SWIM_STEP_NUMBERS.map((stepNo) => (
          <StepIcon
            key={stepNo}
            stepNo={stepNo}
            isValidated={getStepDate(steps, stepNo) !== null}
          />
        ))}
      </Row>
    </Card>
  );
}
