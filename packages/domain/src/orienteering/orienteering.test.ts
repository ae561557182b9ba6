import { describe, expect, test } from 'vitest';
import {
  listDeadlineOffsetsS,
  listUnfinishedParticipants,
  rankOrienteering,
  summarizeRuns,
} from './orienteeringRanking';
import {
  addCardPunches,
  addTimedPunch,
  createRun,
  evaluateRun,
  refreshRun,
  type OrienteeringMode,
  type OrienteeringRun,
} from './orienteeringRun';

const buildControl = (number: number) => ({
  id: `id${number}`,
  code: String(number),
  points: number * 10,
});
const course = { name: 'A', controls: [1, 2, 3, 4].map(buildControl) };

function buildRun(punchedNumbers: number[], finishOffsetS: number | null = null, startOffsetS = 0) {
  let run = createRun('run', course, startOffsetS);
  for (const [index, number] of punchedNumbers.entries()) {
    run = addTimedPunch(run, buildControl(number), startOffsetS + 60 * (index + 1));
  }
  return { ...run, finishOffsetS };
}

const getStatuses = (run: OrienteeringRun, mode: OrienteeringMode) =>
  evaluateRun(run, mode).map(({ status }) => status);

function getRanks(mode: OrienteeringMode, runByName: Record<string, OrienteeringRun>) {
  const participants = Object.entries(runByName).map(([name, run]) => ({
    name,
    payload: { mode, runs: [run] },
  }));
  return rankOrienteering(participants).map(({ item, rank }) => `${rank} ${item.name}`);
}

describe('evaluateRun', () => {
  test('free order accepts any sequence', () => {
    expect(getStatuses(buildRun([4, 1]), 'freeOrder')).toEqual([
      'found',
      'pending',
      'pending',
      'found',
    ]);
  });

  test('a set course flags a skipped control before the finish', () => {
    expect(getStatuses(buildRun([1, 3]), 'setCourse')).toEqual([
      'found',
      'missed',
      'found',
      'pending',
    ]);
  });

  test('one control punched too early costs that control alone', () => {
    expect(getStatuses(buildRun([4, 1, 2, 3]), 'setCourse')).toEqual([
      'found',
      'found',
      'found',
      'outOfOrder',
    ]);
  });

  test('punching a control again in its turn corrects the order', () => {
    expect(getStatuses(buildRun([1, 3, 2, 3, 4]), 'setCourse')).toEqual(Array(4).fill('found'));
  });

  test('a control that is not on the course is wrong', () => {
    expect(evaluateRun(buildRun([9]), 'setCourse').at(-1)).toMatchObject({
      control: { code: '9' },
      status: 'wrong',
    });
  });

  test('the finish turns pending controls into missed ones', () => {
    expect(getStatuses(buildRun([], 300), 'freeOrder')).toEqual(Array(4).fill('missed'));
  });

  test('a split is measured from the start of the run', () => {
    expect(evaluateRun(buildRun([1], null, 500), 'freeOrder')[0]?.splitS).toBe(60);
  });
});

test('addCardPunches completes timed punches in course order', () => {
  const { punches } = addCardPunches(buildRun([3]), course.controls);
  expect(punches.map((punch) => [punch.control.code, punch.offsetS])).toEqual([
    ['1', null],
    ['2', null],
    ['3', 60],
    ['4', null],
  ]);
});

test('refreshRun applies new points and drops the punch at a deleted control', () => {
  const controls = [{ ...buildControl(1), points: 5 }];
  expect(refreshRun(buildRun([1, 2]), controls, [{ name: 'A', controls }])).toMatchObject({
    controls,
    punches: [{ control: { points: 5 } }],
  });
});

describe('summarizeRuns', () => {
  test('a control counts once across runs', () => {
    const runs = [buildRun([1, 2, 2], 200), buildRun([2, 3], 500, 300)];
    expect(summarizeRuns({ mode: 'relayScore', runs })).toMatchObject({
      foundCount: 3,
      controlCount: 4,
      points: 60,
    });
  });

  test('the time between two runs does not count', () => {
    const runs = [buildRun([], 200), buildRun([], 500, 400)];
    expect(summarizeRuns({ mode: 'freeOrder', runs }).durationS).toBe(300);
  });

  test.each([
    [600, false],
    [601, true],
  ])('a run of %i s with a limit of 600 s has exceedsTimeLimit=%s', (durationS, expected) => {
    const runs = [buildRun([], durationS)];
    expect(summarizeRuns({ mode: 'freeOrder', timeLimitS: 600, runs }).exceedsTimeLimit).toBe(
      expected,
    );
  });
});

describe('rankOrienteering', () => {
  test('free order ranks by controls, then time', () => {
    expect(
      getRanks('freeOrder', {
        fewest: buildRun([4], 100),
        slow: buildRun([1, 2], 400),
        fast: buildRun([2, 1], 300),
      }),
    ).toEqual(['1 fast', '2 slow', '3 fewest']);
  });

  test('a set course ranks a wrong punch behind a slower correct run', () => {
    expect(
      getRanks('setCourse', {
        wrong: buildRun([1, 2, 9, 3, 4], 400),
        correct: buildRun([1, 2, 3, 4], 500),
      }),
    ).toEqual(['1 correct', '2 wrong']);
  });

  test('a relay score ranks by points', () => {
    expect(
      getRanks('relayScore', { many: buildRun([1, 2], 200), valuable: buildRun([4], 300) }),
    ).toEqual(['1 valuable', '2 many']);
  });

  test('at equal scores a finished run precedes an unfinished one', () => {
    expect(
      getRanks('freeOrder', { unfinished: buildRun([1]), finished: buildRun([1], 900) }),
    ).toEqual(['1 finished', '2 unfinished']);
  });

  test('equal results share a rank', () => {
    expect(getRanks('freeOrder', { a: buildRun([1], 90), b: buildRun([2], 90) })).toEqual([
      '1 a',
      '1 b',
    ]);
  });
});

describe('unfinished runs', () => {
  const participants = [
    buildRun([], null, 60),
    buildRun([], 100, 0),
    buildRun([], null, 30),
    buildRun([], null, 30),
  ].map((run) => ({ payload: { mode: 'freeOrder' as const, runs: [run] } }));

  test('are listed longest first', () => {
    const unfinished = listUnfinishedParticipants(participants);
    expect(unfinished.map(({ run }) => run.startOffsetS)).toEqual([30, 30, 60]);
  });

  test('have one deadline for each start time', () => {
    expect(listDeadlineOffsetsS(participants, 600)).toEqual([630, 660]);
  });
});
