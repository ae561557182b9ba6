import type { Schemas } from '@chalkline/api';

export type OrienteeringPayload = Schemas['OrienteeringPayload'];
export type OrienteeringMode = OrienteeringPayload['mode'];
export type OrienteeringRun = Schemas['OrienteeringRun'];
export type CourseControl = Schemas['CourseControl'];

export interface Course {
  name: string;
  controls: CourseControl[];
}

/** `wrong` is a punch at a control that is not on the course. */
export type ControlStatus = 'found' | 'pending' | 'missed' | 'outOfOrder' | 'wrong';

export interface ControlEvaluation {
  control: CourseControl;
  status: ControlStatus;
  /** The time from the start to the punch; null without a timed punch. */
  splitS: number | null;
}

export function createRun(id: string, course: Course, startOffsetS: number): OrienteeringRun {
  return {
    id,
    courseName: course.name,
    controls: course.controls,
    punches: [],
    startOffsetS,
    finishOffsetS: null,
  };
}

export function hasPunch(run: OrienteeringRun, controlId: string): boolean {
  return run.punches.some((punch) => punch.control.id === controlId);
}

/** Returns -1 for a control that is not on the run's course. */
function findCourseIndex(run: OrienteeringRun, controlId: string): number {
  return run.controls.findIndex((control) => control.id === controlId);
}

export function removePunch(run: OrienteeringRun, controlId: string): OrienteeringRun {
  return { ...run, punches: run.punches.filter((punch) => punch.control.id !== controlId) };
}

/** Appends a punch at `offsetS`. A control has one punch, so an earlier one is replaced. */
export function addTimedPunch(
  run: OrienteeringRun,
  control: CourseControl,
  offsetS: number,
): OrienteeringRun {
  return { ...run, punches: [...removePunch(run, control.id).punches, { control, offsetS }] };
}

/** Adds an untimed punch for each of `controls` that has none, at its position in the course. */
export function addCardPunches(
  run: OrienteeringRun,
  controls: readonly CourseControl[],
): OrienteeringRun {
  const punches = [...run.punches];
  for (const control of controls.filter(({ id }) => !hasPunch(run, id))) {
    const courseIndex = findCourseIndex(run, control.id);
    const nextIndex = punches.findIndex(
      (punch) => findCourseIndex(run, punch.control.id) > courseIndex,
    );
    punches.splice(nextIndex === -1 ? punches.length : nextIndex, 0, { control, offsetS: null });
  }
  return { ...run, punches };
}

/** Among subsequences of equal length, returns the one that ends on the lowest value. */
function findLongestIncreasingSubsequence(values: readonly number[]): number[] {
  // bestByLength[n] is the increasing subsequence of length n whose last value is the lowest.
  const bestByLength: number[][] = [[]];
  for (const value of values) {
    const prefix = bestByLength.filter((sequence) => (sequence.at(-1) ?? -1) < value).at(-1) ?? [];
    bestByLength[prefix.length + 1] = [...prefix, value];
  }
  return bestByLength.at(-1) ?? [];
}

/**
 * Returns the status of each control of the course, followed by the wrong punches. On a set course
 * the longest sequence of punches in course order counts, so one error costs one control.
 */
export function evaluateRun(run: OrienteeringRun, mode: OrienteeringMode): ControlEvaluation[] {
  const isOrdered = mode === 'setCourse';
  const punchedIndexes = run.punches
    .map((punch) => findCourseIndex(run, punch.control.id))
    .filter((index) => index !== -1);
  const foundIndexes = isOrdered
    ? findLongestIncreasingSubsequence(punchedIndexes)
    : punchedIndexes;

  const getStatus = (index: number): ControlStatus => {
    if (foundIndexes.includes(index)) return 'found';
    if (punchedIndexes.includes(index)) return 'outOfOrder';
    const isSkipped = isOrdered && foundIndexes.some((foundIndex) => foundIndex > index);
    return isSkipped || run.finishOffsetS !== null ? 'missed' : 'pending';
  };
  const evaluateControl = (control: CourseControl, status: ControlStatus): ControlEvaluation => {
    const offsetS = run.punches.find((punch) => punch.control.id === control.id)?.offsetS ?? null;
    return { control, status, splitS: offsetS === null ? null : offsetS - run.startOffsetS };
  };

  return [
    ...run.controls.map((control, index) => evaluateControl(control, getStatus(index))),
    ...run.punches
      .filter((punch) => findCourseIndex(run, punch.control.id) === -1)
      .map((punch) => evaluateControl(punch.control, 'wrong')),
  ];
}

/** Returns the time to the finish, or to the latest timed punch of an unfinished run. */
export function getRunDurationS(run: OrienteeringRun): number {
  const endOffsetS =
    run.finishOffsetS ??
    Math.max(run.startOffsetS, ...run.punches.map((punch) => punch.offsetS ?? 0));
  return Math.round(endOffsetS - run.startOffsetS);
}

/** Applies edited `controls` and `courses` to a run. Punches at deleted controls are dropped. */
export function refreshRun(
  run: OrienteeringRun,
  controls: readonly CourseControl[],
  courses: readonly Course[],
): OrienteeringRun {
  const findControl = (id: string): CourseControl | undefined =>
    controls.find((control) => control.id === id);
  return {
    ...run,
    controls:
      courses.find((course) => course.name === run.courseName)?.controls ??
      run.controls.flatMap(({ id }) => findControl(id) ?? []),
    punches: run.punches.flatMap((punch) => {
      const control = findControl(punch.control.id);
      return control ? [{ ...punch, control }] : [];
    }),
  };
}

/** Finishes the run at `offsetS`, or at its start if a wrong clock puts `offsetS` before it. */
export function finishRun(run: OrienteeringRun, offsetS: number): OrienteeringRun {
  return { ...run, finishOffsetS: Math.max(run.startOffsetS, offsetS) };
}
