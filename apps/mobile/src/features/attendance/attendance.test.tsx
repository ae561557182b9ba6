import { buildClassFixture, getRelativeDate } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { fillField, pickDate, pressButton, pressRadio } from '@dev/testing/userActions';
import { fireEvent, screen } from '@testing-library/react-native';

const buildRange = (fromOffset: number, toOffset: number) => ({
  fromDate: getRelativeDate(fromOffset),
  toDate: getRelativeDate(toOffset),
});

/** Alice is excused from yesterday to twelve days ahead. A session took place three days ago. */
async function renderClass(getPath: (sessionId: string) => string = () => '') {
  const fixture = buildClassFixture({ studentCount: 3, excusedIndexes: [1] });
  const session = buildSessionFixture(fixture, { daysAgo: 3 });
  const app = await renderApp({
    changes: [...fixture.changes, ...session.changes],
    url: `/classes/${fixture.classId}${getPath(session.sessionId)}`,
  });
  const getExemptions = (studentIndex: number) =>
    app
      .getClassRows('exemption', fixture.classId)
      .filter((row) => row.studentId === fixture.studentIds[studentIndex])
      .sort((left, right) => left.fromDate.localeCompare(right.fromDate));
  return { getExemptions };
}

async function pressToggle(name: string) {
  await fireEvent.press(await screen.findByRole('switch', { name: `Excused today: ${name}` }));
}

describe('the toggle of Class Home', () => {
  test('excuses a student for today only', async () => {
    const { getExemptions } = await renderClass();
    await pressToggle('Adam B.');
    expect(getExemptions(0)).toMatchObject([{ kind: 'excused', ...buildRange(0, 0) }]);
  });

  test('removes a one-day exemption without asking', async () => {
    const { getExemptions } = await renderClass();
    await pressToggle('Adam B.');
    await pressToggle('Adam B.');
    expect(getExemptions(0)).toEqual([]);
  });

  test('keeps the past days of an exemption that it ends', async () => {
    const { getExemptions } = await renderClass();
    await pressToggle('Alice R.');
    await pressButton(/^End the exemption/);
    expect(getExemptions(1)).toMatchObject([buildRange(-1, -1)]);
  });

  test('keeps the past and future days when the student takes part today only', async () => {
    const { getExemptions } = await renderClass();
    await pressToggle('Alice R.');
    await pressButton(/^Takes part today only/);
    expect(getExemptions(1)).toMatchObject([buildRange(-1, -1), buildRange(1, 12)]);
  });
});

describe('the roll call', () => {
  test('marks a tapped student absent today', async () => {
    const { getExemptions } = await renderClass(() => '/roll-call');
    await pressButton('Adam B.');
    expect(getExemptions(0)).toMatchObject([{ kind: 'absent', ...buildRange(0, 0) }]);
  });

  test('clears the absence on a second tap', async () => {
    const { getExemptions } = await renderClass(() => '/roll-call');
    await pressButton('Adam B.');
    await pressButton('Adam B., Absent');
    expect(getExemptions(0)).toEqual([]);
  });

  test('disables an excused student', async () => {
    await renderClass(() => '/roll-call');
    expect(await screen.findByRole('button', { name: 'Alice R., Excused' })).toBeDisabled();
  });

  test('of a past session writes on the date of that session', async () => {
    const { getExemptions } = await renderClass((sessionId) => `/sessions/${sessionId}`);
    await pressButton('Roll call');
    await pressButton('Adam B.');
    expect(getExemptions(0)).toMatchObject([buildRange(-3, -3)]);
  });
});

describe('Exemptions', () => {
  async function openNewExemption() {
    const view = await renderClass(() => '/exemptions');
    await pressButton('Add an exemption');
    await pressRadio('Adam B.');
    return view;
  }

  test('stores a duration and a reason', async () => {
    const { getExemptions } = await openNewExemption();
    await pressRadio('2 weeks');
    await fillField('Reason (optional)', 'Wrist');
    await pressButton('Save');
    expect(getExemptions(0)).toMatchObject([{ reason: 'Wrist', ...buildRange(0, 13) }]);
  });

  test('moves the last day when the first day passes it', async () => {
    const { getExemptions } = await openNewExemption();
    await pickDate('From', getRelativeDate(5));
    await pressButton('Save');
    expect(getExemptions(0)).toMatchObject([buildRange(5, 5)]);
  });

  test('refuses a last day before the first', async () => {
    const { getExemptions } = await openNewExemption();
    await pickDate('To', getRelativeDate(-2));
    await pressButton('Save');
    expect(screen.getByText('The last day cannot come before the first.')).toBeOnTheScreen();
    expect(getExemptions(0)).toEqual([]);
  });

  test('deletes an exemption after a confirmation', async () => {
    const { getExemptions } = await renderClass(() => '/exemptions');
    await pressButton(/^Alice R\./);
    await pressButton('Delete the exemption');
    await pressButton('Delete');
    expect(getExemptions(1)).toEqual([]);
  });
});

test('the roll call of a class without students prompts to add them', async () => {
  const { classId, changes } = buildClassFixture({ studentCount: 0 });
  await renderApp({ changes, url: `/classes/${classId}/roll-call` });
  expect(await screen.findByText('Add your students')).toBeOnTheScreen();
});
