import {
  addCalendarDays,
  countValidatedSteps,
  getStepDate,
  toCalendarDate,
} from '@chalkline/domain';
import { buildClassFixture, buildSwimSteps } from '@dev/testing/fixtures';
import { advanceTime, renderApp } from '@dev/testing/renderApp';
import { pickDate, pressButton, pressCheckbox, pressRadio } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

const today = toCalendarDate(Date.now());

/** The class is Adam B., Alice R. (excused) and Amir K., with `stepCounts` validated steps. */
async function openSwimming(stepCounts: number[] = []) {
  const { classId, studentIds, changes } = buildClassFixture({
    studentCount: 3,
    excusedIndexes: [1],
  });
  const stepChanges = stepCounts.flatMap((count, index) =>
    buildSwimSteps(studentIds[index]!, count),
  );
  const app = await renderApp({
    changes: [...changes, ...stepChanges],
    url: `/classes/${classId}`,
  });
  await pressButton('Swimming');
  const getSteps = (index: number) =>
    app.getClassRows('swimStep', classId).filter((step) => step.studentId === studentIds[index]);
  const getPayloads = () => app.getClassRows('result', classId).map((result) => result.payload);
  return { app, getSteps, getPayloads };
}

async function toggleStep(name: string | RegExp) {
  await pressCheckbox(name);
  await advanceTime(0);
}

async function changeDate(stepNo: number, date: string) {
  await pickDate(`Date of step ${stepNo}`, date);
}

test('nine steps give neither the badge nor a certificate', async () => {
  await openSwimming([9]);
  await pressButton('Adam B., 9/10');
  expect(screen.queryByText('VALIDATED')).toBeNull();
  expect(screen.getByRole('button', { name: 'Print certificate' })).toBeDisabled();
});

test('the tenth step gives the badge and enables printing', async () => {
  await openSwimming([9]);
  await pressButton('Adam B., 9/10');
  await toggleStep(/^Step 10,/);
  expect(screen.getByText('VALIDATED')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print certificate' })).toBeEnabled();
});

test("a step writes the student's Result of the session", async () => {
  const { getPayloads } = await openSwimming([2]);
  await pressButton(/^Adam B\./);
  await toggleStep(/^Step 5,/);
  expect(getPayloads()).toEqual([{ validatedSteps: [1, 2, 5], sessionSteps: [5] }]);
});

test('validating all ten keeps the earlier dates', async () => {
  const { getSteps } = await openSwimming([1]);
  await pressButton(/^Adam B\./);
  await pressButton('Validate all ten steps');
  expect([1, 2, 10].map((stepNo) => getStepDate(getSteps(0), stepNo))).toEqual([
    addCalendarDays(today, -30),
    today,
    today,
  ]);
});

test('revoking a step of an earlier date asks first', async () => {
  const { getSteps } = await openSwimming([10]);
  await pressButton(/^Adam B\./);
  await toggleStep(/^Step 3,/);
  expect(countValidatedSteps(getSteps(0))).toBe(10);
  await pressButton('Revoke');
  await advanceTime(0);
  expect(countValidatedSteps(getSteps(0))).toBe(9);
});

test("a step's date can be corrected", async () => {
  const { getSteps } = await openSwimming([1]);
  await pressButton(/^Adam B\./);
  await changeDate(1, '2020-03-02');
  expect(getStepDate(getSteps(0), 1)).toBe('2020-03-02');
});

test('a future date is refused', async () => {
  const { getSteps } = await openSwimming([1]);
  await pressButton(/^Adam B\./);
  await changeDate(1, addCalendarDays(today, 1));
  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
  expect(getStepDate(getSteps(0), 1)).toBe(addCalendarDays(today, -30));
});

test('the next student skips an excused student', async () => {
  await openSwimming();
  await pressButton(/^Adam B\./);
  await pressButton('Next student: Amir K.');
  expect(screen.getByRole('heading', { name: 'Amir K.' })).toBeOnTheScreen();
});

test('printing all gives a certificate to exactly the students with ten steps', async () => {
  const { app } = await openSwimming([10, 10, 9]);
  await pressButton('Print 2 certificates');
  expect(app.services.createdReports[0]?.sections.map(({ blocks }) => blocks[0])).toMatchObject([
    { name: 'Adam B.' },
    { name: 'Alice R.' },
  ]);
});

describe('by step', () => {
  async function openStepView(stepCounts?: number[]) {
    const opened = await openSwimming(stepCounts);
    await pressRadio('By step');
    return opened;
  }

  test('opens on the first step that most present students lack', async () => {
    await openStepView([3, 0, 3]);
    expect(screen.getByText('Step 4 of 10')).toBeOnTheScreen();
  });

  test('a second tap revokes the step and removes the Result', async () => {
    const { getSteps, getPayloads } = await openStepView();
    await toggleStep(/^Adam B\./);
    await toggleStep(/^Adam B\./);
    expect([countValidatedSteps(getSteps(0)), getPayloads()]).toEqual([0, []]);
  });

  test('validating for everyone omits an excused student', async () => {
    const { getSteps } = await openStepView();
    await pressButton('Validate this step for everyone present');
    expect([0, 1, 2].map((index) => countValidatedSteps(getSteps(index)))).toEqual([1, 0, 1]);
  });

  test('undo reverts a validation for everyone', async () => {
    const { getSteps, getPayloads } = await openStepView();
    await pressButton('Validate this step for everyone present');
    await pressButton('Undo step 1 for everyone');
    expect([getSteps(0), getSteps(2), getPayloads()]).toEqual([[], [], []]);
  });
});

describe('in the student record', () => {
  async function openRecord(stepCount: number) {
    const { classId, studentIds, changes } = buildClassFixture({ studentCount: 1 });
    const app = await renderApp({
      changes: [...changes, ...buildSwimSteps(studentIds[0]!, stepCount)],
      url: `/classes/${classId}/students/${studentIds[0]}`,
    });
    return { app, classId };
  }

  test('a step is validated without a session or a Result', async () => {
    const { app, classId } = await openRecord(9);
    await pressButton('Swimming certificate, 9/10');
    await toggleStep(/^Step 10,/);
    expect(getStepDate(app.getClassRows('swimStep', classId), 10)).toBe(today);
    expect(app.getClassRows('result', classId)).toEqual([]);
  });

  test('the certificate prints', async () => {
    const { app } = await openRecord(10);
    await pressButton('Swimming certificate, VALIDATED');
    await pressButton('Print certificate');
    expect(app.services.createdReports).toMatchObject([{ sections: [{ layout: 'certificate' }] }]);
  });
});
