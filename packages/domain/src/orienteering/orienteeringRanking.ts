import { rankItems, type Ranked } from '../ranking';
import {
  evaluateRun,
  getRunDurationS,
  type ControlEvaluation,
  type CourseControl,
  type OrienteeringPayload,
  type OrienteeringRun,
} from './orienteeringRun';

export interface OrienteeringSummary {
  foundCount: number;
  controlCount: number;
  points: number;
  /** The wrong, missed and out-of-order controls of a set course; empty in the other modes. */
  errors: ControlEvaluation[];
  durationS: number;
  isFinished: boolean;
  exceedsTimeLimit: boolean;
}

interface Participant {
  payload: OrienteeringPayload;
}

function deduplicateControls(evaluations: readonly ControlEvaluation[]): CourseControl[] {
  return [...new Map(evaluations.map(({ control }) => [control.id, control])).values()];
}

export function findUnfinishedRun(payload: OrienteeringPayload): OrienteeringRun | undefined {
  return payload.runs.find((run) => run.finishOffsetS === null);
}

/** Totals every run. A control counts once, even when several runs visit it. */
export function summarizeRuns(payload: OrienteeringPayload): OrienteeringSummary {
  const { mode, runs, timeLimitS } = payload;
  const evaluations = runs.flatMap((run) => evaluateRun(run, mode));
  const foundControls = deduplicateControls(evaluations.filter(({ status }) => status === 'found'));
  const errors = evaluations.filter(({ status }) => status !== 'found' && status !== 'pending');
  const durationsS = runs.map(getRunDurationS);
  return {
    foundCount: foundControls.length,
    controlCount: deduplicateControls(evaluations.filter(({ status }) => status !== 'wrong'))
      .length,
    points: foundControls.reduce((total, control) => total + control.points, 0),
    errors: mode === 'setCourse' ? errors : [],
    durationS: durationsS.reduce((totalS, durationS) => totalS + durationS, 0),
    isFinished: !findUnfinishedRun(payload),
    exceedsTimeLimit: timeLimitS ? durationsS.some((durationS) => durationS > timeLimitS) : false,
  };
}

/** The figure that ranks first: points in a relay score, otherwise controls found. */
export function getOrienteeringScore(payload: OrienteeringPayload): number {
  const { points, foundCount } = summarizeRuns(payload);
  return payload.mode === 'relayScore' ? points : foundCount;
}

/** Ranks by score, then fewest errors, then finished before unfinished, then shortest time. */
export function rankOrienteering<Item extends Participant>(
  participants: readonly Item[],
): Ranked<Item & { summary: OrienteeringSummary }>[] {
  const entries = participants.map((participant) => ({
    ...participant,
    summary: summarizeRuns(participant.payload),
    score: getOrienteeringScore(participant.payload),
  }));
  return rankItems(
    entries,
    (left, right) =>
      right.score - left.score ||
      left.summary.errors.length - right.summary.errors.length ||
      Number(right.summary.isFinished) - Number(left.summary.isFinished) ||
      left.summary.durationS - right.summary.durationS,
  );
}

/** Returns the participants who have an unfinished run, earliest start first. */
export function listUnfinishedParticipants<Item extends Participant>(
  participants: readonly Item[],
): (Item & { run: OrienteeringRun })[] {
  return participants
    .flatMap((participant) => {
      const run = findUnfinishedRun(participant.payload);
      return run ? [{ ...participant, run }] : [];
    })
    .sort((left, right) => left.run.startOffsetS - right.run.startOffsetS);
}

/** Returns the distinct whole seconds, ascending, by which an unfinished run reaches `timeLimitS`. */
export function listDeadlineOffsetsS(
  participants: readonly Participant[],
  timeLimitS: number,
): number[] {
  const offsetsS = listUnfinishedParticipants(participants).map(
    ({ run }) => Math.ceil(run.startOffsetS) + timeLimitS,
  );
  return [...new Set(offsetsS)];
}
