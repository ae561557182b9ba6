import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { fillField, pressButton, pressRadio } from '@dev/testing/userActions';
import { screen } from '@testing-library/react-native';

async function renderClass(getPath: (studentId: string) => string) {
  const { classId, studentIds, changes } = buildClassFixture({ studentCount: 1 });
  const app = await renderApp({ changes, url: `/classes/${classId}${getPath(studentIds[0]!)}` });
  return { getStudents: () => app.getClassRows('student', classId) };
}

async function openNewStudent() {
  const view = await renderClass(() => '');
  await pressButton('Class menu');
  await pressButton('Add a student');
  return view;
}

const openFirstStudent = () => renderClass((studentId) => `/students/edit?studentId=${studentId}`);

async function fillName(firstName: string, lastInitial: string) {
  await fillField('First name', firstName);
  await fillField('Last name initial', lastInitial);
}

test('a saved student appears on Class Home with an upper-case initial', async () => {
  await openNewStudent();
  await fillName('Zoé', 'é');
  await pressButton('Save');
  expect(await screen.findByRole('button', { name: 'Zoé É.' })).toBeOnTheScreen();
});

test('"Save and add another" clears the name and keeps the birth year', async () => {
  await openNewStudent();
  await fillName('Zoé', 'P');
  await fillField('Year of birth (optional)', '2014');
  await pressButton('Save and add another');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Year of birth (optional)')).toHaveDisplayValue('2014');
});

test('each student of a series gets a row', async () => {
  const { getStudents } = await openNewStudent();
  await fillName('Zoé', 'P');
  await pressButton('Save and add another');
  await fillName('Tom', 'D');
  await pressButton('Save');
  expect(getStudents()).toHaveLength(3);
});

test('a birth year in the future is refused', async () => {
  const { getStudents } = await openNewStudent();
  await fillName('Zoé', 'P');
  await fillField('Year of birth (optional)', '2199');
  await pressButton('Save');
  expect(screen.getByText(/^Enter a year from 1900/)).toBeOnTheScreen();
  expect(getStudents()).toHaveLength(1);
});

test('a namesake is not saved until the teacher answers the prompt', async () => {
  const { getStudents } = await openNewStudent();
  await fillName('adam', 'b');
  await pressButton('Save');
  await pressButton(/^Tell them apart/);
  expect(getStudents()).toHaveLength(1);
});

test('a namesake can be kept', async () => {
  const { getStudents } = await openNewStudent();
  await fillName('Adam', 'B');
  await pressButton('Save');
  await pressButton('Keep the same name');
  expect(getStudents()).toHaveLength(2);
});

test('"Keep editing" retains the typed name', async () => {
  await openNewStudent();
  await fillName('Zoé', 'P');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Zoé');
});

test('"Discard" returns to Class Home', async () => {
  await openNewStudent();
  await fillName('Zoé', 'P');
  await pressButton('Back');
  await pressButton('Discard');
  expect(await screen.findByRole('button', { name: 'Class menu' })).toBeOnTheScreen();
});

test('editing one field keeps the others', async () => {
  const { getStudents } = await openFirstStudent();
  await pressRadio('5');
  await pressButton('Save');
  expect(getStudents()).toMatchObject([
    { firstName: 'Adam', sex: 'M', birthYear: 2014, ability: 5 },
  ]);
});

test('deleting the last student leads to the empty Class Home', async () => {
  await openFirstStudent();
  await pressButton('Delete the student');
  await pressButton('Delete');
  expect(await screen.findByText('Add your students')).toBeOnTheScreen();
});

test('one tap sets an ability', async () => {
  const { getStudents } = await renderClass(() => '/abilities');
  await pressRadio('Adam B., Ability 4');
  expect(getStudents()).toMatchObject([{ ability: 4 }]);
});

test('undo restores the previous ability', async () => {
  const { getStudents } = await renderClass(() => '/abilities');
  await pressRadio('Adam B., Ability 4');
  await pressButton('Undo Adam B.');
  expect(getStudents()).toMatchObject([{ ability: 1 }]);
});
