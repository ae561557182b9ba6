import {
  getStepDate,
  SWIM_STEP_COUNT,
  SWIM_STEP_NUMBERS,
  type SwimStepNumber,
} from '@chalkline/domain';
import { selectChildRows } from '@chalkline/sync';
import type { ReactElement } from 'react';
import { useSheets } from '@/components/sheets';
import { StudentGrid, StudentTile } from '@/components/studentGrid';
import { Button } from '@/components/ui';
import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useLocale } from '@/hooks/useLocale';
import { filterPresent, listStudentIds, type RosterEntry } from '@/hooks/useRoster';
import type { RootState } from '@/store';
import { ItemPager } from '../shared/marking';
import type { SwimWriter } from './useSwimWriter';

interface StepProps {
  roster: readonly RosterEntry[];
  stepNo: SwimStepNumber;
  writer: SwimWriter;
}

function selectStepDate(state: RootState, studentId: string, stepNo: number): string | null {
  return getStepDate(selectChildRows(state, 'swimStep', studentId), stepNo);
}

function selectValidatedCount(
  state: RootState,
  roster: readonly RosterEntry[],
  stepNo: number,
): number {
  return roster.filter(({ student }) => selectStepDate(state, student.id, stepNo)).length;
}

/** Returns the first step that most present students still have to validate. */
export function selectCurrentStep(
  state: RootState,
  roster: readonly RosterEntry[],
): SwimStepNumber {
  const presentEntries = filterPresent(roster);
  const isPending = (stepNo: number): boolean =>
    2 * selectValidatedCount(state, presentEntries, stepNo) < presentEntries.length;
  return SWIM_STEP_NUMBERS.find(isPending) ?? SWIM_STEP_NUMBERS[0];
}

function StepTile({
  entry,
  stepNo,
  writer,
}: Omit<StepProps, 'roster'> & { entry: RosterEntry }): ReactElement {
  const { formatDate } = useLocale();
  const { student, name, status } = entry;
  const validatedAt = useAppSelector((state) => selectStepDate(state, student.id, stepNo));
  return (
    <StudentTile
      name={name}
      status={status}
      isChecked={validatedAt !== null}
      tone={validatedAt ? 'success' : undefined}
      icon="check-circle"
      caption={validatedAt ? formatDate(validatedAt, 'short') : undefined}
      onPress={() => void writer.toggleStep({ id: student.id, name }, stepNo)}
    />
  );
}

/** One step for the whole class. */
export function StepView({
  roster,
  stepNo,
  writer,
  onChangeStep,
}: StepProps & { onChangeStep: (stepNo: SwimStepNumber) => void }): ReactElement {
  const { t } = useLocale();
  const store = useAppStore();
  const sheets = useSheets();
  const openStepList = (): void =>
    sheets.openMenu({
      title: t('swimming.chooseStep'),
      items: SWIM_STEP_NUMBERS.map((number) => ({
        label: t(`swimming.steps.step${number}`),
        description: t('swimming.classProgress', {
          validated: selectValidatedCount(store.getState(), roster, number),
          total: roster.length,
        }),
        icon: `numeric-${number}`,
        onPress: () => onChangeStep(number),
      })),
    });
  return (
    <>
      <ItemPager
        overline={t('swimming.stepOf', { number: stepNo, total: SWIM_STEP_COUNT })}
        title={t(`swimming.steps.step${stepNo}`)}
        index={SWIM_STEP_NUMBERS.indexOf(stepNo)}
        itemCount={SWIM_STEP_COUNT}
        onChange={(index) => onChangeStep(SWIM_STEP_NUMBERS[index] ?? stepNo)}
        onOpenList={openStepList}
      />
      <StudentGrid>
        {roster.map((entry) => (
          <StepTile key={entry.student.id} entry={entry} stepNo={stepNo} writer={writer} />
        ))}
      </StudentGrid>
    </>
  );
}

export function ValidateEveryoneButton({ roster, stepNo, writer }: StepProps): ReactElement {
  const { t } = useLocale();
  const presentEntries = filterPresent(roster);
  const isComplete = useAppSelector(
    (state) => selectValidatedCount(state, presentEntries, stepNo) === presentEntries.length,
  );
  return (
    <Button
      fill
      icon="check-all"
      label={t('swimming.validateEveryone')}
      accessibilityLabel={t('swimming.validateEveryoneLabel')}
      disabled={isComplete}
      onPress={() => writer.validateForStudents(listStudentIds(presentEntries), stepNo)}
    />
  );
}
