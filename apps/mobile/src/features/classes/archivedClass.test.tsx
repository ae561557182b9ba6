import { toTimestamp } from '@chalkline/domain';
import { selectRow } from '@chalkline/sync';
import { buildClassFixture } from '@dev/testing/fixtures';
import { renderApp } from '@dev/testing/renderApp';
import { buildSessionFixture } from '@dev/testing/sessionFixture';
import { pressButton } from '@dev/testing/userActions';
import { act, screen } from '@testing-library/react-native';

/** Opens Class Home. Adam has a long jump score in today's Athletics session. */
async function renderClass() {
  const fixture = buildClassFixture({ studentCount: 3 });
  const { classId } = fixture;
  const app = await renderApp({
    changes: [...fixture.changes, ...buildSessionFixture(fixture).changes],
    url: `/classes/${classId}`,
  });
  const getClass = () => selectRow(app.store.getState(), 'class', classId)!;
  const archiveClass = () =>
    act(() => {
      const row = { ...getClass(), archivedAt: toTimestamp(Date.now()) };
      app.syncEngine.writeRows([{ table: 'class', row }]);
    });
  return { app, classId, getClass, archiveClass };
}

async function openSession() {
  await pressButton('Class menu');
  await pressButton('Sessions');
  await pressButton(/^Athletics/);
}

test('a result is corrected only after the class is restored', async () => {
  const { getClass, archiveClass } = await renderClass();
  await archiveClass();
  await pressButton('Adam B.');
  await pressButton(/^Long jump/);
  await pressButton('View and correct');
  await pressButton('Restore the class');
  expect(getClass().archivedAt).toBeNull();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('feedback is not written while the class stays archived', async () => {
  const { app, classId, archiveClass } = await renderClass();
  await archiveClass();
  await openSession();
  await pressButton('Session summary');
  await pressButton('Set everyone to engaged');
  await pressButton('Cancel');
  expect(app.getClassRows('result', classId).map(({ tool }) => tool)).not.toContain('summary');
});

test('a tool offers its report instead of its controls', async () => {
  const { app, archiveClass } = await renderClass();
  await archiveClass();
  await openSession();
  await pressButton(/^Long jump/);
  expect(await screen.findByText('5e B is archived')).toBeOnTheScreen();
  await pressButton('Print or export');
  await pressButton('Print');
  expect(app.services.createdReports).toMatchObject([{ title: 'Long jump' }]);
});

test('archiving silences a running clock', async () => {
  const { app, archiveClass } = await renderClass();
  await pressButton('Speed test');
  await pressButton('Start');
  await screen.findByText('Get ready');
  await archiveClass();
  expect(app.services.audio.tracks.map((track) => track.isPlaying())).toEqual([false]);
});
