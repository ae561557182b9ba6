import { formatStudentName, sortStudents } from '@chalkline/domain';
import { selectRootRows } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { buildRunUse, buildSessionChanges, buildSwimChanges } from '@dev/testing/historyFixture';
import { advanceTime, renderApp, type RenderedApp } from '@dev/testing/renderApp';
import { pressButton, pressRadio } from '@dev/testing/userActions';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function openCopy({ targetStudentCount = 0, isSingleStudent = false } = {}) {
  const source = buildClassFixture({ name: '6e A', studentCount: 2 });
  const target = buildClassFixture({ name: '5e B', studentCount: targetStudentCount });
  const query = isSingleStudent ? `?studentId=${source.studentIds[1]}` : '';
  const url = `/classes/${source.classId}/copy${query}`;
  const session = { date: '2025-09-15', activity: 'Running', toolUses: [buildRunUse([11, 13])] };
  const changes = [
    ...source.changes,
    ...target.changes,
    ...buildSessionChanges(source, session),
    ...buildSwimChanges(source.studentIds[0]!, 4, '2025-10-06'),
  ];
  return { app: await renderApp({ changes, url }), url, targetId: target.classId };
}

async function copyToTarget() {
  await pressRadio('5e B');
  await pressButton(/^Copy \d/);
  await advanceTime(0);
}

async function readClass(app: RenderedApp, classId: string) {
  await advanceTime(0);
  await act(() => app.syncEngine.loadClass(classId));
  return sortStudents(app.getClassRows('student', classId)).map((student) => {
    const isOwn = ({ studentId }: { studentId: string }) => studentId === student.id;
    return {
      name: formatStudentName(student),
      ability: student.ability,
      masCount: app.getClassRows('result', classId).filter(isOwn).length,
      stepCount: app.getClassRows('swimStep', classId).filter(isOwn).length,
    };
  });
}

const ADAM = { name: 'Adam B.', ability: 1, masCount: 1, stepCount: 4 };
const ALICE = { name: 'Alice R.', ability: 4, masCount: 1, stepCount: 0 };

test('a class is copied with ability, MAS history and swimming steps', async () => {
  const { app, targetId } = await openCopy();
  await copyToTarget();
  expect(await readClass(app, targetId)).toEqual([ADAM, ALICE]);
});

test('one student is copied alone', async () => {
  const { app, targetId } = await openCopy({ isSingleStudent: true });
  await copyToTarget();
  expect(await readClass(app, targetId)).toEqual([ALICE]);
});

test('a student who is switched off is not copied', async () => {
  const { app, targetId } = await openCopy();
  await fireEvent.press(screen.getByRole('switch', { name: 'Copy Alice R.' }));
  await copyToTarget();
  expect(await readClass(app, targetId)).toEqual([ADAM]);
});

test('copying twice adds no duplicate', async () => {
  const { app, url, targetId } = await openCopy();
  await copyToTarget();
  const relaunched = await app.relaunch(url);
  await copyToTarget();
  expect(await readClass(relaunched, targetId)).toEqual([ADAM, ALICE]);
});

test('a copy that was deleted can be made again', async () => {
  const { app, url, targetId } = await openCopy({ isSingleStudent: true });
  await copyToTarget();
  const row = { ...app.getClassRows('student', targetId)[0]!, deleted: true };
  await act(async () => app.syncEngine.writeRows([{ table: 'student', row }]));
  await advanceTime(5000);
  const relaunched = await app.relaunch(url);
  await copyToTarget();
  expect(await readClass(relaunched, targetId)).toEqual([ALICE]);
});

test('the history of a confirmed namesake joins the existing student', async () => {
  const { app, targetId } = await openCopy({ targetStudentCount: 1 });
  await copyToTarget();
  await pressButton('Copy');
  expect(await readClass(app, targetId)).toEqual([ADAM, ALICE]);
});

test('a student who only shares a name is added with their former class', async () => {
  const { app, targetId } = await openCopy({ targetStudentCount: 1 });
  await copyToTarget();
  await fireEvent.press(screen.getByRole('switch', { name: 'Adam B. is the same student' }));
  await pressButton('Copy');
  expect(await readClass(app, targetId)).toEqual([
    { ...ADAM, name: 'Adam (6e A) B.' },
    { ...ADAM, masCount: 0, stepCount: 0 },
    ALICE,
  ]);
});

test('a class is copied into a new class', async () => {
  const { app } = await openCopy();
  await pressButton('Copy 2 students');
  await fireEvent.changeText(screen.getByLabelText('Class name'), '5e C');
  await pressButton('Create and copy');
  await advanceTime(0);
  const newClass = selectRootRows(app.store.getState(), 'class').find(
    ({ name }) => name === '5e C',
  );
  expect(await readClass(app, newClass!.id)).toEqual([ADAM, ALICE]);
});
