import { filterResults, toCalendarDate } from '@chalkline/domain';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { fillField, pressButton, pressRadio } from '@dev/testing/userActions';
import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

/** Adam and Alice are present; Amir is excused. */
async function renderSummary(daysAgo = 0) {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [2] });
  const session = buildSessionFixture(fixture, { daysAgo });
  const app = await renderApp({
    changes: [...fixture.changes, ...session.changes],
    url: `${session.url}/summary`,
  });
  const getResults = () => filterResults(app.getClassRows('result', fixture.classId), 'summary');
  const getFeedback = () =>
    fixture.studentIds.map((id) => getResults().find((row) => row.studentId === id)?.payload);
  return { ...fixture, services: app.services, sessionUrl: session.url, getResults, getFeedback };
}

async function writeNote(note: string) {
  await pressButton('Adam B., Add a note');
  await fillField('Achievement (optional)', note);
  await pressButton('Save');
}

test('"Set everyone to engaged" skips an excused student', async () => {
  const { getFeedback } = await renderSummary();
  await pressButton('Set everyone to engaged');
  expect(getFeedback()).toEqual([{ level: 3 }, { level: 3 }, undefined]);
});

test('setting the others keeps a level that was already given', async () => {
  const { getFeedback } = await renderSummary();
  await pressRadio('Adam B., Exemplary');
  await pressButton('Set the others to engaged');
  expect(getFeedback()).toEqual([{ level: 4 }, { level: 3 }, undefined]);
});

test('one undo reverts "Set everyone to engaged"', async () => {
  const { getResults } = await renderSummary();
  await pressButton('Set everyone to engaged');
  await pressButton('Undo everyone');
  expect(getResults()).toEqual([]);
});

test('changing the level keeps the note and adds no second result', async () => {
  const { getResults } = await renderSummary();
  await writeNote('Refereed');
  await pressRadio('Adam B., Partial');
  expect(getResults()).toMatchObject([{ payload: { level: 2, note: 'Refereed' } }]);
});

test('feedback on a past session is dated from that session', async () => {
  const { getResults } = await renderSummary(3);
  await pressRadio('Adam B., Engaged');
  expect(toCalendarDate(Date.parse(getResults()[0]!.createdAt)) < toCalendarDate(Date.now())).toBe(
    true,
  );
});

test('the report has one row for each student, rated or not', async () => {
  const { services } = await renderSummary();
  await writeNote('Refereed');
  await pressRadio('Recorded · 1');
  await pressButton('Print the summary');
  expect(services.createdReports[0]?.sections[0]?.blocks.at(-1)).toMatchObject({
    rows: [
      ['Adam B.', 3, 'Engaged', 'Refereed'],
      ['Alice R.', null, null, null],
      ['Amir K.', null, 'Excused', null],
    ],
  });
});

test('the observation sheets print from the summary', async () => {
  const { services, sessionUrl } = await renderSummary();
  await act(() => router.push(sessionUrl));
  await pressButton('Observation');
  await pressButton(/^Quick start/);
  await act(() => router.push(`${sessionUrl}/summary`));
  await pressRadio('Recorded · 2');
  await pressButton('Print the observation sheets');
  expect(services.createdReports).toMatchObject([
    { title: 'Observation sheets', sections: [{ blocks: [{ type: 'table' }] }] },
  ]);
});

test('feedback can be corrected from the student record', async () => {
  const { classId, studentIds, getFeedback } = await renderSummary();
  await pressRadio('Adam B., Partial');
  await act(() => router.push(`/classes/${classId}/students/${studentIds[0]}`));
  await pressButton(/^Partial/);
  await pressButton('View and correct');
  await pressRadio(/Exemplary/);
  await pressButton('Save');
  expect(getFeedback()[0]).toMatchObject({ level: 4 });
});
