import { randomUUID } from 'node:crypto';
import { addCalendarDays, toCalendarDate } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import type { ClassFixture } from './fixtures';
import {
  buildRunUse,
  buildScoreUse,
  buildSessionChanges,
  buildSwimChanges,
  type ToolUse,
} from './historyFixture';

const DAYS_BETWEEN_SESSIONS = 7;
const ZONES = ['net', 'middle', 'baseline'] as const;
const LAP_SETTINGS = { lapDistanceM: 300, masPercent: 90 };
const CRITERIA = ['Serve', 'Footwork', 'Fair play'].map((label) => ({ id: label, label }));
const COUNTERS = ['Passes', 'Shots'].map((label) => ({ id: label, label }));
const CONTROLS = ['31', '32', '33'].map((code) => ({ id: randomUUID(), code, points: 1 }));

/** One use of each tool but the speed test and Scores, with the activity that it belongs to. */
const OTHER_USES: [string, ToolUse][] = [
  [
    'Middle distance',
    {
      tool: 'laps',
      settings: { ...LAP_SETTINGS, startMode: 'mass' },
      buildResult: (index) => ({
        tool: 'lap',
        payload: { ...LAP_SETTINGS, masKmh: 12, lapTimesS: [98, 101 + index, 104, 99 + index] },
      }),
    },
  ],
  [
    'Badminton',
    {
      tool: 'observation',
      settings: { mode: 'star', criteria: CRITERIA },
      buildResult: (index) => ({
        tool: 'observation',
        payload: {
          mode: 'star',
          marks: CRITERIA.map(({ id, label }, row) => ({
            criterionId: id,
            label,
            value: 1 + ((index + row) % 3),
          })),
        },
      }),
    },
  ],
  [
    'Badminton',
    {
      tool: 'impacts',
      settings: {},
      buildResult: (index) => ({
        tool: 'impact',
        payload: {
          impacts: [...ZONES, ...ZONES].map((zone, shot) => ({
            zone,
            isIn: (index + shot) % 4 !== 0,
            x: 0.5,
            y: 0.5,
          })),
        },
      }),
    },
  ],
  [
    'Handball',
    {
      tool: 'counter',
      settings: { counters: COUNTERS },
      buildResult: (index) => ({
        tool: 'counter',
        payload: {
          counts: COUNTERS.map(({ id, label }) => ({
            counterId: id,
            label,
            value: 2 + (index % 7),
          })),
        },
      }),
    },
  ],
  [
    'Handball',
    {
      tool: 'tournament',
      settings: { format: 'roundRobin', mode: 'team', courtCount: 2 },
      buildResult: (index) => ({
        tool: 'tournament',
        payload: { format: 'roundRobin', teamName: 'Red', rank: 1 + (index % 4), teamCount: 4 },
      }),
    },
  ],
  [
    'Swimming',
    {
      tool: 'swimming',
      settings: {},
      buildResult: () => ({
        tool: 'swim',
        payload: { validatedSteps: [1, 2, 3, 4], sessionSteps: [3, 4] },
      }),
    },
  ],
  [
    'Orienteering',
    {
      tool: 'orienteering',
      settings: { mode: 'freeOrder', startMode: 'mass' },
      buildResult: (index) => ({
        tool: 'orienteering',
        payload: {
          mode: 'freeOrder',
          runs: [
            {
              id: randomUUID(),
              courseName: 'A',
              controls: CONTROLS,
              punches: CONTROLS.map((control) => ({ control, offsetS: null })),
              startOffsetS: 0,
              finishOffsetS: 610 + 13 * index,
            },
          ],
        },
      }),
    },
  ],
];

/**
 * Returns `sessionCount` weekly sessions up to last week, which cycle through every kind of Result.
 * Each gives every student one Result and one feedback.
 */
export function buildYearChanges(fixture: ClassFixture, sessionCount: number): RowChange[] {
  const today = toCalendarDate(Date.now());
  const mapStudents = (getValue: (index: number) => number): number[] =>
    fixture.studentIds.map((_, index) => getValue(index));

  const sessionChanges = Array.from({ length: sessionCount }, (_, week) => {
    const masValues = mapStudents((index) => 11 - (index % 5) / 2 + Math.round(week / 5) / 2);
    const distances = mapStudents((index) => (385 - ((index * 7 + week) % 90)) / 100);
    const run: [string, ToolUse] = ['Middle distance', buildRunUse(masValues)];
    const jump: [string, ToolUse] = ['Athletics', buildScoreUse('Long jump', distances)];
    const cycle = [run, ...OTHER_USES.slice(0, 4), run, ...OTHER_USES.slice(4), jump];
    const [activity, toolUse] = cycle[week % cycle.length] ?? run;
    return buildSessionChanges(fixture, {
      date: addCalendarDays(today, (week - sessionCount) * DAYS_BETWEEN_SESSIONS),
      activity,
      toolUses: [toolUse],
      levels: mapStudents((index) => 4 - (((index + week) * (index + 1)) % 3)),
    });
  });
  const swimChanges = fixture.studentIds.map((studentId, index) =>
    buildSwimChanges(studentId, 10 - ((index + 1) % 5), addCalendarDays(today, -28)),
  );
  return [...sessionChanges, ...swimChanges].flat();
}
