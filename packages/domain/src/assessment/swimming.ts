import type { Schemas, SwimStepRow } from '@chalkline/api';

export const SWIM_STEP_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;
export const SWIM_STEP_COUNT = SWIM_STEP_NUMBERS.length;

export type SwimStepNumber = (typeof SWIM_STEP_NUMBERS)[number];
type SwimStep = Pick<SwimStepRow, 'stepNo' | 'validatedAt'>;

/** Returns null if step `stepNo` is not validated among one student's `swimSteps`. */
export function getStepDate(swimSteps: readonly SwimStep[], stepNo: number): string | null {
  return swimSteps.find((step) => step.stepNo === stepNo && step.validatedAt)?.validatedAt ?? null;
}

/** Returns the validated step numbers among one student's `swimSteps`, in ascending order. */
export function listValidatedSteps(swimSteps: readonly SwimStep[]): SwimStepNumber[] {
  return SWIM_STEP_NUMBERS.filter((stepNo) => getStepDate(swimSteps, stepNo) !== null);
}

export function countValidatedSteps(swimSteps: readonly SwimStep[]): number {
  return listValidatedSteps(swimSteps).length;
}

/** Returns the latest validation date if every step is validated, and null otherwise. */
export function getCertificateDate(swimSteps: readonly SwimStep[]): string | null {
  const dates = SWIM_STEP_NUMBERS.flatMap((stepNo) => getStepDate(swimSteps, stepNo) ?? []);
  return dates.length === SWIM_STEP_COUNT ? (dates.sort().at(-1) ?? null) : null;
}

/** Returns the steps that were validated on or before `date`. */
export function filterStepsUntil(swimSteps: readonly SwimStep[], date: string): SwimStep[] {
  return swimSteps.filter((step) => step.validatedAt && step.validatedAt <= date);
}

/** Returns null if the student had no validated step on `sessionDate`. */
export function buildSwimPayload(
  swimSteps: readonly SwimStep[],
  sessionDate: string,
): Schemas['SwimPayload'] | null {
  const validatedSteps = listValidatedSteps(filterStepsUntil(swimSteps, sessionDate));
  const sessionSteps = listValidatedSteps(
    swimSteps.filter((step) => step.validatedAt === sessionDate),
  );
  return validatedSteps.length > 0 ? { validatedSteps, sessionSteps } : null;
}
