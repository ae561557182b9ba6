import { randomUUID } from 'node:crypto';
import { toCalendarDate, toTimestamp } from '@chalkline/domain';
import type { RowChange } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

/** The required fields of each payload, with empty lists. */
const MINIMAL_PAYLOADS = {
  score: { title: '', unit: 'points', direction: 'higher', attempts: [], value: 7 },
  mas: { protocol: 'run12', masKmh: 12, vo2max: 42 },
  swim: { validatedSteps: [] },
  lap: { lapDistanceM: 200, masPercent: 100, lapTimesS: [] },
  observation: { mode: 'star', marks: [] },
  summary: { level: 3 },
  impact: { impacts: [] },
  counter: { counts: [] },
  orienteering: { mode: 'freeOrder', runs: [] },
};
const INVALID_TEXT = /NaN|undefined|Infinity|\{\{/;

/** Opens Class Home. Adam has one Result of each tool, and none has a tool instance. */
async function renderMinimalResults() {
  const { classId, studentIds, changes } = buildClassFixture({ studentCount: 1 });
  const sessionId = randomUUID();
  const createdAt = toTimestamp(Date.now());
  const date = toCalendarDate(Date.now());
  const session = { id: sessionId, classId, date, activity: '', startedAt: createdAt };
  const results = Object.entries(MINIMAL_PAYLOADS).map(([tool, payload]) => ({
    table: 'result',
    row: { id: randomUUID(), studentId: studentIds[0], sessionId, tool, payload, createdAt },
  })) as RowChange[];
  return renderApp({
    changes: [...changes, { table: 'session', row: session }, ...results],
    url: `/classes/${classId}`,
  });
}

test('the folder shows and prints Results that have only required fields', async () => {
  const { services } = await renderMinimalResults();
  await pressButton('Adam B.');
  await pressButton(/PDF/);
  await pressButton('Print');
  expect(screen.queryByText(INVALID_TEXT)).toBeNull();
  expect(JSON.stringify(services.createdReports)).toContain('Cooper');
  expect(JSON.stringify(services.createdReports)).not.toMatch(INVALID_TEXT);
});

test('the term table exports Results that have only required fields', async () => {
  const { services } = await renderMinimalResults();
  await pressButton('Class menu');
  await pressButton('Term table');
  await pressButton('Print or export');
  await pressButton(/CSV/);
  expect(services.createdTexts[0]).toContain('Adam B.,12.0');
  expect(services.createdTexts[0]).not.toMatch(INVALID_TEXT);
});
